import fc from "fast-check";

import { containsCoordinate, getBoundsAround, intersectsBounds } from "../../../src/lib/geo/bounds";
import { getDestination } from "../../../src/lib/geo/sphere";

const FIJI = [179, -18, -179, -16];

it.each([
  [179.5, true],
  [-179.5, true],
  [0, false],
])("tests longitude %s against a box across the antimeridian as %s", (lon, expected) => {
  expect(containsCoordinate(FIJI, { lat: -17, lon })).toBe(expected);
});

it("intersects a box across the antimeridian with one east of it", () => {
  expect(intersectsBounds(FIJI, [-179.5, -17, -170, -10])).toBe(true);
});

it("separates boxes that share latitudes but no longitude", () => {
  expect(intersectsBounds(FIJI, [100, -18, 170, -16])).toBe(false);
});

it("contains every point within the radius around any origin", () => {
  fc.assert(
    fc.property(
      fc.record({
        lat: fc.integer({ min: -90, max: 90 }),
        lon: fc.integer({ min: -180, max: 180 }),
      }),
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 1, max: 3_000 }),
      (origin, bearingDeg, radiusKm) => {
        const point = getDestination(origin, bearingDeg, radiusKm * 0.999);

        expect(containsCoordinate(getBoundsAround(origin, radiusKm), point)).toBe(true);
      },
    ),
  );
});
