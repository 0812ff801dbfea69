import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { logFailure } from "../../lib/logging";
import { runBackgroundAlertCheck } from "../../polling/runBackgroundAlertCheck";
import type { HeadlessServices } from "../AppServices";
import type { BackgroundScheduler } from "../BackgroundScheduler";

// The system keeps the registration across updates, so this name must not change.
const TASK_NAME = "skyvane-alert-check";
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope of the entry: a task that fires while undefined is unregistered. */
export function defineAlertTask(createServices: () => HeadlessServices): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runBackgroundAlertCheck(createServices());
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      logFailure("Background alert check", error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export function createBackgroundScheduler(): BackgroundScheduler {
  return {
    isAvailable: async () =>
      (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available,
    register: () =>
      BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
  };
}
