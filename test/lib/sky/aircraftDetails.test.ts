import {
  formatHeading,
  formatVerticalRate,
  getPhotoSearchUrl,
  getTypeName,
  getVerticalTrend,
} from "../../../src/lib/sky/aircraftDetails";
import { createAircraft } from "../../support/factories";

it.each([
  [{ verticalRateFpm: 1_200 }, "climbing"],
  [{ verticalRateFpm: -640 }, "descending"],
  [{ verticalRateFpm: -128 }, "level"],
  [{ verticalRateFpm: undefined }, undefined],
  [{ verticalRateFpm: 0, altitudeFt: "ground" }, undefined],
])("gives %j the vertical trend %s", (overrides, expected) => {
  expect(getVerticalTrend(createAircraft(overrides))).toBe(expected);
});

it.each([
  [1_200, "imperial", "+1,200 ft/min"],
  [-1_200, "metric", "−366 m/min"],
  [0, "metric", "0 m/min"],
  [undefined, "metric", "—"],
] as const)("formats the vertical rate %s in %s units as %s", (rateFpm, units, expected) => {
  expect(formatVerticalRate(rateFpm, units)).toBe(expected);
});

it.each([
  [87.2, "87° E"],
  [359.7, "0° N"],
  [undefined, "—"],
])("formats the heading %s as %s", (headingDeg, expected) => {
  expect(formatHeading(headingDeg)).toBe(expected);
});

it.each([
  [{ manufacturer: "Airbus", model: "A380-800", typeCode: "A388" }, "Airbus A380-800"],
  [{ typeCode: "ZZZZ" }, "ZZZZ"],
  [{}, undefined],
])("names the type of %j %s", (overrides, expected) => {
  expect(getTypeName(createAircraft(overrides))).toBe(expected);
});

it.each([
  [{ registration: "VH-OQA" }, "https://www.planespotters.net/photos/reg/VH-OQA"],
  [{ registration: "54+01/?" }, "https://www.planespotters.net/photos/reg/54%2B01%2F%3F"],
  [{ hex: "7c6b2d" }, "https://www.planespotters.net/hex/7C6B2D"],
  [{ hex: "~2a0001" }, undefined],
])("searches photos of %j at %s", (overrides, expected) => {
  expect(getPhotoSearchUrl(createAircraft(overrides))).toBe(expected);
});
