import { getCompassPoint } from "../../src/lib/format/directions";
import { formatAltitude, formatDistance, formatSpeed } from "../../src/lib/format/quantities";
import { formatAge } from "../../src/lib/format/times";

it.each([
  [36_000, "metric", "10,973 m"],
  [36_000, "imperial", "36,000 ft"],
  [-200, "imperial", "−200 ft"],
  [0, "metric", "0 m"],
  ["ground", "metric", "On ground"],
  [undefined, "metric", "—"],
])("formats altitude %s in %s units as %s", (altitudeFt, units, expected) => {
  expect(formatAltitude(altitudeFt, units)).toBe(expected);
});

it.each([
  [490, "metric", "907 km/h"],
  [490, "imperial", "490 kt"],
  [undefined, "imperial", "—"],
])("formats speed %s in %s units as %s", (speedKt, units, expected) => {
  expect(formatSpeed(speedKt, units)).toBe(expected);
});

it.each([
  [4.24, "metric", "4.2 km"],
  [9.96, "metric", "10 km"],
  [1_234.5, "metric", "1,235 km"],
  [25, "imperial", "16 mi"],
])("formats %s km in %s units as %s", (distanceKm, units, expected) => {
  expect(formatDistance(distanceKm, units)).toBe(expected);
});

it.each([
  [0, "N"],
  [23, "NE"],
  [338, "N"],
  [-90, "W"],
])("names bearing %s as %s", (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg).abbreviation).toBe(expected);
});

it.each([
  [59_000, "just now"],
  [12 * 60_000, "12 min ago"],
  [9 * 3_600_000, "9 h ago"],
  [72 * 3_600_000, "3 days ago"],
  [-3 * 3_600_000, "in 3 h"],
])("formats an age of %s ms as %s", (ageMs, expected) => {
  expect(formatAge(0, ageMs)).toBe(expected);
});
