import type { Aircraft, TrailPoint } from "../../models/aircraft";
import type { Coordinate } from "../../models/geo";
import type { Timestamp } from "../../models/time";
import { extrapolatePosition } from "../aircraft/motion";
import { getAircraftName } from "../aircraft/names";
import { splitAtAntimeridian } from "../geo/antimeridian";
import { containsCoordinate } from "../geo/bounds";
import { getAircraftColor, getAltitudeColor } from "./aircraftColor";
import { cullMarkers, thinMarkers, type DrawRegion } from "./drawRegion";
import {
  createFeature,
  createPoint,
  createShape,
  type FeatureProperties,
  type PointFeature,
  type Shape,
} from "./features";

/** The most aircraft for which a per-second update is cheap on a phone. */
const MAX_MOVING_COUNT = 400;
/** Below this zoom an airliner moves less than a quarter of a point each second. */
const MIN_MOVING_ZOOM = 6;
const MIN_LABEL_ZOOM = 8;
/** Aircraft that are closer than this, in points, would cover each other. */
const THINNING_CELL_SIZE = 18;

export interface AircraftPlan {
  aircraft: readonly Aircraft[];
  region: DrawRegion;
  selectedHex: string | undefined;
  /** True when the markers advance each second. */
  isMoving: boolean;
}

/** Chooses the aircraft to draw. The selected aircraft and every emergency are always drawn. */
export function planAircraft(
  allAircraft: readonly Aircraft[],
  region: DrawRegion,
  selectedHex: string | undefined,
): AircraftPlan {
  const isPinned = ({ hex, isEmergency }: Aircraft): boolean => isEmergency || hex === selectedHex;
  const nearbyAircraft = cullMarkers(allAircraft, region, isPinned);
  const isCrowded = nearbyAircraft.length > MAX_MOVING_COUNT;
  return {
    aircraft: isCrowded
      ? thinMarkers(nearbyAircraft, region.zoom, THINNING_CELL_SIZE, isPinned)
      : nearbyAircraft,
    region,
    selectedHex,
    isMoving: !isCrowded && region.zoom >= MIN_MOVING_ZOOM,
  };
}

/** Returns where `aircraft` is drawn. Without `displayAt`, that is its reported position. */
export function getDrawnPosition(aircraft: Aircraft, displayAt: Timestamp | undefined): Coordinate {
  return displayAt === undefined ? aircraft : extrapolatePosition(aircraft, displayAt);
}

function createLabel(aircraft: Aircraft, position: Coordinate, isSelected: boolean): PointFeature {
  const name = getAircraftName(aircraft);
  if (aircraft.isEmergency) {
    const code = aircraft.squawk ? `Squawk ${aircraft.squawk}` : "Emergency";
    return createPoint(position, { label: `${name}\n${code}`, isEmergency: true });
  }
  return createPoint(position, isSelected ? { label: name, isSelected } : { label: name });
}

export function buildAircraftShapes(
  { aircraft: drawnAircraft, region, selectedHex }: AircraftPlan,
  displayAt: Timestamp | undefined,
  isFaded: boolean,
): { aircraft: Shape; aircraftLabels: Shape } {
  const hasLabels = region.zoom >= MIN_LABEL_ZOOM && drawnAircraft.length <= MAX_MOVING_COUNT;
  const labels: PointFeature[] = [];
  const markers = drawnAircraft.map((aircraft) => {
    const position = getDrawnPosition(aircraft, displayAt);
    const isSelected = aircraft.hex === selectedHex;
    // A flag is present only when it is true, which keeps the JSON short.
    const properties: FeatureProperties = {
      hex: aircraft.hex,
      icon: aircraft.silhouette,
      color: getAircraftColor(aircraft),
      headingDeg: Math.round(aircraft.headingDeg ?? 0),
    };
    if (aircraft.altitudeFt === "ground") properties.isOnGround = true;
    if (aircraft.isEmergency) properties.isEmergency = true;
    if (isSelected) properties.isSelected = true;
    if (isFaded) properties.isFaded = true;

    const isLabelled =
      hasLabels && aircraft.altitudeFt !== "ground" && containsCoordinate(region.bounds, position);
    if (isLabelled || isSelected || aircraft.isEmergency) {
      labels.push(createLabel(aircraft, position, isSelected));
    }
    return createPoint(position, properties);
  });
  return { aircraft: createShape(markers), aircraftLabels: createShape(labels) };
}

/** Returns one line for each run of one altitude colour. The last line ends at `markerPosition`. */
export function buildTrailShape(trail: readonly TrailPoint[], markerPosition: Coordinate): Shape {
  const runs: { color: string; path: Coordinate[] }[] = [];
  trail.forEach((point, index) => {
    const color = getAltitudeColor(point.altitudeFt);
    const nextPoint = trail[index + 1] ?? markerPosition;
    const lastRun = runs[runs.length - 1];
    if (lastRun?.color === color) lastRun.path.push(nextPoint);
    else runs.push({ color, path: [point, nextPoint] });
  });
  return createShape(
    runs.map(({ color, path }) =>
      createFeature({ type: "MultiLineString", coordinates: splitAtAntimeridian(path) }, { color }),
    ),
  );
}
