import {
  buildGroundTrackShape,
  buildSpacecraftShapes,
  buildStarlinkShape,
} from "../../../src/lib/mapLayers/spacecraftShapes";
import { listProperty } from "../../support/mapShapes";

const ORIGIN = { lat: 0, lon: 0 };

it("names the stations and the selection only", () => {
  const positions = [
    { ...ORIGIN, noradId: 25544, name: "ISS", group: "station" },
    { ...ORIGIN, noradId: 20580, name: "HST", group: "bright" },
    { ...ORIGIN, noradId: 24876, name: "GPS BIIR-2", group: "gps" },
  ];

  const shapes = buildSpacecraftShapes(positions, 20580);

  expect(listProperty(shapes.spacecraftLabels, "label")).toEqual(["ISS", "HST"]);
});

it("gives a count to a Starlink cluster and an id to a single satellite", () => {
  const shape = buildStarlinkShape([
    { ...ORIGIN, count: 12 },
    { ...ORIGIN, count: 1, noradId: 44714 },
  ]);

  expect(shape.features.map((feature) => feature.properties)).toEqual([
    { count: 12 },
    { noradId: 44714 },
  ]);
});

it("omits the empty half of a ground track", () => {
  // prettier-ignore
  const track = { noradId: 25544, group: "station", ahead: [[[0, 0], [1, 1]]], behind: [] };

  expect(listProperty(buildGroundTrackShape([track]), "isAhead")).toEqual([true]);
});
