import fc from "fast-check";

import { createSettingsSchema } from "../../src/lib/settings";

const HOME = { id: "1", name: "Home", lat: -33.9, lon: 151.2 };
const schema = createSettingsSchema("AU");

it.each([
  ["US", "imperial"],
  ["AU", "metric"],
  [undefined, "metric"],
])("defaults region %s to %s units", (regionCode, expectedUnits) => {
  expect(createSettingsSchema(regionCode).parse({}).units).toBe(expectedUnits);
});

it("turns Starlink off by default", () => {
  expect(schema.parse({}).layers.starlink).toBe(false);
});

it("replaces an out-of-range radius and keeps the other fields", () => {
  const settings = schema.parse({ overheadRadiusKm: 500, mapStyle: "satellite" });

  expect(settings).toMatchObject({ overheadRadiusKm: 25, mapStyle: "satellite" });
});

it("drops an invalid saved location and keeps the others", () => {
  const settings = schema.parse({ savedLocations: [{ ...HOME, id: "0", lat: 120 }, HOME] });

  expect(settings.savedLocations).toEqual([HOME]);
});

it("keeps the saved locations whatever any other field holds", () => {
  const otherKeys = Object.keys(schema.parse({})).filter((key) => key !== "savedLocations");

  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...otherKeys), fc.jsonValue()), (fields) => {
      expect(schema.parse({ ...fields, savedLocations: [HOME] }).savedLocations).toEqual([HOME]);
    }),
  );
});
