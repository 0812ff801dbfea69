import { describeProximity, formatTravelTime } from "../../../src/lib/format/incidents";

it("describes a distance and direction in the chosen units", () => {
  const proximity = { distanceKm: 3.2, bearingDeg: 310, isInside: false };

  expect(describeProximity(proximity, "imperial")).toBe("2.0 mi north-west of you");
});

it.each([
  [5_000, "1 min"],
  [59.7 * 60_000, "1 h"],
  [125 * 60_000, "2 h 5 min"],
  [14.2 * 3_600_000, "14 h"],
])("formats a travel time of %d ms as %s", (durationMs, expectedText) => {
  expect(formatTravelTime(durationMs)).toBe(expectedText);
});
