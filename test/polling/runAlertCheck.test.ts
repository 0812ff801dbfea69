import { SIMULATED_USER } from "../../dev/scenarios";
import { getAlertRepository } from "../../src/polling/alertRepository";
import { runAlertCheck } from "../../src/polling/runAlertCheck";
import { createNearbyIncident, listNotifiedIds } from "../support/alerts";
import { createTestServices, recreateServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";

const SETTINGS = { alertsOn: true, alertFeeds: ["nsw-rfs"], savedLocations: [], units: "metric" };
const ADVICE = createNearbyIncident();
const EMERGENCY = createNearbyIncident({ id: "nsw-rfs:2", severity: "emergency" });

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_AT });
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function checkIncidents(services, incidents, settings = {}) {
  const snapshot = { incidents, unresolvedIds: [], status: { lastSuccessAt: Date.now() } };
  return runAlertCheck(services, {
    settings: { ...SETTINGS, ...settings },
    position: SIMULATED_USER,
    snapshots: { "nsw-rfs": snapshot },
  });
}

async function createServicesWithBaseline() {
  const services = createTestServices();
  await checkIncidents(services, []);
  return services;
}

it("notifies once when two checks overlap", async () => {
  const services = await createServicesWithBaseline();

  await Promise.all([
    checkIncidents(services, [ADVICE]),
    checkIncidents({ ...services }, [ADVICE]),
  ]);

  expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
});

it("does not repeat a notification after a relaunch", async () => {
  const services = await createServicesWithBaseline();
  await checkIncidents(services, [EMERGENCY]);

  await checkIncidents(recreateServices(services), [EMERGENCY]);

  expect(listNotifiedIds(services)).toEqual(["nsw-rfs:2"]);
});

it("sends nothing while alerts are off", async () => {
  const services = await createServicesWithBaseline();

  await checkIncidents(services, [EMERGENCY], { alertsOn: false });

  expect(listNotifiedIds(services)).toEqual([]);
});

it("takes a new baseline when alerts are enabled again", async () => {
  const services = await createServicesWithBaseline();
  await checkIncidents(services, [], { alertsOn: false });

  await checkIncidents(services, [EMERGENCY]);

  expect(listNotifiedIds(services)).toEqual([]);
});

it.each([
  ["a failed notify", { isFailing: true }, { isFailing: false }],
  ["a refused permission", { permission: "denied" }, { permission: "granted" }],
  ["a blocked channel", { blockedChannels: ["ordinary"] }, { blockedChannels: [] }],
])("delivers an alert once after %s", async (_name, fault, repair) => {
  const services = await createServicesWithBaseline();
  Object.assign(services.notifier, fault);
  await checkIncidents(services, [ADVICE]);
  const countDuringFault = services.notifier.notifications.length;

  Object.assign(services.notifier, repair);
  await checkIncidents(recreateServices(services), [ADVICE]);

  expect([countDuringFault, listNotifiedIds(services)]).toEqual([0, ["nsw-rfs:1"]]);
});

it("sends a serious alert while the ordinary channel is blocked", async () => {
  const services = await createServicesWithBaseline();
  services.notifier.blockedChannels = ["ordinary"];

  await checkIncidents(services, [ADVICE, EMERGENCY]);

  expect(listNotifiedIds(services)).toEqual(["nsw-rfs:2"]);
});

it("delivers an alert after the process ended while notifying", async () => {
  const services = await createServicesWithBaseline();
  jest.spyOn(services.notifier, "notify").mockReturnValueOnce(new Promise(() => undefined));
  void checkIncidents(services, [ADVICE]);
  await jest.advanceTimersByTimeAsync(0);

  await checkIncidents(recreateServices(services), [ADVICE]);

  expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
});

it("notifies exactly once per process on a full disk", async () => {
  const services = await createServicesWithBaseline();
  services.storage.isFull = true;
  services.fileStorage.isFull = true;

  await checkIncidents(services, [EMERGENCY]);
  await checkIncidents(services, [EMERGENCY]);

  expect(listNotifiedIds(services)).toEqual(["nsw-rfs:2"]);
});

it("saves the log once the disk has space again", async () => {
  const services = await createServicesWithBaseline();
  services.storage.isFull = true;
  await checkIncidents(services, [EMERGENCY]);
  services.storage.isFull = false;
  await checkIncidents(services, [EMERGENCY]);

  await checkIncidents(recreateServices(services), [EMERGENCY]);

  expect(listNotifiedIds(services)).toEqual(["nsw-rfs:2"]);
});

it("reports serious incidents instead of taking a baseline when the history is corrupt", async () => {
  const services = await createServicesWithBaseline();
  services.storage.items.set("alert-history", '{"version":1,"da');

  await checkIncidents(recreateServices(services), [ADVICE, EMERGENCY]);

  expect(listNotifiedIds(services)).toEqual(["nsw-rfs:2"]);
});

it("writes only the check time for an unchanged feed", async () => {
  const services = await createServicesWithBaseline();
  await checkIncidents(services, [EMERGENCY]);
  const setItem = jest.spyOn(services.storage, "setItem");
  jest.advanceTimersByTime(5 * 60_000);

  await checkIncidents(services, [EMERGENCY]);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(["alert-check-times"]);
});

it("keeps the latest listed detail of a notified incident after it ends", async () => {
  const services = await createServicesWithBaseline();
  await checkIncidents(services, [ADVICE]);
  await checkIncidents(services, [{ ...ADVICE, status: "Under control" }]);
  await checkIncidents(services, []);

  const incidents = await getAlertRepository(recreateServices(services)).notifiedIncidents.read();

  expect(incidents).toMatchObject([{ id: "nsw-rfs:1", status: "Under control" }]);
});
