/** Runs `operation` after every earlier operation of the queue has settled. */
export type SerialQueue = <T>(operation: () => Promise<T>) => Promise<T>;

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = tail.then(operation);
    // The caller receives the rejection through `result`; the queue only needs the ordering.
    tail = result.catch(() => undefined);
    return result;
  };
}
