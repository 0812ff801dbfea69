import type { GroundTrack, Spacecraft } from "../../models/spacecraft";
import { MINUTE_MS, type Timestamp } from "../../models/time";
import { splitAtAntimeridian } from "../geo/antimeridian";
import { getPosition } from "./propagation";
import { listSampleTimes } from "./sampling";

const STEPS_PER_ORBIT = 180;
const TRAILING_ORBIT_FRACTION = 0.25;

function traceOrbit(
  spacecraft: Spacecraft,
  startAt: Timestamp,
  orbitFraction: number,
): number[][][] {
  const endAt = startAt + orbitFraction * spacecraft.periodMin * MINUTE_MS;
  const path = listSampleTimes(startAt, endAt, Math.abs(orbitFraction) * STEPS_PER_ORBIT)
    .map((sampleAt) => getPosition(spacecraft, sampleAt))
    .filter((position) => position !== undefined);
  return splitAtAntimeridian(path);
}

/** Returns the next orbit and the last quarter orbit. Both start at the position at `nowMs`. */
export function getGroundTrack(spacecraft: Spacecraft, nowMs: Timestamp): GroundTrack {
  return {
    noradId: spacecraft.noradId,
    group: spacecraft.group,
    ahead: traceOrbit(spacecraft, nowMs, 1),
    behind: traceOrbit(spacecraft, nowMs, -TRAILING_ORBIT_FRACTION),
  };
}
