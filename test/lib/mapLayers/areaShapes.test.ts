import { buildAreaShape } from "../../../src/lib/mapLayers/areaShapes";
import { createAreaIncident, createBoxRing } from "../../support/incidents";
import { GLOBE_REGION, listProperty, SYDNEY_REGION } from "../../support/mapShapes";

const SYDNEY_RING = createBoxRing(151, -34, 151.2, -33.8);

it("draws the most severe area last", () => {
  const incidents = ["watch", "emergency", "info"].map((severity) =>
    createAreaIncident(SYDNEY_RING, { severity }),
  );

  const shape = buildAreaShape(incidents, SYDNEY_REGION);

  expect(listProperty(shape, "severity")).toEqual(["info", "watch", "emergency"]);
});

it("draws an area that surrounds the whole view", () => {
  const incident = createAreaIncident(createBoxRing(140, -40, 160, -20));

  expect(buildAreaShape([incident], SYDNEY_REGION).features).toHaveLength(1);
});

it("marks a statewide area as a district, and a local area as none", () => {
  const incidents = [createBoxRing(141, -37, 153, -28), SYDNEY_RING].map((ring, index) =>
    createAreaIncident(ring, { severity: ["advice", "watch"][index] }),
  );

  const shape = buildAreaShape(incidents, SYDNEY_REGION);

  expect(listProperty(shape, "isDistrict")).toEqual([true, false]);
});

it("omits an area outside the region", () => {
  const incident = createAreaIncident(createBoxRing(144, -38, 145, -37));

  expect(buildAreaShape([incident], SYDNEY_REGION).features).toEqual([]);
});

it("omits an area that is smaller than its marker", () => {
  expect(buildAreaShape([createAreaIncident(SYDNEY_RING)], GLOBE_REGION).features).toEqual([]);
});

it("merges vertices that the zoom cannot separate, and keeps the ring closed", () => {
  const [firstPosition, ...otherPositions] = SYDNEY_RING;
  const detailedRing = [firstPosition, [151.0001, -34.0001], ...otherPositions];

  const shape = buildAreaShape([createAreaIncident(detailedRing)], SYDNEY_REGION);

  expect(shape.features[0].geometry.coordinates).toEqual([[SYDNEY_RING]]);
});
