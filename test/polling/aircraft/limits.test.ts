import fc from "fast-check";

import { FeedError } from "../../../src/feeds/FeedError";
import { setViewport } from "../../support/aircraftFeed";
import { createTestServices, recreateServices } from "../../support/createTestServices";
import { TEST_START_AT } from "../../support/factories";
import { startRuntime } from "../../support/startRuntime";

const anyStatus = fc.constantFrom(200, 200, 403, 429, 503);
const anyStep = fc.record({
  primaryStatus: anyStatus,
  fallbackStatus: anyStatus,
  action: fc.constantFrom("pan", "toggle", "retry", "relaunch"),
  lon: fc.integer({ min: -180, max: 180 }),
  durationMs: fc.integer({ min: 100, max: 40_000 }),
});

afterEach(() => jest.useRealTimers());

/** Runs `steps` and returns each request to an aircraft provider with its time and status. */
async function recordRequests(steps) {
  jest.useFakeTimers({ now: TEST_START_AT });
  const services = createTestServices();
  const requests = [];
  const setStatus = (host, status) =>
    services.httpClient.setResponse(host, () => {
      requests.push({ host, status, sentAt: Date.now() });
      if (status !== 200) throw new FeedError("http-status", `Status ${status}`, status);
      return '{"ac":[]}';
    });
  let runtime = await startRuntime(services);
  for (const { primaryStatus, fallbackStatus, action, lon, durationMs } of steps) {
    setStatus("adsb.fi", primaryStatus);
    setStatus("adsb.lol", fallbackStatus);
    if (action === "pan") setViewport(runtime, { lat: 10, lon });
    if (action === "toggle") runtime.stores.settings.getState().setLayer("militaryOnly", lon > 0);
    if (action === "retry") runtime.aircraft.retry();
    if (action === "relaunch") {
      runtime.leaveForeground();
      // A real process would end here; this one still sends the request that it has queued.
      await jest.advanceTimersByTimeAsync(1_200);
      runtime = await startRuntime(recreateServices(services));
    }
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  runtime.leaveForeground();
  return requests;
}

function getRequiredGapMs(earlier, later) {
  if (earlier.host !== later.host) return 1_100;
  if (earlier.status === 403) return 15 * 60_000;
  return earlier.status === 429 || earlier.host === "adsb.lol" ? 30_000 : 1_100;
}

it("keeps every provider's required gap through any failures, pans, retries and relaunches", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 8, maxLength: 16 }), async (steps) => {
      const requests = await recordRequests(steps);

      const earlyRequests = requests.filter((later, index) =>
        requests
          .slice(0, index)
          .some((earlier) => later.sentAt - earlier.sentAt < getRequiredGapMs(earlier, later)),
      );

      expect(earlyRequests).toEqual([]);
    }),
    { numRuns: 30 },
  );
});
