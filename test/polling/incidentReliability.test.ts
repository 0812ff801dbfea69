import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { FeedError } from "../../src/feeds/FeedError";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { WA_WARNINGS_URL } from "../../src/feeds/incidents/waDfesSource";
import { getFeedProblemKind } from "../../src/lib/incidents/feedState";
import { MINUTE_MS } from "../../src/models/time";
import { createIncidentRepository } from "../../src/polling/incidentRepository";
import { createTestServices } from "../support/createTestServices";
import { SYDNEY, TEST_START_AT } from "../support/factories";

let services;
let repository;

function refreshAfter(delayMs, feedId, options = {}) {
  jest.setSystemTime(Date.now() + delayMs);
  return repository.refreshFeed(feedId, [], options);
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_AT });
  services = createTestServices();
  repository = createIncidentRepository(services);
});

afterEach(() => jest.useRealTimers());

describe("Western Australia's limit of one request in 5 minutes", () => {
  function countRequests() {
    return services.httpClient.listRequestedUrls(WA_WARNINGS_URL).length;
  }

  it("applies to a retry", async () => {
    await refreshAfter(0, "wa-dfes");

    await refreshAfter(5 * MINUTE_MS - 1, "wa-dfes", { isRetry: true });

    expect(countRequests()).toBe(1);
  });

  it("applies after a process ended before its response", async () => {
    services.httpClient.setResponse("wa.gov.au", () => new Promise(() => undefined));
    void refreshAfter(0, "wa-dfes");
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    void createIncidentRepository(services).refreshFeed("wa-dfes", []);
    await jest.advanceTimersByTimeAsync(0);

    expect(countRequests()).toBe(1);
  });

  it("counts a request during which the connection was lost", async () => {
    services.httpClient.setResponse("wa.gov.au", () => {
      throw new FeedError("network", "Connection reset");
    });
    await refreshAfter(0, "wa-dfes", { isOffline: () => true });

    await refreshAfter(MINUTE_MS, "wa-dfes");

    expect(countRequests()).toBe(1);
  });
});

it("keeps a fire when its record turns malformed and the only valid record is a dropped one", async () => {
  services.httpClient.setResponse(NSW_RFS_URL, createNswRfsBody([{ id: 1, ...SYDNEY }]));
  await refreshAfter(0, "nsw-rfs");
  const body = createNswRfsBody([{ id: 1 }, { id: 2, type: "Medical", ...SYDNEY }]);
  services.httpClient.setResponse(NSW_RFS_URL, body);

  const { incidents, status } = await refreshAfter(5 * MINUTE_MS, "nsw-rfs");

  expect(incidents.map(({ id }) => id)).toEqual(["nsw-rfs:1"]);
  expect(status.lastError).toBe("The answer couldn't be read");
});

describe("one malformed record among valid ones", () => {
  async function getProblemKindAfterPoll(records) {
    services.httpClient.setResponse(NSW_RFS_URL, createNswRfsBody(records));
    await refreshAfter(5 * MINUTE_MS, "nsw-rfs");
    const { status } = await createIncidentRepository(services).loadFeed("nsw-rfs");
    const conditions = { unresolvedCount: 0, isLayerOn: true, isOnline: true };
    return getFeedProblemKind({ ...conditions, status, nowMs: Date.now() });
  }

  const UNLOCATED_FIRE = { id: 1, level: "Emergency Warning" };
  const DISTANT_FIRE = { id: 2, lat: -30, lon: 148 };

  it("makes the feed incomplete, so that no all-clear is shown", async () => {
    expect(await getProblemKindAfterPoll([UNLOCATED_FIRE, DISTANT_FIRE])).toBe("incomplete");
  });

  it("is forgotten once a poll skips nothing", async () => {
    await getProblemKindAfterPoll([UNLOCATED_FIRE, DISTANT_FIRE]);

    expect(await getProblemKindAfterPoll([DISTANT_FIRE])).toBeUndefined();
  });
});
