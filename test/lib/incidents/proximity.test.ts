import fc from "fast-check";

import { SIMULATED_USER } from "../../../dev/scenarios";
import { getDestination, wrapLongitude } from "../../../src/lib/geo/sphere";
import {
  findNearestIncident,
  getIncidentProximity,
  listIncidentsWithin,
} from "../../../src/lib/incidents/proximity";
import { createBandRing } from "../../support/alerts";
import { createIncident } from "../../support/factories";
import { createAreaIncident, createBoxRing, getPointFromUser } from "../../support/incidents";

it("measures an area to its nearest edge, not to its marker", () => {
  const fire = createAreaIncident(createBandRing(3, 45), getPointFromUser(40));

  expect(getIncidentProximity(fire, SIMULATED_USER).distanceKm).toBeCloseTo(3);
});

it("gives a distance of 0 inside an area", () => {
  const fire = createAreaIncident(createBandRing(-1, 1));

  expect(getIncidentProximity(fire, SIMULATED_USER)).toMatchObject({
    distanceKm: 0,
    isInside: true,
  });
});

it("gives the distance and bearing of a point incident", () => {
  const fire = createIncident(getPointFromUser(12, 90));

  expect(getIncidentProximity(fire, SIMULATED_USER)).toEqual({
    distanceKm: expect.closeTo(12),
    bearingDeg: expect.closeTo(90),
    isInside: false,
  });
});

it("lists a merged earthquake when only another feed's report is within the radius", () => {
  const otherReports = [createIncident({ id: "gdacs:1", ...getPointFromUser(20) })];
  const quake = createIncident({ id: "usgs:1", ...getPointFromUser(60), otherReports });

  const [row] = listIncidentsWithin([quake], SIMULATED_USER, 25);

  expect(row.distanceKm).toBeCloseTo(20);
});

it("lists the incidents within the radius, nearest first", () => {
  const incidents = [24.9, 25.1, 2].map((distanceKm) =>
    createIncident({ id: `usgs:${distanceKm}`, ...getPointFromUser(distanceKm, 45) }),
  );

  const rows = listIncidentsWithin(incidents, SIMULATED_USER, 25);

  expect(rows.map(({ incident }) => incident.id)).toEqual(["usgs:2", "usgs:24.9"]);
});

it("finds the most severe of several areas that contain the origin", () => {
  const areas = ["advice", "emergency", "watch"].map((severity) =>
    createAreaIncident(createBandRing(-1, 1), { severity }),
  );

  expect(findNearestIncident(areas, SIMULATED_USER).incident.severity).toBe("emergency");
});

it("finds no nearest incident in an empty list", () => {
  expect(findNearestIncident([], SIMULATED_USER)).toBeUndefined();
});

describe("random incidents at any latitude and across the antimeridian", () => {
  const scenes = fc
    .record({
      origin: fc.record({
        lat: fc.integer({ min: -85, max: 85 }),
        lon: fc.constantFrom(0, 151, 179.95, -179.95),
      }),
      sites: fc.array(fc.tuple(fc.nat(359), fc.nat(600), fc.nat(3)), { minLength: 1 }),
    })
    .map(({ origin, sites }) => {
      const incidents = sites.map(([bearingDeg, distanceTenthsKm, sizeTenthsDeg]) => {
        const { lat, lon } = getDestination(origin, bearingDeg, distanceTenthsKm / 10);
        const sizeDeg = sizeTenthsDeg / 10;
        const ring = createBoxRing(lon, lat, wrapLongitude(lon + sizeDeg), lat + sizeDeg);
        return sizeDeg === 0 ? createIncident({ lat, lon }) : createAreaIncident(ring);
      });
      const distancesKm = incidents
        .map((incident) => getIncidentProximity(incident, origin).distanceKm)
        .sort((first, second) => first - second);
      return { origin, incidents, distancesKm };
    });

  it("loses nothing to the bounding-box prefilter", () => {
    fc.assert(
      fc.property(scenes, ({ origin, incidents, distancesKm }) => {
        const rows = listIncidentsWithin(incidents, origin, 25.05);

        expect(rows.map((row) => row.distanceKm)).toEqual(distancesKm.filter((km) => km <= 25.05));
      }),
    );
  });

  it("finds the same nearest distance as measuring every incident", () => {
    fc.assert(
      fc.property(scenes, ({ origin, incidents, distancesKm }) => {
        expect(findNearestIncident(incidents, origin).distanceKm).toBe(distancesKm[0]);
      }),
    );
  });
});
