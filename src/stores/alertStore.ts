import { createStore, type StoreApi } from "zustand/vanilla";

import type { Timestamp } from "../models/time";

export interface AlertState {
  lastCheckAt: Timestamp | undefined;
}

export function createAlertStore(): StoreApi<AlertState> {
  return createStore<AlertState>(() => ({ lastCheckAt: undefined }));
}
