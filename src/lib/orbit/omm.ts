import { json2satrec } from "satellite.js";
import { z } from "zod";

import type { CatalogEntry, Spacecraft } from "../../models/spacecraft";
import { DAY_MS, MINUTE_MS, type Timestamp } from "../../models/time";

const MAX_FRESH_EPOCH_AGE_MS = 7 * DAY_MS;
const MILLISECOND_EPOCH_LENGTH = "2027-01-01T00:00:00.000".length;

/** `EPOCH` is UTC with microseconds and no suffix, which `Date.parse` would read as local time. */
export function parseEpoch(epoch: string): Timestamp {
  return Date.parse(`${epoch.replace("Z", "").slice(0, MILLISECOND_EPOCH_LENGTH)}Z`);
}

/** The fields of an Orbit Mean-Elements Message that SGP4 and the screens use. */
export const ommSchema = z.object({
  OBJECT_NAME: z.string().min(1),
  OBJECT_ID: z.string().catch(""),
  NORAD_CAT_ID: z.int().positive(),
  EPOCH: z.string().refine((epoch) => Number.isFinite(parseEpoch(epoch))),
  MEAN_MOTION: z.number().positive(),
  ECCENTRICITY: z.number().min(0).lt(1),
  INCLINATION: z.number().min(0).max(180),
  RA_OF_ASC_NODE: z.number(),
  ARG_OF_PERICENTER: z.number(),
  MEAN_ANOMALY: z.number(),
  BSTAR: z.number(),
  MEAN_MOTION_DOT: z.number(),
  MEAN_MOTION_DDOT: z.number(),
});

export type OmmRecord = z.infer<typeof ommSchema>;

export function createSpacecraft(
  omm: OmmRecord,
  { name, fullName, group }: Omit<CatalogEntry, "noradId">,
): Spacecraft {
  const epochAt = parseEpoch(omm.EPOCH);
  return {
    noradId: omm.NORAD_CAT_ID,
    name,
    fullName,
    group,
    designator: omm.OBJECT_ID,
    epochAt,
    periodMin: DAY_MS / MINUTE_MS / omm.MEAN_MOTION,
    inclinationDeg: omm.INCLINATION,
    // The library's type requires `ELEMENT_SET_NO`, which SGP4 does not read.
    satrec: json2satrec({ ...omm, EPOCH: new Date(epochAt).toISOString(), ELEMENT_SET_NO: 0 }),
  };
}

/** Returns whether the elements are older than 7 days. */
export function hasOutdatedElements({ epochAt }: Spacecraft, nowMs: Timestamp): boolean {
  return nowMs - epochAt > MAX_FRESH_EPOCH_AGE_MS;
}
