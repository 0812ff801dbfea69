import { getDistanceKm } from "../../../src/lib/geo/sphere";
import { createSpacecraft, type OmmRecord } from "../../../src/lib/orbit/omm";
import { findPasses } from "../../../src/lib/orbit/passes";
import { getPosition } from "../../../src/lib/orbit/propagation";
import type { Pass } from "../../../src/models/spacecraft";
import { DAY_MS, HOUR_MS, type Timestamp } from "../../../src/models/time";
import { SIMULATED_USER } from "../../scenarios";
import { createRandom } from "../random";
import { createOmm, type CircularOrbit } from "./createOmm";

const EPOCH_AGE_MS = 5 * HOUR_MS;
const CANDIDATE_COUNT = 3_000;
// Close enough to be on the globe that faces the user, and too far for a pass within minutes.
const MIN_START_DISTANCE_KM = 2_200;
const MAX_START_DISTANCE_KM = 5_000;
const MIN_PEAK_ELEVATION_DEG = 40;

/**
 * Returns an orbit of `shape` that starts near the simulated user, and whose first visible pass
 * within a day satisfies `acceptsPass`. Without such an orbit, an arbitrary one is returned.
 */
function findOrbit(
  shape: Pick<CircularOrbit, "altitudeKm" | "inclinationDeg">,
  startedAt: Timestamp,
  acceptsPass: (firstVisiblePass: Pass | undefined) => boolean,
): CircularOrbit {
  const random = createRandom(shape.altitudeKm);

  function createCandidate(): CircularOrbit {
    const epochAt = startedAt - EPOCH_AGE_MS;
    return { ...shape, epochAt, nodeDeg: 360 * random(), phaseDeg: 360 * random() };
  }

  function isSuitable(orbit: CircularOrbit): boolean {
    const station = createSpacecraft(createOmm(1, "", "", orbit), { name: "", group: "station" });
    const position = getPosition(station, startedAt);
    const distanceKm = position ? getDistanceKm(position, SIMULATED_USER) : Infinity;
    if (distanceKm < MIN_START_DISTANCE_KM || distanceKm > MAX_START_DISTANCE_KM) return false;
    const passes = findPasses(station, SIMULATED_USER, startedAt, startedAt + DAY_MS);
    return (
      passes.every(({ riseAt }) => riseAt > startedAt + HOUR_MS / 2) &&
      acceptsPass(passes.find(({ visibility }) => visibility === "visible"))
    );
  }

  const candidates = Array.from({ length: CANDIDATE_COUNT }, createCandidate);
  return candidates.find(isSuitable) ?? createCandidate();
}

/** Docked craft and attached modules carry their station's elements, as they do at CelesTrak. */
export function createStationRecords(startedAt: Timestamp): OmmRecord[] {
  const iss = findOrbit(
    { altitudeKm: 412, inclinationDeg: 51.63 },
    startedAt,
    (pass) => pass !== undefined && pass.peakElevationDeg >= MIN_PEAK_ELEVATION_DEG,
  );
  // With no visible pass of its own, Tiangong leaves the Space tab's countdown to the ISS.
  const tiangong = findOrbit(
    { altitudeKm: 386, inclinationDeg: 41.47 },
    startedAt,
    (pass) => !pass,
  );
  const approaching = { ...iss, altitudeKm: 405, phaseDeg: iss.phaseDeg - 25 };
  const released = { ...iss, altitudeKm: 370, phaseDeg: iss.phaseDeg + 140 };
  return [
    createOmm(25544, "ISS (ZARYA)", "1998-067A", iss),
    createOmm(48274, "CSS (TIANHE)", "2021-035A", tiangong),
    createOmm(49044, "ISS (NAUKA)", "2021-066A", iss),
    createOmm(53239, "CSS (WENTIAN)", "2022-085A", tiangong),
    createOmm(69101, "PROGRESS-MS 41", "2026-088A", iss),
    createOmm(69204, "TIANZHOU-12", "2026-104A", tiangong),
    createOmm(100123, "SOYUZ-MS 33", "2026-161A", iss),
    createOmm(100456, "CREW DRAGON 16", "2026-214A", iss),
    createOmm(100789, "SHENZHOU-27 (SZ-27)", "2026-247A", tiangong),
    createOmm(101012, "CYGNUS NG-28", "2026-290A", approaching),
    createOmm(101100, "ISS DEB", "1998-067ZZ", released),
  ];
}
