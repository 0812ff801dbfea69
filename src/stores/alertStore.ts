import { createStore, type StoreApi } from "zustand/vanilla";

import type { Incident } from "../models/incident";
import type { AlertChannel } from "../models/notification";
import type { PermissionStatus } from "../models/permission";
import type { Timestamp } from "../models/time";

export interface AlertState {
  /** The time of the newest data that a completed check examined. */
  lastCheckAt: Timestamp | undefined;
  lastBackgroundCheckAt: Timestamp | undefined;
  /** The last known detail of recently notified incidents, by id. It outlives their listing. */
  notifiedIncidents: Record<string, Incident>;
  /** Undefined until the system has been queried. */
  notificationPermission: PermissionStatus | undefined;
  blockedChannels: readonly AlertChannel[];
  /** False when the system forbids background work or refused to register the task. */
  isBackgroundAvailable: boolean;
}

export function createAlertStore(): StoreApi<AlertState> {
  return createStore<AlertState>(() => ({
    lastCheckAt: undefined,
    lastBackgroundCheckAt: undefined,
    notifiedIncidents: {},
    notificationPermission: undefined,
    blockedChannels: [],
    isBackgroundAvailable: true,
  }));
}
