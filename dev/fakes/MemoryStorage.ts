import type { KeyValueStorage } from "../../src/services/KeyValueStorage";

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While true, `setItem` rejects as on a full disk. */
  isFull = false;

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    if (this.isFull) return Promise.reject(new Error(`No space left to write key "${key}"`));
    this.items.set(key, value);
    return Promise.resolve();
  }
}
