import { z } from "zod";

import { mapInBatches } from "../lib/batches";
import { incidentSchema } from "../lib/incidents/incidentSchema";
import { logFailure } from "../lib/logging";
import type { FeedId, Incident } from "../models/incident";
import type { Timestamp } from "../models/time";
import type { KeyValueStorage } from "../services/KeyValueStorage";
import { createStoredValue } from "../services/storedValue";

/** One version of a feed's list. */
export interface IncidentList {
  /** The time of the poll that first returned this content; it identifies the version. */
  changedAt: Timestamp;
  incidents: readonly Incident[];
  /** The JSON text of each of `incidents`, by index. */
  texts: readonly string[];
}

export interface IncidentCache {
  /** Resolves with undefined when the file is absent or any part of it is invalid. */
  read(): Promise<IncidentList | undefined>;
  /** Resolves with false when `list` was not saved. */
  write(list: IncidentList): Promise<boolean>;
}

// Each incident is a JSON text of its own, so that a list of several megabytes can be parsed
// and serialised in batches.
const fileSchema = z.object({ changedAt: z.number(), texts: z.array(z.string()).readonly() });

export function createIncidentCache(storage: KeyValueStorage, feedId: FeedId): IncidentCache {
  const key = `incidents.${feedId}`;
  const file = createStoredValue({ storage, key, version: 1, schema: fileSchema });

  async function read(): Promise<IncidentList | undefined> {
    const content = await file.read();
    if (!content) return undefined;
    try {
      const incidents = await mapInBatches(content.texts, (text) =>
        incidentSchema.parse(JSON.parse(text)),
      );
      return { ...content, incidents };
    } catch (error) {
      logFailure(`Parsing the incidents in storage key "${key}"`, error);
      return undefined;
    }
  }

  return { read, write: ({ changedAt, texts }) => file.write({ changedAt, texts }) };
}

/**
 * Returns `previous` itself when `incidents` holds the same objects, as a source returns them for
 * unchanged records. Otherwise returns a new version, serialising only what has changed.
 */
export async function reviseIncidentList(
  previous: IncidentList | undefined,
  incidents: readonly Incident[],
  nowMs: Timestamp,
): Promise<IncidentList> {
  const previousTexts = new Map(
    previous?.incidents.map((incident, index) => [incident, previous.texts[index]]),
  );
  const hasSameLength = previous?.incidents.length === incidents.length;
  if (hasSameLength && incidents.every((incident) => previousTexts.has(incident))) return previous;
  const texts = await mapInBatches(
    incidents,
    (incident) => previousTexts.get(incident) ?? JSON.stringify(incident),
  );
  return { changedAt: nowMs, incidents, texts };
}
