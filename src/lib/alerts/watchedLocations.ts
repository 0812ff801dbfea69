import { USER_LOCATION_ID, type WatchedLocation } from "../../models/alert";
import type { Coordinate } from "../../models/geo";
import type { SavedLocation } from "../../models/settings";

/** Returns the user's position, when known, followed by the saved locations. */
export function listWatchedLocations(
  position: Coordinate | undefined,
  savedLocations: readonly SavedLocation[],
): WatchedLocation[] {
  if (!position) return [...savedLocations];
  return [{ id: USER_LOCATION_ID, lat: position.lat, lon: position.lon }, ...savedLocations];
}
