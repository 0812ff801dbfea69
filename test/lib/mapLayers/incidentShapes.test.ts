import fc from "fast-check";

import { buildIncidentShapes } from "../../../src/lib/mapLayers/incidentShapes";
import { SEVERITIES } from "../../../src/models/incident";
import { createIncident } from "../../support/factories";
import { GLOBE_REGION, listProperty, SYDNEY_REGION } from "../../support/mapShapes";

function createIncidents(overridesList) {
  return overridesList.map((overrides, index) =>
    createIncident({ id: `nsw-rfs:${index}`, ...overrides }),
  );
}

const INCIDENTS_ARBITRARY = fc
  .array(
    fc.record({
      severity: fc.constantFrom(...SEVERITIES),
      lat: fc.double({ min: -34.2, max: -33.5, noNaN: true }),
      lon: fc.double({ min: 150.8, max: 151.5, noNaN: true }),
    }),
    { maxLength: 60, size: "max" },
  )
  .map(createIncidents);

it("draws a cluster as its most severe incident, with the count", () => {
  const incidents = createIncidents([{}, { severity: "warning", category: "flood" }, {}]);

  const shapes = buildIncidentShapes(incidents, SYDNEY_REGION);

  expect(shapes.incidents.features.map((feature) => feature.properties)).toEqual([
    { incidentId: "nsw-rfs:1", category: "flood", rank: 3, count: 3 },
  ]);
});

it("keeps incidents 10 km apart separate in a city view", () => {
  const shapes = buildIncidentShapes(createIncidents([{}, { lat: -33.78 }]), SYDNEY_REGION);

  expect(listProperty(shapes.incidents, "count")).toEqual([undefined, undefined]);
});

it("stops clustering at street level", () => {
  const shapes = buildIncidentShapes(createIncidents([{}, {}]), { ...SYDNEY_REGION, zoom: 14 });

  expect(shapes.incidents.features).toHaveLength(2);
});

it("labels a cluster of 120 as 99+", () => {
  const shapes = buildIncidentShapes(createIncidents(Array(120).fill({})), SYDNEY_REGION);

  expect(listProperty(shapes.clusterLabels, "label")).toEqual(["99+"]);
});

it("takes the selected incident out of its cluster", () => {
  const incidents = createIncidents([{}, {}, {}]);

  const shapes = buildIncidentShapes(incidents, SYDNEY_REGION, incidents[2]);

  expect(listProperty(shapes.pinnedIncidents, "incidentId")).toEqual(["nsw-rfs:2"]);
  expect(listProperty(shapes.incidents, "count")).toEqual([2]);
});

it("draws a routine incident as a dot", () => {
  const shapes = buildIncidentShapes(createIncidents([{ isRoutine: true }]), SYDNEY_REGION);

  expect(listProperty(shapes.incidentDots, "incidentId")).toEqual(["nsw-rfs:0"]);
});

it("keeps discs for serious incidents only on the globe", () => {
  const incidents = createIncidents([{ severity: "advice" }, { severity: "watch" }]);

  const shapes = buildIncidentShapes(incidents, GLOBE_REGION);

  expect(listProperty(shapes.incidents, "incidentId")).toEqual(["nsw-rfs:1"]);
});

it("gives every emergency its own marker at every zoom", () => {
  fc.assert(
    fc.property(INCIDENTS_ARBITRARY, fc.integer({ min: 0, max: 16 }), (incidents, zoom) => {
      const shapes = buildIncidentShapes(incidents, { ...SYDNEY_REGION, zoom });

      expect(listProperty(shapes.pinnedIncidents, "incidentId")).toEqual(
        incidents.filter(({ severity }) => severity === "emergency").map(({ id }) => id),
      );
    }),
  );
});

it("counts every incident exactly once", () => {
  fc.assert(
    fc.property(INCIDENTS_ARBITRARY, fc.integer({ min: 4, max: 16 }), (incidents, zoom) => {
      const shapes = buildIncidentShapes(incidents, { ...SYDNEY_REGION, zoom });

      const total = listProperty(shapes.incidents, "count").reduce(
        (sum, count = 1) => sum + count,
        shapes.pinnedIncidents.features.length,
      );
      expect(total).toBe(incidents.length);
    }),
  );
});
