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

// Each incident is a JSON text of its own, so that a list of several megabytes can be parsed,
// compared and serialised in batches.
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
 * Returns `previous` itself when `incidents` has the same content in any order. Otherwise returns
 * a new version, in which each unchanged incident keeps its previous object.
 */
export async function reviseIncidentList(
  previous: IncidentList | undefined,
  incidents: readonly Incident[],
  nowMs: Timestamp,
): Promise<IncidentList> {
  const previousEntryById = new Map(
    previous?.incidents.map((incident, index) => [
      incident.id,
      { incident, text: previous.texts[index] },
    ]),
  );
  let changedCount = 0;
  const entries = await mapInBatches(incidents, (incident) => {
    const text = JSON.stringify(incident);
    const previousEntry = previousEntryById.get(incident.id);
    if (previousEntry?.text === text) return { incident: previousEntry.incident, text };
    changedCount += 1;
    return { incident, text };
  });
  if (changedCount === 0 && previous?.incidents.length === incidents.length) return previous;
  return {
    changedAt: nowMs,
    incidents: entries.map(({ incident }) => incident),
    texts: entries.map(({ text }) => text),
  };
}
