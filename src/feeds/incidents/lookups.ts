import { hasIntervalElapsed } from "../../lib/time";

const CONCURRENT_REQUEST_COUNT = 4;
/** A poll waits for its lookups, so a slow server must not hold a warning back for long. */
const START_DEADLINE_MS = 10_000;

export const LOOKUP_TIMEOUT_MS = 15_000;

/** Calls `lookUp` for each of `keys`, in order, until the deadline. Resolves with the errors. */
export async function runLookups(
  keys: readonly string[],
  lookUp: (key: string) => Promise<void>,
): Promise<unknown[]> {
  const startedAt = Date.now();
  const pendingKeys = [...keys];
  const errors: unknown[] = [];

  async function runWorker(): Promise<void> {
    while (!hasIntervalElapsed(startedAt, START_DEADLINE_MS, Date.now())) {
      const key = pendingKeys.shift();
      if (key === undefined) return;
      await lookUp(key).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, runWorker));
  return errors;
}
