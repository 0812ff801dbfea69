import type { OmmRecord } from "../../../src/lib/orbit/omm";
import { EQUATORIAL_RADIUS_KM } from "../../../src/lib/orbit/wgs84";
import { DAY_MS, SECOND_MS, type Timestamp } from "../../../src/models/time";

const GRAVITATIONAL_PARAMETER_KM3_PER_S2 = 398_600.8;

export interface CircularOrbit {
  epochAt: Timestamp;
  altitudeKm: number;
  inclinationDeg: number;
  nodeDeg: number;
  /** The angle travelled from the ascending node at the epoch. */
  phaseDeg: number;
}

function roundAngle(angleDeg: number): number {
  return Number((((angleDeg % 360) + 360) % 360).toFixed(4));
}

/** Returns a record with CelesTrak's 17 fields, in its order. */
export function createOmm(
  noradId: number,
  name: string,
  designator: string,
  orbit: CircularOrbit,
): OmmRecord & Record<string, string | number> {
  const radiusKm = EQUATORIAL_RADIUS_KM + orbit.altitudeKm;
  const periodSeconds = 2 * Math.PI * Math.sqrt(radiusKm ** 3 / GRAVITATIONAL_PARAMETER_KM3_PER_S2);
  return {
    OBJECT_NAME: name,
    OBJECT_ID: designator,
    EPOCH: new Date(orbit.epochAt).toISOString().replace("Z", "000"),
    MEAN_MOTION: Number((DAY_MS / SECOND_MS / periodSeconds).toFixed(8)),
    ECCENTRICITY: 0.0003,
    INCLINATION: orbit.inclinationDeg,
    RA_OF_ASC_NODE: roundAngle(orbit.nodeDeg),
    ARG_OF_PERICENTER: 0,
    MEAN_ANOMALY: roundAngle(orbit.phaseDeg),
    EPHEMERIS_TYPE: 0,
    CLASSIFICATION_TYPE: "U",
    NORAD_CAT_ID: noradId,
    ELEMENT_SET_NO: 999,
    REV_AT_EPOCH: 1000,
    BSTAR: 0.0001,
    MEAN_MOTION_DOT: 0.00005,
    MEAN_MOTION_DDOT: 0,
  };
}
