import fc from "fast-check";

import { getDistanceKm } from "../../../src/lib/geo/sphere";
import { buildAlertRingShape, buildNightShape } from "../../../src/lib/mapLayers/circleShapes";
import { toCoordinate } from "../../../src/lib/mapLayers/features";

/** Tests the plane as the map draws it, where a ring repeats every 360°. */
function isDrawnInside(ring, { lat, lon }) {
  return [lon - 360, lon, lon + 360].some((x) => {
    const crossings = ring.slice(1).filter(([toX, toY], index) => {
      const [fromX, fromY] = ring[index];
      return (
        fromY > lat !== toY > lat && x < fromX + ((lat - fromY) * (toX - fromX)) / (toY - fromY)
      );
    });
    return crossings.length % 2 === 1;
  });
}

function createCoordinateArbitrary(maxLat) {
  return fc.record({
    lat: fc.double({ min: -maxLat, max: maxLat, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
}

it("draws the alert ring 25 km from the user", () => {
  const user = { lat: -33.87, lon: 151.21 };

  const { coordinates } = buildAlertRingShape(user).features[0].geometry;

  const distancesKm = coordinates.map((position) => getDistanceKm(user, toCoordinate(position)));
  expect(new Set(distancesKm.map((distanceKm) => distanceKm.toFixed(2)))).toEqual(
    new Set(["25.00"]),
  );
});

it("continues the alert ring past the antimeridian instead of around the world", () => {
  const { coordinates } = buildAlertRingShape({ lat: -16.8, lon: 179.95 }).features[0].geometry;

  expect(Math.min(...coordinates.map(([lon]) => lon))).toBeCloseTo(179.715, 2);
});

it("shades the points that face away from the Sun, in every season", () => {
  fc.assert(
    fc.property(createCoordinateArbitrary(23.44), createCoordinateArbitrary(80), (sun, point) => {
      const sunDistanceKm = getDistanceKm(sun, point);
      fc.pre(Math.abs(sunDistanceKm - 10_060) > 150);

      const [ring] = buildNightShape(sun).features[0].geometry.coordinates;

      expect(isDrawnInside(ring, point)).toBe(sunDistanceKm > 10_060);
    }),
    { numRuns: 300 },
  );
});
