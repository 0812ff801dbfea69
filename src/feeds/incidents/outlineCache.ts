import { decode, encode } from "@googlemaps/polyline-codec";
import type { MultiPolygon } from "geojson";
import { z } from "zod";

import { mapInBatches } from "../../lib/batches";
import { hasIntervalElapsed } from "../../lib/time";
import { DAY_MS } from "../../models/time";
import type { KeyValueStorage } from "../../services/KeyValueStorage";
import { createStoredValue } from "../../services/storedValue";
import { FeedError } from "../FeedError";
import { runLookups } from "./lookups";
import { createMultiPolygon } from "./parsing/geometry";
import { simplifyPolygon } from "./parsing/polygons";

const MAX_AGE_MS = 30 * DAY_MS;
const MAX_ENTRY_COUNT = 500;
const MAX_REQUEST_COUNT = 40;

const entrySchema = z.object({
  key: z.string(),
  fetchedAt: z.number(),
  /** Each ring as an encoded polyline. */
  polygons: z.array(z.array(z.string())),
});
type Entry = z.infer<typeof entrySchema>;

interface OutlineCacheOptions {
  storage: KeyValueStorage;
  storageKey: string;
  toleranceDeg: number;
  fetchOutline(key: string): Promise<MultiPolygon | undefined>;
}

/** Simplified outlines that an agency publishes apart from its warnings. */
export interface OutlineCache {
  /** Reads the stored outlines, then fetches up to 40 missing `keys`. Resolves with the errors. */
  load(keys: readonly string[]): Promise<unknown[]>;
  has(key: string): boolean;
  get(key: string): MultiPolygon | undefined;
}

export function createOutlineCache(options: OutlineCacheOptions): OutlineCache {
  const { storage, storageKey, toleranceDeg, fetchOutline } = options;
  const file = createStoredValue({
    storage,
    key: storageKey,
    version: 1,
    schema: z.array(entrySchema),
  });
  // In insertion order, which is oldest first.
  const entries = new Map<string, Entry>();
  let initialRead: Promise<void> | undefined;

  async function readEntries(): Promise<void> {
    (await file.read())?.forEach((entry) => entries.set(entry.key, entry));
  }

  function isMissing(key: string): boolean {
    return hasIntervalElapsed(entries.get(key)?.fetchedAt, MAX_AGE_MS, Date.now());
  }

  async function addEntry(key: string): Promise<void> {
    const outline = await fetchOutline(key);
    if (!outline) throw new FeedError("invalid-body", `Outline "${key}" has no valid polygon`);
    const polygons = await mapInBatches(outline.coordinates, (polygon) =>
      simplifyPolygon(polygon, toleranceDeg).map((ring) => encode(ring)),
    );
    entries.delete(key);
    entries.set(key, { key, fetchedAt: Date.now(), polygons });
  }

  return {
    async load(keys) {
      await (initialRead ??= readEntries());
      const missingKeys = [...new Set(keys)].filter(isMissing).slice(0, MAX_REQUEST_COUNT);
      const errors = await runLookups(missingKeys, addEntry);
      if (errors.length < missingKeys.length) {
        [...entries.keys()].slice(0, -MAX_ENTRY_COUNT).forEach((key) => entries.delete(key));
        await file.write([...entries.values()]);
      }
      return errors;
    },
    has: (key) => entries.has(key),
    get(key) {
      const polygons = entries.get(key)?.polygons ?? [];
      return createMultiPolygon(polygons.map((rings) => rings.map((ring) => decode(ring))));
    },
  };
}
