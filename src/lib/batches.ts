import { yieldToEventLoop } from "./time";

// Half of a frame at 60 Hz.
const BATCH_DURATION_MS = 8;

/** Maps `items` in order, yielding to the event loop whenever a batch has run for 8 ms. */
export async function mapInBatches<TItem, TResult>(
  items: readonly TItem[],
  mapItem: (item: TItem) => TResult,
): Promise<TResult[]> {
  const results: TResult[] = [];
  let batchStartedAt = Date.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (Date.now() - batchStartedAt >= BATCH_DURATION_MS) {
      await yieldToEventLoop();
      batchStartedAt = Date.now();
    }
  }
  return results;
}
