import type { UserPosition } from "../models/geo";
import type { PermissionStatus } from "../models/permission";
import type { Unsubscribe } from "./Unsubscribe";

export interface LocationPermissions {
  foreground: PermissionStatus;
  background: PermissionStatus;
}

export interface LocationService {
  getPermissions(): Promise<LocationPermissions>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Resolves with the system's cached position, without starting a measurement. */
  getLastKnownPosition(): Promise<UserPosition | undefined>;
  watchPosition(onPosition: (position: UserPosition) => void): Unsubscribe;
  /** Reports degrees clockwise from north. Never reports on a device without a compass. */
  watchHeading(onHeading: (headingDeg: number) => void): Unsubscribe;
}
