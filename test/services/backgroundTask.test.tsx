import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { createUsgsBody } from "../../dev/fakes/incidents/usgs";
import { USGS_URL } from "../../src/feeds/incidents/usgsSource";
import {
  createBackgroundScheduler,
  defineAlertTask,
} from "../../src/services/device/backgroundTask";
import { getPointNorth, listNotifiedIds } from "../support/alerts";
import { createTestServices, recreateServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers({ now: TEST_START_AT }));
afterEach(() => jest.useRealTimers());

/** Runs the defined task as the system does, 15 minutes from now. */
async function runTask() {
  jest.advanceTimersByTime(15 * 60_000);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  const result = executeTask();
  await jest.advanceTimersByTimeAsync(1_000);
  return result;
}

async function runTaskWithNewQuake(distanceKm) {
  const services = createTestServices({ settings: { alertsOn: true } });
  defineAlertTask(() => recreateServices(services));
  await runTask();
  services.httpClient.setResponse(
    USGS_URL,
    createUsgsBody([{ id: "us1", ...getPointNorth(distanceKm) }]),
  );
  await runTask();
  await runTask();
  return services;
}

it("check 6: the task sends one notification for a quake 12 km away, with no UI", async () => {
  expect(listNotifiedIds(await runTaskWithNewQuake(12))).toEqual(["usgs:us1"]);
});

it("check 7: the task sends no notification for a quake 40 km away", async () => {
  const { httpClient, notifier } = await runTaskWithNewQuake(40);

  expect(httpClient.listRequestedUrls(USGS_URL)).toHaveLength(3);
  expect(notifier).toMatchObject({ notifications: [], summaries: [] });
});

it("reports a failure to the system instead of rejecting", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);
  defineAlertTask(() => {
    throw new Error("No services");
  });

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  warn.mockRestore();
});

it("registers the defined task with an interval of 15 minutes", async () => {
  defineAlertTask(createTestServices);

  await createBackgroundScheduler().register();

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it("reports restricted background work as unavailable", async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Restricted);

  expect(await createBackgroundScheduler().isAvailable()).toBe(false);
});
