import { getIncidentCamera } from "../../../src/lib/incidents/camera";
import { createAreaIncident, createBoxRing } from "../../support/incidents";

it("centres an area that crosses the antimeridian on it", () => {
  const incident = createAreaIncident(createBoxRing(179, -1, -178, 1));

  expect(getIncidentCamera(incident).center).toEqual({ lat: 0, lon: -179.5 });
});

it("stays above the globe threshold for a continental area", () => {
  expect(getIncidentCamera(createAreaIncident(createBoxRing(100, -40, 160, 0))).zoom).toBe(4);
});

it("keeps the surroundings of a very small area in view", () => {
  expect(getIncidentCamera(createAreaIncident(createBoxRing(0, 0, 1e-4, 1e-4))).zoom).toBe(12);
});
