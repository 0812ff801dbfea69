import { GLOBE_ZOOM_THRESHOLD, type CameraTarget } from "../../models/camera";
import type { Incident } from "../../models/incident";
import { getBoundsCenter, getLongitudeSpanDeg } from "../geo/bounds";
import { RADIANS_PER_DEGREE } from "../geo/sphere";
import { getWorldSize } from "../mapLayers/projection";

// The side, in points, of the square that a phone shows between the live strip and a sheet.
const FRAME_SIZE = 200;
const MIN_ZOOM = GLOBE_ZOOM_THRESHOLD + 0.5;
const MAX_ZOOM = 12;
// These are felt across a region, and are often at sea, where a close view shows only water.
const REGIONAL_CATEGORIES = ["earthquake", "cyclone", "volcano"];
const REGIONAL_ZOOM = 7;
// Relief is too flat to read from further out.
const MIN_TERRAIN_ZOOM = 11;
const TERRAIN_PITCH_DEG = 65;

/** Returns a camera that shows the whole area of `incident`, or its surroundings. */
export function getIncidentCamera(incident: Incident): CameraTarget & { zoom: number } {
  const { bounds, lat, lon } = incident;
  if (!bounds) {
    const zoom = REGIONAL_CATEGORIES.includes(incident.category) ? REGIONAL_ZOOM : MAX_ZOOM;
    return { center: { lat, lon }, zoom };
  }
  const [, south, , north] = bounds;
  const widthDeg = getLongitudeSpanDeg(bounds);
  const center = getBoundsCenter(bounds);
  const mercatorHeightDeg = (north - south) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const worldFraction = Math.max(widthDeg, mercatorHeightDeg) / 360;
  const zoom = Math.log2(FRAME_SIZE / (getWorldSize(0) * worldFraction));
  return { center, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)) };
}

/** Returns a closer, tilted camera on the marker of `incident`. */
export function getTerrainCamera(incident: Incident): CameraTarget {
  const zoom = Math.max(MIN_TERRAIN_ZOOM, getIncidentCamera(incident).zoom + 1);
  return { center: { lat: incident.lat, lon: incident.lon }, zoom, pitchDeg: TERRAIN_PITCH_DEG };
}
