import { z } from "zod";

import { coordinateSchema } from "../lib/schemas";
import type { UserPosition } from "../models/geo";
import type { KeyValueStorage } from "../services/KeyValueStorage";
import { createStoredValue, type StoredValue } from "../services/storedValue";

const positionSchema = coordinateSchema
  .extend({ altitudeM: z.number().optional(), measuredAt: z.number() })
  .nullable();

/** Returns the stored last position, which is null once location permission is withdrawn. */
export function createStoredPosition(storage: KeyValueStorage): StoredValue<UserPosition | null> {
  return createStoredValue({ storage, key: "last-position", version: 1, schema: positionSchema });
}
