import { z } from "zod";

import type { Coordinate } from "../../../models/geo";
import { createStoredValue } from "../../../services/storedValue";
import type { FeedDependencies } from "../../FeedSource";
import { LOOKUP_TIMEOUT_MS, runLookups } from "../lookups";
import { numberSchema, requiredTextSchema } from "../parsing/fields";
import { readCoordinate } from "../parsing/geometry";
import { fetchJson, mapRecords, type Endpoint } from "../records";

// The URLs inside responses use `http`, which phones block, so each URL is built from this one.
export const UK_EA_BASE_URL = "https://environment.data.gov.uk/flood-monitoring/id";

/** With more unknown areas than this, one download of every area replaces the single lookups. */
const MAX_SINGLE_LOOKUP_COUNT = 25;
/** England has about 4,200 flood areas. */
const MAX_ENTRY_COUNT = 6_000;

/** `items` is an array for a list and an object for a single resource. */
export const itemsBodySchema = z.object({
  items: z.union([z.array(z.unknown()), z.looseObject({}).transform((item) => [item])]),
});

const areaSchema = z.object({
  notation: requiredTextSchema,
  lat: numberSchema,
  long: numberSchema,
});
const entrySchema = z.tuple([z.string(), z.number(), z.number()]);
type Entry = [code: string, lat: number, lon: number];

export interface FloodAreaCenters {
  /** Reads the stored centres, then fetches the unknown ones of `codes`. Resolves with the errors. */
  load(codes: readonly string[]): Promise<unknown[]>;
  get(code: string): Coordinate | undefined;
}

export function createFloodAreaUrl(code: string): string {
  return `${UK_EA_BASE_URL}/floodAreas/${encodeURIComponent(code)}`;
}

function mapArea(record: unknown): Entry {
  const { notation, lat, long } = areaSchema.parse(record);
  const center = readCoordinate(lat, long);
  if (!center) throw new Error(`Flood area "${notation}" has no valid lat and long`);
  return [notation, center.lat, center.lon];
}

export function createFloodAreaCenters(dependencies: FeedDependencies): FloodAreaCenters {
  const file = createStoredValue({
    storage: dependencies.fileStorage,
    key: "uk-ea.centres",
    version: 1,
    schema: z.array(entrySchema),
  });
  const entries = new Map<string, Entry>();
  let initialRead: Promise<void> | undefined;

  function addEntries(addedEntries: readonly Entry[] = []): void {
    addedEntries.forEach((entry) => entries.set(entry[0], entry));
  }

  async function fetchAreas(endpoint: Endpoint): Promise<void> {
    const { items } = await fetchJson(dependencies.httpClient, endpoint, itemsBodySchema);
    addEntries((await mapRecords(items, mapArea, endpoint.url)).records);
  }

  function fetchCenters(codes: readonly string[]): Promise<unknown[]> {
    if (codes.length <= MAX_SINGLE_LOOKUP_COUNT) {
      return runLookups(codes.map(createFloodAreaUrl), (url) =>
        fetchAreas({ url, timeoutMs: LOOKUP_TIMEOUT_MS }),
      );
    }
    // A limit of 10000 silently returns 500 areas.
    return runLookups([`${UK_EA_BASE_URL}/floodAreas?_limit=9999`], (url) => fetchAreas({ url }));
  }

  return {
    async load(codes) {
      await (initialRead ??= file.read().then(addEntries));
      const entryCount = entries.size;
      const errors = await fetchCenters(codes.filter((code) => !entries.has(code)));
      if (entries.size > entryCount)
        await file.write([...entries.values()].slice(-MAX_ENTRY_COUNT));
      return errors;
    },
    get(code) {
      const entry = entries.get(code);
      return entry && { lat: entry[1], lon: entry[2] };
    },
  };
}
