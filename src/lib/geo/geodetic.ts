import type { GeodeticLocation } from "satellite.js";

import type { ElevatedCoordinate } from "../../models/geo";
import { RADIANS_PER_DEGREE } from "./sphere";

/** Converts to the radians and kilometres of satellite.js. */
export function toGeodeticLocation({
  lat,
  lon,
  altitudeM = 0,
}: ElevatedCoordinate): GeodeticLocation {
  return {
    latitude: lat * RADIANS_PER_DEGREE,
    longitude: lon * RADIANS_PER_DEGREE,
    height: altitudeM / 1_000,
  };
}
