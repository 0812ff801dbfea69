import type { OmmRecord } from "../../../src/lib/orbit/omm";
import { HOUR_MS, type Timestamp } from "../../../src/models/time";
import { createRandom } from "../random";
import { createOmm } from "./createOmm";

const EPOCH_AGE_MS = 9 * HOUR_MS;
const BRIGHT_COUNT = 150;
const BRIGHT_NAMES = ["SL-16 R/B", "SL-8 R/B", "CZ-4B R/B", "ATLAS CENTAUR R/B", "H-2A R/B"];
const BRIGHT_INCLINATIONS_DEG = [28.5, 51.6, 65, 71, 74, 81.2, 82.5, 97.6, 98.5];
const GPS_PLANE_COUNT = 6;
const GPS_COUNT = 31;

const STARLINK_SHELLS = [
  { share: 0.44, altitudeKm: 480, inclinationDeg: 53.16, planeCount: 72 },
  { share: 0.34, altitudeKm: 490, inclinationDeg: 43, planeCount: 56 },
  { share: 0.06, altitudeKm: 360, inclinationDeg: 53.17, planeCount: 24 },
  { share: 0.07, altitudeKm: 572, inclinationDeg: 70, planeCount: 36 },
  { share: 0.09, altitudeKm: 550, inclinationDeg: 97.6, planeCount: 10 },
];
// The last satellites of each scenario cross into six-digit catalogue numbers.
const LAST_STARLINK_ID = 100_099;

export function createBrightRecords(startedAt: Timestamp): OmmRecord[] {
  const random = createRandom(1);
  const inventedRecords = Array.from({ length: BRIGHT_COUNT - 1 }, (_, index) => {
    const rocketBodyName = BRIGHT_NAMES[index % (2 * BRIGHT_NAMES.length)];
    const name = rocketBodyName ?? `COSMOS ${1_200 + 7 * index}`;
    return createOmm(10_000 + 97 * index, name, `${1978 + (index % 40)}-0${10 + (index % 80)}B`, {
      epochAt: startedAt - EPOCH_AGE_MS,
      altitudeKm: 480 + 380 * random(),
      inclinationDeg: BRIGHT_INCLINATIONS_DEG[index % BRIGHT_INCLINATIONS_DEG.length] ?? 0,
      nodeDeg: 360 * random(),
      phaseDeg: 360 * random(),
    });
  });
  const hubbleRecord = createOmm(20580, "HST", "1990-037B", {
    epochAt: startedAt - EPOCH_AGE_MS,
    altitudeKm: 480,
    inclinationDeg: 28.5,
    nodeDeg: 0,
    phaseDeg: 0,
  });
  return [...inventedRecords, hubbleRecord];
}

export function createGpsRecords(startedAt: Timestamp): OmmRecord[] {
  return Array.from({ length: GPS_COUNT }, (_, index) => {
    const name = `GPS BIII-${index + 1}  (PRN ${String(index + 1).padStart(2, "0")})`;
    return createOmm(40_000 + 11 * index, name, `${2005 + (index % 20)}-0${20 + index}A`, {
      epochAt: startedAt - EPOCH_AGE_MS,
      altitudeKm: 20_182,
      inclinationDeg: 55,
      nodeDeg: (360 / GPS_PLANE_COUNT) * index,
      phaseDeg: (360 / GPS_COUNT) * index,
    });
  });
}

export function createStarlinkRecords(startedAt: Timestamp, totalCount: number): OmmRecord[] {
  const random = createRandom(2);
  const orbits = STARLINK_SHELLS.flatMap(({ share, altitudeKm, inclinationDeg, planeCount }) => {
    const shellCount = Math.round(share * totalCount);
    return Array.from({ length: shellCount }, (_, index) => ({
      epochAt: startedAt - EPOCH_AGE_MS,
      altitudeKm: altitudeKm + 4 * random(),
      inclinationDeg,
      nodeDeg: (360 / planeCount) * index,
      phaseDeg: (360 / shellCount) * index + 3 * random(),
    }));
  });
  return orbits.map((orbit, index) => {
    const noradId = LAST_STARLINK_ID - orbits.length + 1 + index;
    const designator = `${2022 + (index % 5)}-${100 + (index % 150)}A`;
    return createOmm(noradId, `STARLINK-${30_000 + index}`, designator, orbit);
  });
}
