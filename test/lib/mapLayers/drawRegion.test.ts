import { getDrawRegion } from "../../../src/lib/mapLayers/drawRegion";

const FIJI_VIEWPORT = { zoom: 8.2, bounds: [179, -18, -179, -16] };

it("adds a margin across the antimeridian and rounds the zoom down", () => {
  expect(getDrawRegion(FIJI_VIEWPORT)).toEqual({
    zoom: 8,
    bounds: [178.4, -18.6, expect.closeTo(-178.4), -15.4],
  });
});

it("keeps the region during a small pan", () => {
  const region = getDrawRegion(FIJI_VIEWPORT);

  expect(getDrawRegion({ zoom: 8.4, bounds: [179.5, -18, -178.5, -16] }, region)).toBe(region);
});

it("replaces the region when the view leaves it", () => {
  const region = getDrawRegion(FIJI_VIEWPORT);

  expect(getDrawRegion({ zoom: 8.2, bounds: [178, -18, 180, -16] }, region)).not.toBe(region);
});

it("replaces the region after zooming in by half a level", () => {
  const region = getDrawRegion(FIJI_VIEWPORT);

  expect(getDrawRegion({ ...FIJI_VIEWPORT, zoom: 8.7 }, region).zoom).toBe(8.5);
});
