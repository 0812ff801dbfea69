import { getBearingDeg, getDestination, getDistanceKm } from "../../../src/lib/geo/sphere";
import { KM_PER_NAUTICAL_MILE } from "../../../src/lib/units";
import type { Coordinate } from "../../../src/models/geo";
import { HOUR_MS, MINUTE_MS } from "../../../src/models/time";
import type { AircraftRecord } from "./aircraftBody";

export type Waypoint = readonly [lat: number, lon: number, altitudeFt: number, speedKt: number];

/** Returns the aircraft's record `elapsedMs` into the simulation, or undefined between flights. */
export type Flight = (elapsedMs: number) => AircraftRecord | undefined;

// Longer than the app's trail gap, so that a repeated route starts a new trail.
const TURNAROUND_MS = 4 * MINUTE_MS;
const GOLDEN_RATIO = 0.618034;

interface Leg {
  from: Waypoint;
  to: Waypoint;
  distanceKm: number;
  durationMs: number;
}

function getCoordinate(waypoint: Waypoint): Coordinate {
  return { lat: waypoint[0], lon: waypoint[1] };
}

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Returns the fields of "hex callsign registration type"; "-" omits a field. */
export function parseIdentity(identity: string): AircraftRecord {
  const [hex = "", callsign, r, t] = identity.split(" ");
  const serial = parseInt(hex, 16) * GOLDEN_RATIO;
  // Octal 1000 to 6777, which contains no emergency code.
  const squawk = (0o1000 + Math.floor((serial % 1) * 0o6000)).toString(8);
  const flight = callsign === "-" ? undefined : callsign?.padEnd(8);
  return { hex, type: "adsb_icao", flight, r, t, squawk, seen_pos: 0, seen: 0 };
}

function listLegs(route: readonly Waypoint[]): Leg[] {
  return route.slice(1).map((to, index) => {
    const from = route[index] ?? to;
    const distanceKm = getDistanceKm(getCoordinate(from), getCoordinate(to));
    const speedKmh = ((from[3] + to[3]) / 2) * KM_PER_NAUTICAL_MILE;
    return { from, to, distanceKm, durationMs: (distanceKm / speedKmh) * HOUR_MS };
  });
}

/** Returns the motion fields `fraction` of the way through `leg`, at constant acceleration. */
function getLegState(leg: Leg, fraction: number): Partial<AircraftRecord> {
  const { from, to, distanceKm, durationMs } = leg;
  const speedKt = from[3] + (to[3] - from[3]) * fraction;
  const distanceFraction = (fraction * (from[3] + speedKt)) / (from[3] + to[3]);
  const bearingDeg = getBearingDeg(getCoordinate(from), getCoordinate(to));
  const position = getDestination(getCoordinate(from), bearingDeg, distanceKm * distanceFraction);
  const climbFt = to[2] - from[2];
  const isOnGround = from[2] === 0 && to[2] === 0;
  return {
    alt_baro: isOnGround ? "ground" : Math.round((from[2] + climbFt * fraction) / 25) * 25,
    gs: roundTo(speedKt, 1),
    track: roundTo(getBearingDeg(position, getCoordinate(to)), 2),
    baro_rate: isOnGround ? undefined : Math.round(climbFt / (durationMs / MINUTE_MS) / 64) * 64,
    lat: roundTo(position.lat, 6),
    lon: roundTo(position.lon, 6),
  };
}

/** Returns a flight that starts `startFraction` of the way through `route` and repeats it. */
export function createRouteFlight(
  identity: AircraftRecord,
  route: readonly Waypoint[],
  startFraction: number,
): Flight {
  const legs = listLegs(route);
  const routeDurationMs = legs.reduce((sum, { durationMs }) => sum + durationMs, 0);
  return (elapsedMs) => {
    let legElapsedMs =
      (routeDurationMs * startFraction + elapsedMs) % (routeDurationMs + TURNAROUND_MS);
    for (const leg of legs) {
      if (legElapsedMs < leg.durationMs) {
        return { ...identity, ...getLegState(leg, legElapsedMs / leg.durationMs) };
      }
      legElapsedMs -= leg.durationMs;
    }
    return undefined;
  };
}

/** Returns a level flight that circles clockwise, starting at `startBearingDeg` from the centre. */
export function createOrbitFlight(
  identity: AircraftRecord,
  center: Waypoint,
  radiusKm: number,
  startBearingDeg = 0,
): Flight {
  const [, , altitudeFt, speedKt] = center;
  return (elapsedMs) => {
    const distanceKm = (speedKt * KM_PER_NAUTICAL_MILE * elapsedMs) / HOUR_MS;
    const bearingDeg = startBearingDeg + (distanceKm / (2 * Math.PI * radiusKm)) * 360;
    const position = getDestination(getCoordinate(center), bearingDeg, radiusKm);
    return {
      ...identity,
      alt_baro: altitudeFt,
      gs: speedKt,
      track: roundTo((getBearingDeg(position, getCoordinate(center)) + 270) % 360, 2),
      baro_rate: 0,
      lat: roundTo(position.lat, 6),
      lon: roundTo(position.lon, 6),
    };
  };
}

export function createParkedFlight(
  identity: AircraftRecord,
  position: Coordinate,
  headingDeg: number,
): Flight {
  return () => ({ ...identity, ...position, alt_baro: "ground", gs: 0, true_heading: headingDeg });
}
