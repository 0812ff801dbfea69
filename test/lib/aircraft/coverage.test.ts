import fc from "fast-check";

import {
  containsCircle,
  createCoveringCircle,
  mergeCircles,
} from "../../../src/lib/aircraft/coverage";
import { getDestination, getDistanceKm } from "../../../src/lib/geo/sphere";

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const anyCoordinate = fc.record({
  lat: createNumberArbitrary(-89, 89),
  lon: createNumberArbitrary(-180, 180),
});

it("rounds the centre to 0.5° and adds a margin to the radius", () => {
  expect(createCoveringCircle({ lat: -33.88731, lon: 151.15287 }, 25)).toEqual({
    center: { lat: -34, lon: 151 },
    radiusNm: 40,
  });
});

it("limits the radius to 250 NM", () => {
  expect(createCoveringCircle({ lat: 0, lon: 0 }, 2_000).radiusNm).toBe(250);
});

it("contains every point of the requested area", () => {
  fc.assert(
    fc.property(
      anyCoordinate,
      createNumberArbitrary(0, 420),
      createNumberArbitrary(0, 360),
      (center, radiusKm, bearingDeg) => {
        const circle = createCoveringCircle(center, radiusKm);

        const edge = getDestination(center, bearingDeg, radiusKm);

        expect(getDistanceKm(circle.center, edge)).toBeLessThanOrEqual(circle.radiusNm * 1.852);
      },
    ),
  );
});

it("merges two nearby circles into one that contains both", () => {
  fc.assert(
    fc.property(
      anyCoordinate,
      createNumberArbitrary(0, 30),
      createNumberArbitrary(0, 360),
      (center, distanceKm, bearingDeg) => {
        const first = createCoveringCircle(center, 10);
        const second = createCoveringCircle(getDestination(center, bearingDeg, distanceKm), 25);

        const merged = mergeCircles(first, second);

        expect([containsCircle(merged, first), containsCircle(merged, second)]).toEqual([
          true,
          true,
        ]);
      },
    ),
  );
});

it("does not merge Sydney with Melbourne", () => {
  const sydney = { center: { lat: -34, lon: 151 }, radiusNm: 40 };
  const melbourne = { center: { lat: -38, lon: 145 }, radiusNm: 40 };

  expect(mergeCircles(sydney, melbourne)).toBeUndefined();
});
