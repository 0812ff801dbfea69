import { runDetached } from "../lib/logging";
import type { Poller, PollerContext } from "./Poller";
import { createSpacecraftAnimation } from "./spacecraftAnimation";
import { createSpacecraftLoader } from "./spacecraftLoader";
import { createPassReminders, type PassReminders } from "./spacecraftReminders";

export interface SpacecraftPoller extends Poller, Omit<PassReminders, "refreshReminders"> {
  /** Repeats the downloads that could not connect. CelesTrak's limits still apply to the rest. */
  retry(): void;
}

export function createSpacecraftPoller(context: PollerContext): SpacecraftPoller {
  const loader = createSpacecraftLoader(context);
  const { keyframeTask, updateTask } = createSpacecraftAnimation(context.stores);
  const { refreshReminders, scheduleReminder, cancelReminder } = createPassReminders(context);
  return {
    restore() {
      runDetached("Listing pass reminders", refreshReminders());
      return loader.restoreAttempts();
    },
    tasks: [loader.task, keyframeTask, updateTask],
    retry: loader.retry,
    scheduleReminder,
    cancelReminder,
  };
}
