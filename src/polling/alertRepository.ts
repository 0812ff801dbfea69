import { z } from "zod";

import { incidentSchema } from "../lib/incidents/incidentSchema";
import { coordinateSchema, createLenientArraySchema } from "../lib/schemas";
import { createSerialQueue, type SerialQueue } from "../lib/serialQueue";
import type { AlertHistory, CheckTimes } from "../models/alert";
import { FEED_IDS, type Incident } from "../models/incident";
import type { HeadlessServices } from "../services/AppServices";
import type { KeyValueStorage } from "../services/KeyValueStorage";
import { createStoredValue } from "../services/storedValue";

const feedIdSchema = z.enum(FEED_IDS);

const logEntrySchema = z.object({
  feedId: feedIdSchema,
  notificationKey: z.string(),
  locationId: z.string(),
  level: z.number(),
  insideLevel: z.number(),
  lastListedAt: z.number(),
  earthquake: coordinateSchema.extend({ startedAt: z.number() }).optional(),
  downgrade: z.object({ level: z.number(), startedAt: z.number() }).optional(),
});

// A damaged part falls back alone: that can repeat an alert, whereas a new baseline can lose one.
const historySchema = z.object({
  baselines: z.object({
    feedIds: createLenientArraySchema(feedIdSchema),
    locationIds: createLenientArraySchema(z.string()),
    pending: createLenientArraySchema(
      z.object({ feedId: feedIdSchema, locationId: z.string(), requestedAt: z.number() }),
    ),
  }),
  knownLevelsByFeed: z.partialRecord(feedIdSchema, z.record(z.string(), z.number())).catch({}),
  log: createLenientArraySchema(logEntrySchema).catch([]),
});

const checkTimesSchema = z.object({
  lastCheckAt: z.number().optional(),
  lastBackgroundCheckAt: z.number().optional(),
  gapDurationMs: z.number().optional(),
});

/** A stored value that stays in memory while the disk refuses it. */
interface BufferedValue<T> {
  read(): Promise<T | undefined>;
  hasReadFailed(): boolean;
  /** Skips the disk when it already holds `value`. */
  write(value: T): Promise<void>;
}

export interface AlertRepository {
  /** Runs a read, decide and write sequence without another one between its steps. */
  runExclusive: SerialQueue;
  history: BufferedValue<AlertHistory>;
  checkTimes: BufferedValue<CheckTimes>;
  notifiedIncidents: BufferedValue<readonly Incident[]>;
}

function createBufferedValue<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): BufferedValue<T> {
  const storedValue = createStoredValue({ storage, key, version: 1, schema });
  let latestValue: T | undefined;
  let savedText: string | undefined;
  return {
    async read() {
      if (latestValue === undefined) {
        latestValue = await storedValue.read();
        savedText = JSON.stringify(latestValue);
      }
      return latestValue;
    },
    hasReadFailed: storedValue.hasReadFailed,
    async write(value) {
      if (value === latestValue && savedText !== undefined) return;
      latestValue = value;
      const text = JSON.stringify(value);
      if (text === savedText) return;
      // Until one read succeeds, every write is refused.
      if (storedValue.hasReadFailed()) await storedValue.read();
      savedText = (await storedValue.write(value)) ? text : undefined;
    },
  };
}

const repositoriesByStorage = new WeakMap<KeyValueStorage, AlertRepository>();

/**
 * Returns the process's one repository for `services.storage`. The foreground and the background
 * task build separate services, and must still see each other's deliveries on a full disk.
 */
export function getAlertRepository(services: HeadlessServices): AlertRepository {
  const { storage, fileStorage } = services;
  const repository = repositoriesByStorage.get(storage) ?? {
    runExclusive: createSerialQueue(),
    history: createBufferedValue<AlertHistory>(storage, "alert-history", historySchema),
    checkTimes: createBufferedValue<CheckTimes>(storage, "alert-check-times", checkTimesSchema),
    notifiedIncidents: createBufferedValue<readonly Incident[]>(
      fileStorage,
      "notified-incidents",
      createLenientArraySchema(incidentSchema),
    ),
  };
  repositoriesByStorage.set(storage, repository);
  return repository;
}
