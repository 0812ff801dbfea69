import fc from "fast-check";

import { createStarlinkRecords } from "../../../dev/fakes/orbits/satellites";
import { containsCoordinate, createBounds } from "../../../src/lib/geo/bounds";
import { getDistanceKm } from "../../../src/lib/geo/sphere";
import { findSpacecraft } from "../../../src/lib/orbit/catalog";
import { createSegment, renewSegments } from "../../../src/lib/orbit/keyframes";
import { getPosition, listPositions } from "../../../src/lib/orbit/propagation";
import { listStarlinkMarkers } from "../../../src/lib/orbit/starlinkMarkers";
import { TEST_START_AT } from "../../support/factories";
import {
  buildSpacecraft,
  DECAYED_RECORD,
  GLOBE_VIEWPORT,
  REGION_VIEWPORT,
} from "../../support/orbits";

const CATALOG = createStarlinkRecords(TEST_START_AT, 2_000).map((omm) =>
  buildSpacecraft(omm, "starlink"),
);

function createSegments(catalog = CATALOG) {
  return catalog.map((satellite, index) => createSegment(satellite, index, TEST_START_AT));
}

it("counts every satellite once in the clusters of the globe", () => {
  const markers = listStarlinkMarkers(createSegments(), GLOBE_VIEWPORT, 500, TEST_START_AT);

  expect(markers.reduce((total, { count }) => total + count, 0)).toBe(2_000);
});

it("stays within 0.5 km of SGP4 after several keyframes", () => {
  const segments = createSegments();
  const nowMs = TEST_START_AT + 137_000;
  renewSegments(segments, nowMs);

  const markers = listStarlinkMarkers(segments, GLOBE_VIEWPORT, Infinity, nowMs);

  const errorsKm = markers.map((marker) =>
    getDistanceKm(marker, getPosition(findSpacecraft(CATALOG, marker.noradId), nowMs)),
  );
  expect(errorsKm).toHaveLength(2_000);
  expect(Math.max(...errorsKm)).toBeLessThan(0.5);
});

it.each([
  ["over Sydney", REGION_VIEWPORT],
  [
    "across the antimeridian",
    { center: { lat: 40, lon: 180 }, zoom: 4, bounds: [170, 25, -170, 52] },
  ],
])("gives each satellite in a view %s its own marker", (_, viewport) => {
  const expectedIds = listPositions(CATALOG, TEST_START_AT)
    .filter((position) => containsCoordinate(viewport.bounds, position))
    .map(({ noradId }) => noradId);

  const markers = listStarlinkMarkers(createSegments(), viewport, 500, TEST_START_AT);

  expect(expectedIds.length).toBeGreaterThan(5);
  expect(markers.map(({ noradId }) => noradId)).toEqual(expect.arrayContaining(expectedIds));
});

it("edge case 13: gives a decayed satellite no marker", () => {
  const segments = createSegments([buildSpacecraft(DECAYED_RECORD, "starlink")]);

  expect(listStarlinkMarkers(segments, GLOBE_VIEWPORT, 500, TEST_START_AT)).toEqual([]);
});

it("never exceeds maxCount in a random view", () => {
  const segments = createSegments();
  const view = fc.record({
    lat: fc.integer({ min: -85, max: 85 }),
    lon: fc.integer({ min: -180, max: 180 }),
    zoom: fc.integer({ min: 0, max: 6 }),
    maxCount: fc.integer({ min: 0, max: 700 }),
  });
  fc.assert(
    fc.property(view, ({ lat, lon, zoom, maxCount }) => {
      const marginDeg = 300 / 2 ** zoom;
      const bounds = createBounds(
        lon - marginDeg,
        lat - marginDeg,
        lon + marginDeg,
        lat + marginDeg,
      );

      const markers = listStarlinkMarkers(
        segments,
        { center: { lat, lon }, zoom, bounds },
        maxCount,
        TEST_START_AT,
      );

      expect(markers.length).toBeLessThanOrEqual(maxCount);
    }),
  );
});
