import { z } from "zod";

import { logFailure } from "../lib/logging";
import { createSerialQueue } from "../lib/serialQueue";
import type { KeyValueStorage } from "./KeyValueStorage";

interface StoredValueOptions<T> {
  storage: KeyValueStorage;
  key: string;
  /** The format version. Raising it requires a migration from every released version. */
  version: number;
  schema: z.ZodType<T>;
}

/** One versioned, validated value. Operations run in call order and never reject. */
export interface StoredValue<T> {
  /** Resolves with undefined when the value is absent, invalid or unreadable. */
  read(): Promise<T | undefined>;
  /** Returns true when the last `read` found the value invalid or unreadable, rather than absent. */
  hasReadFailed(): boolean;
  /**
   * Resolves with false when `value` was not saved: the disk refused it, or no `read` has
   * reached the storage yet, so that saving would replace data which the caller has not seen.
   */
  write(value: T): Promise<boolean>;
}

export function createStoredValue<T>(options: StoredValueOptions<T>): StoredValue<T> {
  const { storage, key, version, schema } = options;
  const envelopeSchema = z.object({ version: z.literal(version), data: schema });
  const enqueue = createSerialQueue();
  let hasBeenRead = false;
  let hasLastReadFailed = false;

  async function readValue(): Promise<T | undefined> {
    try {
      const text = await storage.getItem(key);
      hasBeenRead = true;
      hasLastReadFailed = false;
      return text === null ? undefined : envelopeSchema.parse(JSON.parse(text)).data;
    } catch (error) {
      hasLastReadFailed = true;
      logFailure(`Reading storage key "${key}"`, error);
      return undefined;
    }
  }

  async function writeValue(value: T): Promise<boolean> {
    if (!hasBeenRead) return false;
    try {
      await storage.setItem(key, JSON.stringify({ version, data: value }));
      return true;
    } catch (error) {
      logFailure(`Writing storage key "${key}"`, error);
      return false;
    }
  }

  return {
    read: () => enqueue(readValue),
    hasReadFailed: () => hasLastReadFailed,
    write: (value) => enqueue(() => writeValue(value)),
  };
}
