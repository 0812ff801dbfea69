import { eciToEcf, ecfToLookAngles, gstime, sgp4, type SatRec } from "satellite.js";

import type { ElevatedCoordinate, LookAngles } from "../../models/geo";
import type { Spacecraft, SpacecraftPosition } from "../../models/spacecraft";
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Timestamp } from "../../models/time";
import { toGeodeticLocation } from "../geo/geodetic";
import { RADIANS_PER_DEGREE } from "../geo/sphere";
import { getJulianDate } from "./julianDate";
import { convertToCoordinate, getLength, type Vector } from "./vectors";
import { EQUATORIAL_RADIUS_KM, getSubPoint } from "./wgs84";

// An object below this radius (80 km above the equator) has re-entered.
const MIN_RADIUS_KM = EQUATORIAL_RADIUS_KM + 80;
// Drag only lowers an orbit; the margin allows for periodic perturbations and orbit raising.
const MAX_APOGEE_RATIO = 1.1;

export type Observer = ElevatedCoordinate;

export interface OrbitState {
  /** Earth-fixed. */
  positionKm: Vector;
  /** Inertial. */
  velocityKmPerSecond: Vector;
}

export interface SkyPosition extends LookAngles {
  rangeKm: number;
}

export function getApogeeRadiusKm(satrec: SatRec): number {
  return (satrec.alta + 1) * EQUATORIAL_RADIUS_KM;
}

/**
 * SGP4 multiplies the orbit's size by the square of this drag polynomial. After the polynomial
 * crosses zero, the decayed orbit grows again and passes through plausible altitudes.
 */
function hasDecayed({ cc1, d2, d3, d4 }: SatRec, elapsedMin: number): boolean {
  return elapsedMin * (cc1 + elapsedMin * (d2 + elapsedMin * (d3 + elapsedMin * d4))) >= 1;
}

/** Runs SGP4. Returns undefined for a decayed object or an implausible result. */
export function propagateOrbit(
  { satrec, epochAt }: Spacecraft,
  nowMs: Timestamp,
): OrbitState | undefined {
  const elapsedMin = (nowMs - epochAt) / MINUTE_MS;
  const result = sgp4(satrec, elapsedMin);
  if (!result || hasDecayed(satrec, elapsedMin)) return undefined;
  const radiusKm = getLength(result.position);
  const isPlausible =
    radiusKm >= MIN_RADIUS_KM && radiusKm <= getApogeeRadiusKm(satrec) * MAX_APOGEE_RATIO;
  if (!isPlausible) return undefined;
  return {
    positionKm: eciToEcf(result.position, gstime(getJulianDate(nowMs))),
    velocityKmPerSecond: result.velocity,
  };
}

export function convertToPosition(spacecraft: Spacecraft, state: OrbitState): SpacecraftPosition {
  const subPoint = getSubPoint(state.positionKm);
  const { lat, lon } = convertToCoordinate(subPoint);
  return {
    noradId: spacecraft.noradId,
    name: spacecraft.name,
    group: spacecraft.group,
    lat,
    lon,
    altitudeKm: subPoint.altitudeKm,
    speedKmh: getLength(state.velocityKmPerSecond) * (HOUR_MS / SECOND_MS),
  };
}

export function getPosition(
  spacecraft: Spacecraft,
  nowMs: Timestamp,
): SpacecraftPosition | undefined {
  const state = propagateOrbit(spacecraft, nowMs);
  return state && convertToPosition(spacecraft, state);
}

/** Returns the positions of the spacecraft that are still in orbit. */
export function listPositions(
  spacecraftList: readonly Spacecraft[],
  nowMs: Timestamp,
): SpacecraftPosition[] {
  return spacecraftList
    .map((spacecraft) => getPosition(spacecraft, nowMs))
    .filter((position) => position !== undefined);
}

/** Returns the geometric direction of `state` from `observer`, without refraction. */
export function getSkyPosition(state: OrbitState, observer: Observer): SkyPosition {
  const { azimuth, elevation, rangeSat } = ecfToLookAngles(
    toGeodeticLocation(observer),
    state.positionKm,
  );
  return {
    azimuthDeg: azimuth / RADIANS_PER_DEGREE,
    elevationDeg: elevation / RADIANS_PER_DEGREE,
    rangeKm: rangeSat,
  };
}

export function locateInSky(
  spacecraft: Spacecraft,
  observer: Observer,
  nowMs: Timestamp,
): SkyPosition | undefined {
  const state = propagateOrbit(spacecraft, nowMs);
  return state && getSkyPosition(state, observer);
}
