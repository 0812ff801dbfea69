import { hasIntervalElapsed, yieldToEventLoop } from "../../lib/time";

/** Half a frame. Records differ a thousandfold in size, so a batch is limited by time. */
const BATCH_DURATION_MS = 8;

export async function forEachInBatches<T>(
  items: readonly T[],
  handleItem: (item: T) => void,
): Promise<void> {
  let batchStartedAt = Date.now();
  for (const item of items) {
    if (hasIntervalElapsed(batchStartedAt, BATCH_DURATION_MS, Date.now())) {
      await yieldToEventLoop();
      batchStartedAt = Date.now();
    }
    handleItem(item);
  }
}
