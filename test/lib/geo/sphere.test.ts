import fc from "fast-check";

import {
  getBearingDeg,
  getDestination,
  getDistanceKm,
  roundCoordinate,
  wrapLongitude,
} from "../../../src/lib/geo/sphere";

const coordinateArbitrary = fc.record({
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

it("measures 10.6 km across the antimeridian", () => {
  const distanceKm = getDistanceKm({ lat: -16.8, lon: 179.95 }, { lat: -16.8, lon: -179.95 });

  expect(distanceKm).toBeCloseTo(10.6, 1);
});

it("gives a bearing of 90° eastward along the equator", () => {
  expect(getBearingDeg({ lat: 0, lon: 179 }, { lat: 0, lon: -179 })).toBeCloseTo(90);
});

it("wraps longitude 190 to -170", () => {
  expect(wrapLongitude(190)).toBe(-170);
});

it("rounds to a step of 0.1° without a floating-point remainder", () => {
  expect(roundCoordinate({ lat: -33.88731, lon: 151.15287 }, 0.1)).toEqual({
    lat: -33.9,
    lon: 151.2,
  });
});

it("finds a destination at the requested distance from any origin", () => {
  fc.assert(
    fc.property(
      coordinateArbitrary,
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 1, max: 5_000 }),
      (origin, bearingDeg, distanceKm) => {
        const destination = getDestination(origin, bearingDeg, distanceKm);

        expect(getDistanceKm(origin, destination)).toBeCloseTo(distanceKm, 3);
      },
    ),
  );
});
