import { z } from "zod";

import { getDistanceKm } from "../lib/geo/sphere";
import { coordinateSchema } from "../lib/schemas";
import { SILHOUETTES, type Aircraft } from "../models/aircraft";
import type { Timestamp } from "../models/time";
import { createStoredValue } from "../services/storedValue";
import type { PollerContext } from "./Poller";

const MAX_CACHED_AIRCRAFT_COUNT = 300;

export interface AircraftSnapshot {
  aircraft: Aircraft[];
  lastSuccessAt: Timestamp;
}

export interface AircraftCache {
  read(): Promise<AircraftSnapshot | undefined>;
  /** Saves the aircraft nearest to the view, unless the latest poll is already saved. */
  save(): void;
}

const aircraftSchema = coordinateSchema.extend({
  hex: z.string(),
  callsign: z.string().optional(),
  registration: z.string().optional(),
  typeCode: z.string().optional(),
  manufacturer: z.string().optional(),
  model: z.string().optional(),
  operator: z.string().optional(),
  silhouette: z.enum(SILHOUETTES),
  altitudeFt: z.union([z.number(), z.literal("ground")]).optional(),
  groundSpeedKt: z.number().optional(),
  verticalRateFpm: z.number().optional(),
  headingDeg: z.number().optional(),
  squawk: z.string().optional(),
  isMilitary: z.boolean(),
  isEmergency: z.boolean(),
  seenAt: z.number(),
});

export function createAircraftCache({ services, stores }: PollerContext): AircraftCache {
  const storedSnapshot = createStoredValue<AircraftSnapshot>({
    storage: services.storage,
    key: "aircraft-cache",
    version: 1,
    schema: z.object({ aircraft: z.array(aircraftSchema), lastSuccessAt: z.number() }),
  });
  let savedSuccessAt: Timestamp | undefined;

  function listNearestAircraft(aircraft: readonly Aircraft[]): Aircraft[] {
    const origin = stores.map.getState().viewport?.center ?? stores.location.getState().position;
    return aircraft
      .map((record) => ({ record, distanceKm: origin ? getDistanceKm(origin, record) : 0 }))
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .slice(0, MAX_CACHED_AIRCRAFT_COUNT)
      .map(({ record }) => record);
  }

  return {
    async read() {
      const snapshot = await storedSnapshot.read();
      savedSuccessAt = snapshot?.lastSuccessAt;
      return snapshot;
    },
    save() {
      const { aircraft, lastSuccessAt } = stores.aircraft.getState();
      if (lastSuccessAt === undefined || lastSuccessAt === savedSuccessAt) return;
      savedSuccessAt = lastSuccessAt;
      void storedSnapshot.write({ aircraft: listNearestAircraft(aircraft), lastSuccessAt });
    },
  };
}
