import { setImmediate as flushMicrotasks } from "node:timers/promises";

import { SECOND_MS } from "../../../src/models/time";

let elapsedMs = 0;

/** Returns the true time since the run started, which a change of the device's clock leaves alone. */
export function getElapsedMs() {
  return elapsedMs;
}

/** Steps by seconds, since `advanceTimersByTimeAsync` spends a real millisecond on each timer. */
export async function advanceOneMinute() {
  for (let second = 0; second < 60; second += 1) {
    elapsedMs += SECOND_MS;
    jest.advanceTimersByTime(SECOND_MS);
    await flushMicrotasks();
  }
}

/** Removes every timer and keeps the time, which `clearAllTimers` alone would reset. */
export function removeAllTimers() {
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}
