import { constants } from "satellite.js";

import type { LookAngles } from "../../models/geo";
import type { Pass, Spacecraft } from "../../models/spacecraft";
import { DAY_MS, HOUR_MS, SECOND_MS, type Timestamp } from "../../models/time";
import { RADIANS_PER_DEGREE } from "../geo/sphere";
import { getApogeeRadiusKm, locateInSky, type Observer } from "./propagation";
import { listSampleTimes } from "./sampling";
import { assessVisibility } from "./visibility";
import { EQUATORIAL_RADIUS_KM } from "./wgs84";

export const PASS_WINDOW_MS = 48 * HOUR_MS;
const MIN_ELEVATION_DEG = 10;
// A geostationary satellite never sets, so its pass is cut off.
const MAX_PASS_DURATION_MS = DAY_MS;
const MIN_STEP_MS = SECOND_MS;
const TIME_TOLERANCE_MS = 100;
const PEAK_STEP_COUNT = 12;
const PATH_STEP_COUNT = 48;
const EARTH_ROTATION_RADIANS_PER_SECOND = 7.292115e-5;
const SPEED_MARGIN = 1.02;

interface PassSearch {
  spacecraft: Spacecraft;
  observer: Observer;
}

/** Returns an upper bound of the speed relative to the rotating Earth. */
function getMaxSpeedKmPerMs({ satrec }: Spacecraft): number {
  const perigeeRadiusKm = (satrec.altp + 1) * EQUATORIAL_RADIUS_KM;
  const perigeeSpeed = Math.sqrt((constants.mu * (1 + satrec.ecco)) / perigeeRadiusKm);
  const rotationSpeed = EARTH_ROTATION_RADIANS_PER_SECOND * getApogeeRadiusKm(satrec);
  return (SPEED_MARGIN * (perigeeSpeed + rotationSpeed)) / SECOND_MS;
}

function getElevationDeg({ spacecraft, observer }: PassSearch, nowMs: Timestamp): number {
  return locateInSky(spacecraft, observer, nowMs)?.elevationDeg ?? -90;
}

/** Narrows the 10° crossing between two times, and returns the end that is inside the pass. */
function bisectCrossing(search: PassSearch, belowAt: Timestamp, aboveAt: Timestamp): Timestamp {
  if (Math.abs(aboveAt - belowAt) <= TIME_TOLERANCE_MS) return aboveAt;
  const middleAt = Math.round((belowAt + aboveAt) / 2);
  return getElevationDeg(search, middleAt) >= MIN_ELEVATION_DEG
    ? bisectCrossing(search, belowAt, middleAt)
    : bisectCrossing(search, middleAt, aboveAt);
}

/**
 * Returns the first time from `startAt` to `endAt` at which the spacecraft has risen or set.
 * Each step is the shortest time in which it could reach the observer's 10° cone, so no pass
 * longer than `MIN_STEP_MS` is skipped.
 */
function findCrossing(
  search: PassSearch,
  crossing: "rise" | "set",
  startAt: Timestamp,
  endAt: Timestamp,
): Timestamp | undefined {
  const maxSpeedKmPerMs = getMaxSpeedKmPerMs(search.spacecraft);
  let previousAt = startAt;
  let sampleAt = startAt;
  while (previousAt < endAt) {
    const skyPosition = locateInSky(search.spacecraft, search.observer, sampleAt);
    if (!skyPosition) return undefined;
    const marginDeg = skyPosition.elevationDeg - MIN_ELEVATION_DEG;
    if (crossing === "rise" && marginDeg >= 0) return bisectCrossing(search, previousAt, sampleAt);
    if (crossing === "set" && marginDeg < 0) return bisectCrossing(search, sampleAt, previousAt);
    const coneAngle = Math.min(90, Math.abs(marginDeg)) * RADIANS_PER_DEGREE;
    const stepMs = Math.floor((skyPosition.rangeKm * Math.sin(coneAngle)) / maxSpeedKmPerMs);
    previousAt = sampleAt;
    sampleAt = Math.min(endAt, sampleAt + Math.max(MIN_STEP_MS, stepMs));
  }
  return undefined;
}

/** Samples the whole interval before narrowing it, because a long pass can have two maxima. */
function findPeak(search: PassSearch, startAt: Timestamp, endAt: Timestamp): Timestamp {
  const sampleTimes = listSampleTimes(startAt, endAt, PEAK_STEP_COUNT);
  const elevations = sampleTimes.map((sampleAt) => getElevationDeg(search, sampleAt));
  const peakIndex = elevations.indexOf(Math.max(...elevations));
  if (endAt - startAt <= PEAK_STEP_COUNT * TIME_TOLERANCE_MS) {
    return sampleTimes[peakIndex] ?? startAt;
  }
  return findPeak(
    search,
    sampleTimes[peakIndex - 1] ?? startAt,
    sampleTimes[peakIndex + 1] ?? endAt,
  );
}

function createPass(search: PassSearch, riseAt: Timestamp, setAt: Timestamp): Pass | undefined {
  const { spacecraft, observer } = search;
  const peakAt = findPeak(search, riseAt, setAt);
  const rise = locateInSky(spacecraft, observer, riseAt);
  const peak = locateInSky(spacecraft, observer, peakAt);
  const set = locateInSky(spacecraft, observer, setAt);
  if (!rise || !peak || !set) return undefined;
  return {
    noradId: spacecraft.noradId,
    riseAt,
    peakAt,
    setAt,
    riseAzimuthDeg: rise.azimuthDeg,
    peakAzimuthDeg: peak.azimuthDeg,
    setAzimuthDeg: set.azimuthDeg,
    peakElevationDeg: peak.elevationDeg,
    ...assessVisibility(spacecraft, observer, { riseAt, peakAt, setAt }),
  };
}

/**
 * Returns every pass that rises from `startAt` to `endAt`, in order. A pass that is in progress at
 * `startAt` is included, with `startAt` as its `riseAt`.
 */
export function findPasses(
  spacecraft: Spacecraft,
  observer: Observer,
  startAt: Timestamp,
  endAt: Timestamp = startAt + PASS_WINDOW_MS,
): Pass[] {
  const search = { spacecraft, observer };
  const passes: Pass[] = [];
  let riseAt = findCrossing(search, "rise", startAt, endAt);
  while (riseAt !== undefined) {
    const latestSetAt = riseAt + MAX_PASS_DURATION_MS;
    const setAt = findCrossing(search, "set", riseAt, latestSetAt) ?? latestSetAt;
    const pass = createPass(search, riseAt, setAt);
    if (pass) passes.push(pass);
    riseAt = findCrossing(search, "rise", setAt + MIN_STEP_MS, endAt);
  }
  return passes;
}

/** Returns the path of `pass` across the observer's sky, from rise to set. */
export function getPassPath(spacecraft: Spacecraft, observer: Observer, pass: Pass): LookAngles[] {
  return listSampleTimes(pass.riseAt, pass.setAt, PATH_STEP_COUNT)
    .map((sampleAt) => locateInSky(spacecraft, observer, sampleAt))
    .filter((skyPosition) => skyPosition !== undefined);
}
