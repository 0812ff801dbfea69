import { createStore, type StoreApi } from "zustand/vanilla";

import type { UserPosition } from "../models/geo";
import type { PermissionStatus } from "../models/permission";

export interface LocationState {
  permission: PermissionStatus;
  backgroundPermission: PermissionStatus;
  /** Undefined without permission and before the first fix. */
  position: UserPosition | undefined;
}

export function createLocationStore(): StoreApi<LocationState> {
  return createStore<LocationState>(() => ({
    permission: "undetermined",
    backgroundPermission: "undetermined",
    position: undefined,
  }));
}
