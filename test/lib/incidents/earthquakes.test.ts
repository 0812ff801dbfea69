import fc from "fast-check";

import {
  isSameEarthquake,
  listReports,
  mergeEarthquakes,
} from "../../../src/lib/incidents/earthquakes";
import { createIncident } from "../../support/factories";
import { getPointFromUser } from "../../support/incidents";

function createQuake(id, { distanceKm = 0, ...overrides } = {}) {
  const point = getPointFromUser(distanceKm);
  return createIncident({ id, category: "earthquake", startedAt: 0, ...point, ...overrides });
}

function listMergedIds(incidents) {
  return mergeEarthquakes(incidents).map((incident) => listReports(incident).map(({ id }) => id));
}

it.each([
  ["60 s and 99 km apart", { startedAt: 60_000, distanceKm: 99 }, true],
  ["61 s apart", { startedAt: 61_000 }, false],
  ["101 km apart", { distanceKm: 101 }, false],
  ["one has no origin time", { startedAt: undefined }, false],
  ["one is a fire", { category: "fire" }, false],
])("compares two feeds' reports: %s", (_name, overrides, expected) => {
  expect(isSameEarthquake(createQuake("usgs:1"), createQuake("gdacs:1", overrides))).toBe(expected);
});

it("keeps two earthquakes of one feed apart", () => {
  expect(listMergedIds([createQuake("usgs:1"), createQuake("usgs:2")])).toEqual([
    ["usgs:1"],
    ["usgs:2"],
  ]);
});

it("prefers the national network among reports of equal severity", () => {
  const reports = ["gdacs:1", "usgs:1", "geonet:1"].map((id) => createQuake(id));

  expect(listMergedIds(reports)).toEqual([["geonet:1", "usgs:1", "gdacs:1"]]);
});

it("shows the most severe report", () => {
  const reports = [createQuake("usgs:1"), createQuake("gdacs:1", { severity: "emergency" })];

  expect(listMergedIds(reports)).toEqual([["gdacs:1", "usgs:1"]]);
});

it("returns an incident that is not merged as the same object", () => {
  const fire = createIncident();

  expect(mergeEarthquakes([fire])[0]).toBe(fire);
});

it("credits every report exactly once", () => {
  const reports = fc.array(
    fc.tuple(fc.constantFrom("usgs", "gdacs", "geonet"), fc.nat(200_000), fc.nat(300)),
  );
  fc.assert(
    fc.property(reports, (rows) => {
      const quakes = rows.map(([feedId, startedAt, distanceKm], index) =>
        createQuake(`${feedId}:${index}`, { startedAt, distanceKm }),
      );

      expect(listMergedIds(quakes).flat().sort()).toEqual(quakes.map(({ id }) => id).sort());
    }),
  );
});
