import { createStore, type StoreApi } from "zustand/vanilla";

import type { CheckTimes } from "../models/alert";
import type { Incident } from "../models/incident";
import type { AlertChannel } from "../models/notification";
import type { PermissionStatus } from "../models/permission";

export interface AlertState {
  checkTimes: CheckTimes;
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
    checkTimes: {},
    notifiedIncidents: {},
    notificationPermission: undefined,
    blockedChannels: [],
    isBackgroundAvailable: true,
  }));
}
