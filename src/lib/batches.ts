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

/** Returns consecutive slices of an array or a string. The last one can be shorter. */
export function splitIntoChunks<T extends { length: number; slice(start: number, end: number): T }>(
  items: T,
  chunkLength: number,
): T[] {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
