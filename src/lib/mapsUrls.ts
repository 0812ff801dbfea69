import type { Coordinate } from "../models/geo";

export interface PlatformInfo {
  os: string;
  /** On iOS, a dotted version such as "18.4.1". */
  version: string | number;
}

function encodeCoordinate({ lat, lon }: Coordinate): string {
  return encodeURIComponent(`${lat.toFixed(5)},${lon.toFixed(5)}`);
}

/** Apple Maps reads its unified URLs from iOS 18.4. */
function supportsUnifiedUrls(iosVersion: string | number): boolean {
  const [major = 0, minor = 0] = String(iosVersion).split(".").map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** Omits the origin, so that the maps app uses the device's position and the URL reveals none. */
export function getDirectionsUrl(destination: Coordinate, platform: PlatformInfo): string {
  const value = encodeCoordinate(destination);
  if (platform.os !== "ios") {
    return `https://www.google.com/maps/dir/?api=1&destination=${value}&travelmode=driving`;
  }
  return supportsUnifiedUrls(platform.version)
    ? `https://maps.apple.com/directions?destination=${value}&mode=driving`
    : `https://maps.apple.com/?daddr=${value}&dirflg=d`;
}

/** Opens the Google Maps app where it is installed, otherwise a browser. */
export function getStreetViewUrl(viewpoint: Coordinate): string {
  return `https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=${encodeCoordinate(viewpoint)}`;
}
