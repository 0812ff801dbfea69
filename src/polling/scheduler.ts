import { logFailure } from "../lib/logging";
import { SECOND_MS, type Timestamp } from "../models/time";

export interface PollingTask {
  name: string;
  /** Called every tick, so it must be cheap. */
  isDue(nowMs: Timestamp): boolean;
  run(nowMs: Timestamp): Promise<void> | void;
}

export interface Scheduler {
  start(): void;
  stop(): void;
  /** Starts every due task now, instead of at the next tick. Does nothing while stopped. */
  runDueTasks(): void;
}

/**
 * Returns the app's only repeating timer. Each second it calls `onTick` and starts the due tasks.
 * A task never overlaps itself, so a slow response cannot overwrite a newer one.
 */
export function createScheduler(
  tasks: readonly PollingTask[],
  onTick: (nowMs: Timestamp) => void,
): Scheduler {
  const runningTasks = new Set<PollingTask>();
  let timer: ReturnType<typeof setInterval> | undefined;

  async function runTask(task: PollingTask, nowMs: Timestamp): Promise<void> {
    runningTasks.add(task);
    try {
      await task.run(nowMs);
    } catch (error) {
      logFailure(`Polling task "${task.name}"`, error);
    } finally {
      runningTasks.delete(task);
    }
  }

  function runDueTasks(): void {
    if (timer === undefined) return;
    const nowMs = Date.now();
    for (const task of tasks) {
      if (!runningTasks.has(task) && task.isDue(nowMs)) void runTask(task, nowMs);
    }
  }

  function handleTick(): void {
    onTick(Date.now());
    runDueTasks();
  }

  return {
    start() {
      if (timer !== undefined) return;
      timer = setInterval(handleTick, SECOND_MS);
      handleTick();
    },
    stop() {
      clearInterval(timer);
      timer = undefined;
    },
    runDueTasks,
  };
}
