import { getAircraftColor, getAltitudeColor } from "../../../src/lib/mapLayers/aircraftColor";
import { createAircraft } from "../../support/factories";

it.each([
  ["ground", "#94A3B8"],
  [undefined, "#94A3B8"],
  [-300, "#5EEAD4"],
  [0, "#5EEAD4"],
  [5_000, "#4BD4E6"],
  [10_000, "#38BDF8"],
  [25_000, "#818CF8"],
  [60_000, "#E9D5FF"],
])("colours the altitude %s as %s", (altitudeFt, expectedColor) => {
  expect(getAltitudeColor(altitudeFt)).toBe(expectedColor);
});

it("colours a military aircraft green at any altitude", () => {
  expect(getAircraftColor(createAircraft({ isMilitary: true }))).toBe("#A3E635");
});

it("colours a military aircraft red during an emergency", () => {
  expect(getAircraftColor(createAircraft({ isMilitary: true, isEmergency: true }))).toBe("#EF4444");
});
