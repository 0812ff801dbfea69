import { pointToPolygonDistance } from "@turf/point-to-polygon-distance";
import fc from "fast-check";

import { containsPoint, findNearestPoint, getGeometryBounds } from "../../../src/lib/geo/area";
import { containsCoordinate } from "../../../src/lib/geo/bounds";
import { getDestination, getDistanceKm, wrapLongitude } from "../../../src/lib/geo/sphere";
import { createBoxRing, createMultiPolygon } from "../../support/incidents";

const BOX_WITH_HOLE = createMultiPolygon([createBoxRing(0, 0, 3, 3), createBoxRing(1, 1, 2, 2)]);
const ANTIMERIDIAN_BOX = createMultiPolygon([createBoxRing(179, -17, -179, -16)]);

function getSignedDistanceKm(geometry, point) {
  const distanceKm = getDistanceKm(point, findNearestPoint(geometry, point));
  return containsPoint(geometry, point) ? -distanceKm : distanceKm;
}

describe("getGeometryBounds", () => {
  it.each([
    ["one polygon", [createBoxRing(150, -34, 151, -33)], [150, -34, 151, -33]],
    ["two polygons", [createBoxRing(5, 0, 6, 1), createBoxRing(1, 2, 2, 3)], [1, 0, 6, 3]],
    ["a nested polygon", [createBoxRing(0, 0, 9, 9), createBoxRing(1, 1, 2, 2)], [0, 0, 9, 9]],
    ["a ring across 180°", [createBoxRing(179, -17, -179, -16)], [179, -17, -179, -16]],
    ["a ring that runs past 180°", [createBoxRing(179, 0, 181, 1)], [179, 0, -179, 1]],
    [
      "islands on both sides of 180°",
      [createBoxRing(172, 52, 174, 53), createBoxRing(-178, 51, -176, 52)],
      [172, 51, -176, 53],
    ],
  ])("bounds %s", (_name, rings, expectedBounds) => {
    const geometry = createMultiPolygon(...rings.map((ring) => [ring]));

    expect(getGeometryBounds(geometry)).toEqual(expectedBounds);
  });
});

describe("containsPoint", () => {
  it("is true between the outer ring and a hole", () => {
    expect(containsPoint(BOX_WITH_HOLE, { lat: 0.5, lon: 1.5 })).toBe(true);
  });

  it("is false in a hole", () => {
    expect(containsPoint(BOX_WITH_HOLE, { lat: 1.5, lon: 1.5 })).toBe(false);
  });

  it("is true where two polygons overlap", () => {
    const geometry = createMultiPolygon([createBoxRing(0, 0, 2, 2)], [createBoxRing(1, 1, 3, 3)]);

    expect(containsPoint(geometry, { lat: 1.5, lon: 1.5 })).toBe(true);
  });

  it.each([179.5, 180, -180, -179.5])("is true at longitude %d of a ring across 180°", (lon) => {
    expect(containsPoint(ANTIMERIDIAN_BOX, { lat: -16.5, lon })).toBe(true);
  });

  it("is false on the opposite side of the Earth from a ring across 180°", () => {
    expect(containsPoint(ANTIMERIDIAN_BOX, { lat: -16.5, lon: 0 })).toBe(false);
  });
});

describe("findNearestPoint", () => {
  it("returns a point between two vertices", () => {
    expect(findNearestPoint(BOX_WITH_HOLE, { lat: -1, lon: 1.5 })).toEqual({
      lat: 0,
      lon: expect.closeTo(1.5),
    });
  });

  it("returns the edge of the hole for a point in it", () => {
    expect(findNearestPoint(BOX_WITH_HOLE, { lat: 1.25, lon: 1.5 }).lat).toBe(1);
  });

  it("returns an edge across the antimeridian", () => {
    const geometry = createMultiPolygon([createBoxRing(-179.9, -17, -179, -16)]);

    expect(findNearestPoint(geometry, { lat: -16.5, lon: 179.9 }).lon).toBeCloseTo(-179.9);
  });

  it("returns the only point of a ring whose vertices coincide", () => {
    const geometry = createMultiPolygon([createBoxRing(2, 0, 2, 0)]);

    expect(findNearestPoint(geometry, { lat: 0, lon: 0 })).toEqual({ lat: 0, lon: 2 });
  });
});

describe("random polygons with a hole, up to latitude 80°", () => {
  function createRing(center, radiiKm) {
    const vertices = radiiKm.map((radiusKm, index) =>
      getDestination(center, (360 * index) / radiiKm.length, radiusKm),
    );
    return [...vertices, vertices[0]].map(({ lat, lon }) => [lon, lat]);
  }

  const shapes = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    radiiKm: fc.array(fc.integer({ min: 6, max: 12 }), { minLength: 12, maxLength: 30 }),
    bearingDeg: fc.integer({ min: 0, max: 359 }),
    offsetM: fc.integer({ min: 0, max: 40_000 }),
  });

  function createScene({ lat, radiiKm, bearingDeg, offsetM }, lon) {
    const center = { lat, lon };
    const rings = [createRing(center, radiiKm), createRing(center, [3, 3, 3, 3, 3, 3])];
    const point = getDestination(center, bearingDeg, offsetM / 1_000);
    return { geometry: createMultiPolygon(rings), point };
  }

  it("agrees with turf on the signed distance within 30 m", () => {
    fc.assert(
      fc.property(shapes, (shape) => {
        const { geometry, point } = createScene(shape, 20);
        const expectedKm = pointToPolygonDistance([point.lon, point.lat], geometry);

        expect(Math.abs(getSignedDistanceKm(geometry, point) - expectedKm)).toBeLessThan(0.03);
      }),
    );
  });

  it("gives the same distance on the antimeridian as elsewhere", () => {
    fc.assert(
      fc.property(shapes, (shape) => {
        const [distanceKm, expectedKm] = [179.99, 20]
          .map((lon) => createScene(shape, lon))
          .map(({ geometry, point }) => getSignedDistanceKm(geometry, point));

        expect(distanceKm).toBeCloseTo(expectedKm, 6);
      }),
    );
  });

  it("keeps the centre within the bounds at every longitude", () => {
    fc.assert(
      fc.property(shapes, fc.integer({ min: 1_790, max: 1_810 }), (shape, lonTenths) => {
        const lon = wrapLongitude(lonTenths / 10);
        const bounds = getGeometryBounds(createScene(shape, lon).geometry);

        expect(containsCoordinate(bounds, { lat: shape.lat, lon })).toBe(true);
        expect(containsCoordinate(bounds, { lat: shape.lat, lon: 0 })).toBe(false);
      }),
    );
  });
});
