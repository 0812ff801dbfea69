import { respondAsAircraftProvider } from "../../dev/fakes/aircraft/aircraftProvider";
import { SIMULATED_USER } from "../../dev/scenarios";
import { parseAircraftBody } from "../../src/feeds/aircraft/parseAircraftBody";
import { getDistanceKm } from "../../src/lib/geo/sphere";
import { SILHOUETTES } from "../../src/models/aircraft";
import { TEST_START_AT } from "../support/factories";

const SYDNEY_PATH = "v3/lat/-34/lon/151/dist/100";

function listAircraft(path, { scenarioId = "default", elapsedMs = 0 } = {}) {
  const url = `https://opendata.adsb.fi/api/${path}`;
  const request = { url, scenarioId, startedAt: TEST_START_AT, nowMs: TEST_START_AT + elapsedMs };
  return parseAircraftBody(respondAsAircraftProvider(request), url).records;
}

it("shows every silhouette around Sydney", () => {
  const silhouettes = listAircraft(SYDNEY_PATH).map(({ silhouette }) => silhouette);

  expect(new Set(silhouettes)).toEqual(new Set(SILHOUETTES));
});

it("flies QFA12 within 1 km of the user after 90 s", () => {
  const [aircraft] = listAircraft("v2/callsign/QFA12", { elapsedMs: 90_000 });

  expect(getDistanceKm(SIMULATED_USER, aircraft)).toBeLessThan(1);
});

it.each([
  ["default", 0],
  ["emergency", 1],
])("has, in the %s scenario, %i emergencies near Sydney", (scenarioId, expectedCount) => {
  const emergencies = listAircraft(SYDNEY_PATH, { scenarioId }).filter(
    ({ isEmergency }) => isEmergency,
  );

  expect(emergencies).toHaveLength(expectedCount);
});

it("has 1,500 distinct aircraft in the high-load scenario", () => {
  const hexes = listAircraft(SYDNEY_PATH, { scenarioId: "high-load" }).map(({ hex }) => hex);

  expect(new Set(hexes).size).toBe(1_500);
});

it("finds an aircraft that it generated over London by its address", () => {
  const [aircraft] = listAircraft("v3/lat/51.5/lon/-0.5/dist/40");

  expect(listAircraft(`v2/hex/${aircraft.hex}`)).toEqual([aircraft]);
});
