import { createStore, type StoreApi } from "zustand/vanilla";

import type { Timestamp } from "../models/time";

export interface ClockState {
  /** Advances once per second while the app is in the foreground. */
  nowMs: Timestamp;
}

export function createClockStore(): StoreApi<ClockState> {
  return createStore<ClockState>(() => ({ nowMs: Date.now() }));
}
