/** Writes a recoverable failure to the device's console. Nothing is transmitted. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}

/** Lets `promise` continue without awaiting it, and logs its rejection. */
export function runDetached(operation: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logFailure(operation, error));
}
