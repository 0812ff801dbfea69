import * as Location from "expo-location";

import { logFailure } from "../../lib/logging";
import type { UserPosition } from "../../models/geo";
import type { PermissionStatus } from "../../models/permission";
import type { LocationService } from "../LocationService";
import type { Unsubscribe } from "../Unsubscribe";

const WATCH_OPTIONS: Location.LocationOptions = {
  // Below High, Android locates by Wi-Fi and mobile towers, and finds nothing out of their range.
  accuracy: Location.Accuracy.High,
  distanceInterval: 50,
  // Android's dialog sends the app to the background, so each return would open it again.
  mayShowUserSettingsDialog: false,
};

// Reported as `trueHeading` until the system knows the magnetic declination.
const UNKNOWN_HEADING = -1;

function convertPermission({
  granted,
  canAskAgain,
}: Location.PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function convertPosition({ coords, timestamp }: Location.LocationObject): UserPosition {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altitudeM: coords.altitude ?? undefined,
    measuredAt: timestamp,
  };
}

function convertHeading({ trueHeading, magHeading }: Location.LocationHeadingObject): number {
  // Android adds a westerly declination without wrapping, so a valid heading can be negative.
  return trueHeading === UNKNOWN_HEADING ? magHeading : (trueHeading + 360) % 360;
}

/** Returns a function that removes the subscription, even before it has been created. */
function createUnsubscribe(
  pendingSubscription: Promise<Location.LocationSubscription>,
): Unsubscribe {
  const settledSubscription = pendingSubscription.catch((error: unknown) =>
    logFailure("Starting a location subscription", error),
  );
  return () => void settledSubscription.then((subscription) => subscription?.remove());
}

export const deviceLocationService: LocationService = {
  async getPermissions() {
    return {
      foreground: convertPermission(await Location.getForegroundPermissionsAsync()),
      background: convertPermission(await Location.getBackgroundPermissionsAsync()),
    };
  },

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async getLastKnownPosition() {
    try {
      const location = await Location.getLastKnownPositionAsync();
      return location ? convertPosition(location) : undefined;
    } catch (error) {
      // The call rejects while location services are off for the whole device.
      logFailure("Reading the last known position", error);
      return undefined;
    }
  },

  watchPosition: (onPosition) =>
    createUnsubscribe(
      Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
        onPosition(convertPosition(location)),
      ),
    ),

  watchHeading: (onHeading) =>
    createUnsubscribe(Location.watchHeadingAsync((heading) => onHeading(convertHeading(heading)))),
};
