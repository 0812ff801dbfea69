import { sortBySeverityAndTime, sortNearbyIncidents } from "../../../src/lib/incidents/ordering";
import { createIncident } from "../../support/factories";

it("sorts by severity, then newest first, with routine incidents last", () => {
  const incidents = [
    createIncident({ title: "routine", isRoutine: true, updatedAt: 9 }),
    createIncident({ title: "info", severity: "info", updatedAt: 8 }),
    createIncident({ title: "older advice", updatedAt: 2 }),
    createIncident({ title: "newer advice", updatedAt: 3 }),
    createIncident({ title: "emergency", severity: "emergency", updatedAt: 1 }),
  ];

  expect(sortBySeverityAndTime(incidents).map(({ title }) => title)).toEqual([
    "emergency",
    "newer advice",
    "older advice",
    "info",
    "routine",
  ]);
});

it("sorts nearby incidents with serious ones first, the rest by distance and routine ones last", () => {
  const rows = [
    { distanceKm: 1, incident: createIncident({ isRoutine: true }) },
    { distanceKm: 2, incident: createIncident({ severity: "info" }) },
    { distanceKm: 3, incident: createIncident({ severity: "advice" }) },
    { distanceKm: 4, incident: createIncident({ severity: "watch" }) },
    { distanceKm: 5, incident: createIncident({ severity: "emergency" }) },
  ];

  expect(sortNearbyIncidents(rows).map(({ distanceKm }) => distanceKm)).toEqual([5, 4, 2, 3, 1]);
});
