import { getVisibleBounds } from "../../../src/lib/mapLayers/projection";

// At zoom 9 the world is 262,144 points wide, so 728 points are 1°.
const FRAME = { width: 728, height: 1_456, padding: { top: 0, bottom: 0 } };
const POSE = { center: { lat: 0, lon: 0 }, zoom: 9, pitchDeg: 0, bearingDeg: 0 };

function getRoundedBounds(poseChanges, padding = FRAME.padding) {
  const bounds = getVisibleBounds({ ...POSE, ...poseChanges }, { ...FRAME, padding });
  return bounds.map((degrees) => Number(degrees.toFixed(2)));
}

it("spans the frame around the centre", () => {
  expect(getRoundedBounds({})).toEqual([-0.5, -1, 0.5, 1]);
});

it("includes the map behind a sheet", () => {
  expect(getRoundedBounds({}, { top: 0, bottom: 728 })).toEqual([-0.5, -1.5, 0.5, 0.5]);
});

it("extends in the direction that a tilted camera faces", () => {
  expect(getRoundedBounds({ bearingDeg: 90, pitchDeg: 45 })).toEqual([-1, -0.5, 2, 0.5]);
});

it("edge case 1: crosses the antimeridian with west greater than east", () => {
  expect(getRoundedBounds({ center: { lat: 0, lon: 180 } })).toEqual([179.5, -1, -179.5, 1]);
});

it("spans every longitude when the whole globe is visible", () => {
  expect(getRoundedBounds({ zoom: 1 })).toEqual([-180, -90, 180, 90]);
});
