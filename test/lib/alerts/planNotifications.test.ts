import { INCIDENT_FEEDS } from "../../../src/feeds/incidents/registry";
import { planNotifications } from "../../../src/lib/alerts/planNotifications";
import { HOME } from "../../support/alerts";
import { createIncident } from "../../support/factories";

const USER_MATCH = { location: { id: "user" }, distanceKm: 12, bearingDeg: 315, isInside: false };
const HOME_MATCH = { location: HOME, distanceKm: 0, bearingDeg: 0, isInside: true };

function createAlert(incidentFields = {}, overrides = {}) {
  return {
    incident: createIncident(incidentFields),
    matches: [USER_MATCH],
    isUpgrade: false,
    ...overrides,
  };
}

function createAlerts(count, incidentFields = {}, overrides = {}) {
  return Array.from({ length: count }, (_value, index) =>
    createAlert({ id: `nsw-rfs:${index}`, title: `Fire ${index}`, ...incidentFields }, overrides),
  );
}

function planAlerts(alerts, { units = "metric", routineCount = 0 } = {}) {
  return planNotifications(
    { alerts, routineCount },
    { units, feeds: INCIDENT_FEEDS, individualCount: 3 },
  );
}

it("states the title, level, distance and agency", () => {
  expect(planAlerts([createAlert()])).toMatchObject([
    { title: "Grass fire", body: "Advice · 12 km north-west of you · NSW RFS" },
  ]);
});

it("uses miles with imperial units", () => {
  const [{ body }] = planAlerts([createAlert()], { units: "imperial" });

  expect(body).toBe("Advice · 7.5 mi north-west of you · NSW RFS");
});

it("names each location that the alert concerns", () => {
  const [{ body }] = planAlerts([createAlert({}, { matches: [HOME_MATCH, USER_MATCH] })]);

  expect(body).toBe("Advice · Home is inside this area, 12 km north-west of you · NSW RFS");
});

it("marks an upgrade", () => {
  const [{ body }] = planAlerts([
    createAlert({ levelLabel: "Watch and Act" }, { isUpgrade: true }),
  ]);

  expect(body).toBe("Upgraded: Watch and Act · 12 km north-west of you · NSW RFS");
});

it.each([
  [{ severity: "watch" }, "serious"],
  [{ severity: "advice" }, "ordinary"],
  [{ severity: "info", isRoutine: true }, "silent"],
])("sends %j on the %s channel", (incidentFields, channel) => {
  expect(planAlerts([createAlert(incidentFields)])).toMatchObject([{ channel }]);
});

it("sends three alerts individually and names the remainder in one summary", () => {
  expect(planAlerts(createAlerts(5))).toMatchObject([
    { title: "Fire 0", isSummary: false },
    { title: "Fire 1", isSummary: false },
    { title: "Fire 2", isSummary: false },
    {
      title: "2 more incidents nearby",
      body: "Advice: Fire 3 · 12 km north-west of you\nAdvice: Fire 4 · 12 km north-west of you",
      target: { kind: "incident-list" },
    },
  ]);
});

it("sends a summary of serious incidents on the serious channel", () => {
  expect(planAlerts(createAlerts(4, { severity: "emergency" }))[3].channel).toBe("serious");
});

it("opens the worst incident from a summary that concerns a saved location", () => {
  const summary = planAlerts(createAlerts(5, {}, { matches: [HOME_MATCH] }))[3];

  expect(summary.target).toEqual({ kind: "incident", incidentId: "nsw-rfs:3" });
});

it("counts the incidents that a long summary cannot name", () => {
  expect(planAlerts(createAlerts(20))[3].body).toMatch(/\nand 11 more$/);
});

it("counts every routine incident in range, since the summary replaces the previous one", () => {
  expect(planAlerts(createAlerts(2, { isRoutine: true }), { routineCount: 9 })).toMatchObject([
    { id: "routine-summary", title: "9 minor incidents nearby" },
  ]);
});
