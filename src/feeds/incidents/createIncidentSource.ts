import { mapInBatches } from "../../lib/batches";
import { getSeverityRank, type Incident } from "../../models/incident";
import type { FeedResult } from "../FeedSource";
import type { IncidentFeedResult, IncidentQuery, IncidentSource } from "./IncidentSource";
import { readObject } from "./parsing/fields";

export type FeedPartResult = FeedResult<Incident> & Partial<IncidentFeedResult>;

/** One request, or series of requests, that can fail independently of a feed's others. */
export interface FeedPart {
  /** The start of each `notificationKey` of this part; identifies the records kept on failure. */
  keyPrefix?: string;
  load(query: IncidentQuery): Promise<FeedPartResult>;
}

/** Compares JSON values. An undefined property equals an absent one, as after a cache read. */
function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first !== "object" || typeof second !== "object") return false;
  if (Array.isArray(first) && Array.isArray(second)) {
    return (
      first.length === second.length &&
      first.every((item, index) => isDeepEqual(item, second[index]))
    );
  }
  const firstObject = readObject(first);
  const secondObject = readObject(second);
  return (
    Object.keys(firstObject).every((key) => isDeepEqual(firstObject[key], secondObject[key])) &&
    Object.keys(secondObject).every((key) => secondObject[key] === undefined || key in firstObject)
  );
}

/** Returns one incident per id; of records that share an id, the most severe. */
function removeRepeatedIds(incidents: readonly Incident[]): Incident[] {
  const incidentsById = new Map<string, Incident>();
  incidents.forEach((incident) => {
    const other = incidentsById.get(incident.id);
    if (!other || getSeverityRank(incident.severity) > getSeverityRank(other.severity)) {
      incidentsById.set(incident.id, incident);
    }
  });
  return [...incidentsById.values()];
}

/** Carries `firstSeenAt` over, and returns the previous object, or array, where nothing changed. */
async function reuseUnchanged(
  incidents: readonly Incident[],
  previousIncidents: readonly Incident[],
): Promise<Incident[]> {
  const previousById = new Map<string, Incident>();
  const previousByKey = new Map<string, Incident>();
  previousIncidents.forEach((incident) => {
    previousById.set(incident.id, incident);
    previousByKey.set(incident.notificationKey, incident);
  });
  let hasChanged = incidents.length !== previousIncidents.length;
  const records = await mapInBatches(incidents, (incident) => {
    const previous = previousById.get(incident.id) ?? previousByKey.get(incident.notificationKey);
    const candidate = previous ? { ...incident, firstSeenAt: previous.firstSeenAt } : incident;
    const isUnchanged = previous !== undefined && isDeepEqual(candidate, previous);
    hasChanged ||= !isUnchanged;
    return isUnchanged ? previous : candidate;
  });
  return hasChanged ? records : (previousIncidents as Incident[]);
}

async function loadPart(
  part: FeedPart,
  query: IncidentQuery,
): Promise<FeedPartResult & { hasFailed?: true }> {
  try {
    return await part.load(query);
  } catch (error) {
    const records = query.previousIncidents.filter(({ notificationKey }) =>
      notificationKey.startsWith(part.keyPrefix ?? ""),
    );
    return { records, skippedCount: 0, partialErrors: [error], hasFailed: true };
  }
}

/** Returns a source that loads `parts` concurrently. It rejects only when all of them fail. */
export function createIncidentSource(...parts: FeedPart[]): IncidentSource {
  return {
    async fetch(query) {
      const results = await Promise.all(parts.map((part) => loadPart(part, query)));
      const partialErrors = results.flatMap((result) => result.partialErrors ?? []);
      if (results.every((result) => result.hasFailed)) throw partialErrors[0];
      const incidents = removeRepeatedIds(results.flatMap((result) => result.records));
      return {
        records: await reuseUnchanged(incidents, query.previousIncidents),
        skippedCount: results.reduce((sum, result) => sum + result.skippedCount, 0),
        partialErrors,
        unresolvedIds: results.flatMap((result) => result.unresolvedIds ?? []),
      };
    },
  };
}
