import { SIMULATED_USER } from "../../dev/scenarios";
import { listIncidentsWithin } from "../../src/lib/incidents/proximity";
import { FEED_IDS, isSerious } from "../../src/models/incident";
import { createFeed } from "../feeds/incidents/feedHarness";
import { listNotifiedIds } from "../support/alerts";
import { createTestServices } from "../support/createTestServices";
import { startRuntime } from "../support/startRuntime";

async function listSeriousNearbyLevels(feed) {
  return listIncidentsWithin((await feed.poll()).records, SIMULATED_USER, 25)
    .filter(({ incident }) => isSerious(incident.severity))
    .map(({ incident }) => incident.levelLabel);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("has one serious incident near the user by default", async () => {
  expect(await listSeriousNearbyLevels(createFeed("nsw-rfs", "default"))).toEqual([
    "Watch and Act",
  ]);
});

it("adds a nearby Emergency Warning after 4 s in the nearby-incident scenario", async () => {
  const feed = createFeed("nsw-rfs", "nearby-incident");
  const levelsAtStart = await listSeriousNearbyLevels(feed);

  jest.advanceTimersByTime(4_000);

  expect(levelsAtStart).toEqual(["Watch and Act"]);
  expect(await listSeriousNearbyLevels(feed)).toEqual(["Emergency Warning", "Watch and Act"]);
});

it("notifies of the new warning alone within 6 s of launching the nearby-incident scenario", async () => {
  const services = createTestServices({
    scenarioId: "nearby-incident",
    settings: { alertsOn: true },
  });
  await startRuntime(services);

  await jest.advanceTimersByTimeAsync(6_000);

  expect(listNotifiedIds(services)).toEqual(["nsw-rfs:900010"]);
});

it("has about 3,000 incidents under high load", async () => {
  const results = await Promise.all(
    FEED_IDS.map((feedId) => createFeed(feedId, "high-load").poll()),
  );

  expect(results.flatMap(({ records }) => records)).toHaveLength(3_017);
});
