import { createStore, type StoreApi } from "zustand/vanilla";

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({ isOnline: true, isForeground: false }));
}
