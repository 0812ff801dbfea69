import type { Pass, Spacecraft } from "../../models/spacecraft";
import type { Timestamp } from "../../models/time";
import { propagateOrbit, type Observer } from "./propagation";
import { listSampleTimes } from "./sampling";
import { getSunElevationDeg, isSunlit } from "./sun";

const MAX_DARK_SKY_SUN_ELEVATION_DEG = -6;
// About one sample every 6 s in a station's longest pass.
const VISIBILITY_STEP_COUNT = 64;

function isSkyDark(observer: Observer, nowMs: Timestamp): boolean {
  return getSunElevationDeg(observer, nowMs) < MAX_DARK_SKY_SUN_ELEVATION_DEG;
}

export function isSpacecraftSunlit(spacecraft: Spacecraft, nowMs: Timestamp): boolean {
  const state = propagateOrbit(spacecraft, nowMs);
  return state !== undefined && isSunlit(state.positionKm, nowMs);
}

/** A pass is visible when, at some point, the spacecraft is sunlit and the Sun is below −6°. */
export function assessVisibility(
  spacecraft: Spacecraft,
  observer: Observer,
  { riseAt, peakAt, setAt }: Pick<Pass, "riseAt" | "peakAt" | "setAt">,
): Pick<Pass, "visibility" | "visibleInterval"> {
  if (spacecraft.group === "gps") return { visibility: "faint" };
  const visibleTimes = listSampleTimes(riseAt, setAt, VISIBILITY_STEP_COUNT).filter(
    (sampleAt) => isSkyDark(observer, sampleAt) && isSpacecraftSunlit(spacecraft, sampleAt),
  );
  const startAt = visibleTimes[0];
  const endAt = visibleTimes.at(-1);
  if (startAt !== undefined && endAt !== undefined) {
    return { visibility: "visible", visibleInterval: { startAt, endAt } };
  }
  return { visibility: isSkyDark(observer, peakAt) ? "shadow" : "daylight" };
}
