import { createFeature, createPoint, createShape } from "../../../src/lib/mapLayers/features";
import { reuseShape } from "../../../src/lib/mapLayers/reuseShape";
import { SYDNEY } from "../../support/factories";

const MARKER = createPoint(SYDNEY, { rank: 1 });

it("keeps the previous shape for equal markers", () => {
  const previous = createShape([MARKER]);

  expect(reuseShape(previous, createShape([createPoint(SYDNEY, { rank: 1 })]))).toBe(previous);
});

it.each([
  ["a changed latitude", [createPoint({ ...SYDNEY, lat: -34 }, { rank: 1 })]],
  ["a changed longitude", [createPoint({ ...SYDNEY, lon: 150 }, { rank: 1 })]],
  ["a changed property", [createPoint(SYDNEY, { rank: 2 })]],
  ["an added property", [createPoint(SYDNEY, { rank: 1, count: 2 })]],
  ["an added marker", [MARKER, MARKER]],
  ["a removed marker", []],
])("returns the next shape for %s", (_change, features) => {
  const next = createShape(features);

  expect(reuseShape(createShape([MARKER]), next)).toBe(next);
});

it("returns the next shape for a new outline", () => {
  const createAreas = (coordinates) =>
    createShape([createFeature({ type: "MultiPolygon", coordinates }, { incidentId: "usgs:1" })]);
  const next = createAreas([[[[151, -33]]]]);

  expect(reuseShape(createAreas([[[[150, -33]]]]), next)).toBe(next);
});
