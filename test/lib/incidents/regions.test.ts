import { coversCoordinate, isSelectedByViewport } from "../../../src/lib/incidents/regions";

const NEW_ZEALAND = [[160, -54, -170, -25]];

it("covers any coordinate for a worldwide feed", () => {
  expect(coversCoordinate(undefined, { lat: 0, lon: 0 })).toBe(true);
});

it("covers a coordinate beyond the antimeridian", () => {
  expect(coversCoordinate(NEW_ZEALAND, { lat: -44, lon: -176.5 })).toBe(true);
});

it.each([
  ["a view of its edge", { zoom: 5, bounds: [150, -40, 161, -30] }, true],
  ["a view beside it", { zoom: 5, bounds: [145, -40, 155, -30] }, false],
  ["the globe", { zoom: 2, bounds: [-180, -90, 180, 90], center: { lat: -41, lon: 174 } }, false],
  ["a very wide view centred elsewhere", { zoom: 4, bounds: [90, -60, 170, 0] }, false],
  [
    "a very wide view centred on it",
    { zoom: 4, bounds: [130, -60, -150, 0], center: { lat: -41, lon: 174 } },
    true,
  ],
])("decides whether a region is selected by %s", (_name, viewport, expected) => {
  const center = { lat: -35, lon: 150 };

  expect(isSelectedByViewport(NEW_ZEALAND, { center, ...viewport })).toBe(expected);
});
