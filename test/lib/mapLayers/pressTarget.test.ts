import { createPoint } from "../../../src/lib/mapLayers/features";
import { findPressTarget } from "../../../src/lib/mapLayers/pressTarget";

const PRESSED_AT = { lat: 0, lon: 0 };

/** Returns the selection for markers that are listed from the farthest to the nearest. */
function findSelection(...propertiesList) {
  const features = propertiesList.map((properties, index) =>
    createPoint({ lat: propertiesList.length - index, lon: 0 }, properties),
  );
  return findPressTarget(features, PRESSED_AT).selection;
}

it("finds nothing under an empty tap", () => {
  expect(findPressTarget([], PRESSED_AT)).toBeUndefined();
});

it("selects the nearest marker of any kind", () => {
  expect(findSelection({ incidentId: "usgs:1", rank: 2 }, { hex: "7c0001" })).toEqual({
    kind: "aircraft",
    hex: "7c0001",
  });
});

it("prefers an emergency warning to a nearer aircraft", () => {
  expect(findSelection({ incidentId: "vic-emv:1", rank: 4 }, { hex: "7c0001" })).toEqual({
    kind: "incident",
    incidentId: "vic-emv:1",
  });
});

it("prefers an aircraft in emergency to a nearer one", () => {
  expect(findSelection({ hex: "7c0001", isEmergency: true }, { hex: "7c0002" }).hex).toBe("7c0001");
});

it("prefers a station to the craft docked at it", () => {
  expect(
    findSelection({ noradId: 25544, group: "station" }, { noradId: 100123, group: "visiting" }),
  ).toEqual({ kind: "spacecraft", noradId: 25544 });
});

it("selects nothing for a cluster", () => {
  expect(findSelection({ incidentId: "usgs:1", rank: 2, count: 5 })).toBeUndefined();
});
