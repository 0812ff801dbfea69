import { z } from "zod";

import type { FeedId, FeedStatus } from "../models/incident";
import type { Timestamp } from "../models/time";
import type { HeadlessServices } from "../services/AppServices";
import { createStoredValue } from "../services/storedValue";
import { createIncidentCache, type IncidentList } from "./incidentCache";

export interface FeedContent {
  /** Undefined before the first successful poll. */
  list: IncidentList | undefined;
  status: FeedStatus;
  unresolvedIds: readonly string[];
}

/** One feed in memory and in storage. The caller must not overlap `synchronize` and `save`. */
export interface FeedRecord {
  getContent(): FeedContent;
  /** Adopts what an earlier launch or another repository has stored. */
  synchronize(): Promise<void>;
  /** Applies `changes` in memory, then stores them if the disk allows. */
  save(changes: Partial<FeedContent>): Promise<void>;
}

const storedStatusSchema = z.object({
  status: z.object({
    lastAttemptAt: z.number().optional(),
    lastSuccessAt: z.number().optional(),
    lastError: z.string().optional(),
    isPartial: z.boolean().optional(),
    hasSkippedRecords: z.boolean().optional(),
    consecutiveFailureCount: z.int().min(0),
  }),
  unresolvedIds: z.array(z.string()).readonly(),
  /** The `changedAt` of the list that `status` describes. */
  listChangedAt: z.number().optional(),
});

type StoredStatus = z.infer<typeof storedStatusSchema>;

/** Returns a text that is equal for equal values, whatever the order of their keys. */
function serializeStatus(storedStatus: StoredStatus | undefined): string | undefined {
  return storedStatus && JSON.stringify(storedStatusSchema.parse(storedStatus));
}

export function createFeedRecord(
  { storage, fileStorage }: Pick<HeadlessServices, "storage" | "fileStorage">,
  feedId: FeedId,
): FeedRecord {
  const cache = createIncidentCache(fileStorage, feedId);
  const statusValue = createStoredValue({
    storage,
    key: `incident-status.${feedId}`,
    version: 1,
    schema: storedStatusSchema,
  });
  let content: FeedContent = {
    list: undefined,
    status: { consecutiveFailureCount: 0 },
    unresolvedIds: [],
  };
  let hasReadCache = false;
  // What storage held when it was last read or written. A difference is another writer's work;
  // comparing times instead would fail when the clock is set back.
  let knownStatusText: string | undefined;
  let knownListChangedAt: Timestamp | undefined;

  async function adoptStoredList(): Promise<void> {
    const list = await cache.read();
    hasReadCache = true;
    if (!list || list.changedAt === knownListChangedAt) return;
    knownListChangedAt = list.changedAt;
    content = { ...content, list, status: { ...content.status, lastSuccessAt: list.changedAt } };
  }

  async function synchronize(): Promise<void> {
    const stored = await statusValue.read();
    const storedText = serializeStatus(stored);
    const hasChanged = stored !== undefined && storedText !== knownStatusText;
    if (!hasReadCache || (hasChanged && stored.listChangedAt !== knownListChangedAt)) {
      await adoptStoredList();
    }
    if (!hasChanged) return;
    knownStatusText = storedText;
    // A success whose list was lost or never saved must not make an older list look current.
    const { lastSuccessAt } =
      stored.listChangedAt === content.list?.changedAt ? stored.status : content.status;
    const status = { ...stored.status, lastSuccessAt };
    content = { ...content, status, unresolvedIds: stored.unresolvedIds };
  }

  async function save(changes: Partial<FeedContent>): Promise<void> {
    content = { ...content, ...changes };
    const { list, status, unresolvedIds } = content;
    if (changes.list && changes.list.changedAt !== knownListChangedAt) {
      if (await cache.write(changes.list)) knownListChangedAt = changes.list.changedAt;
    }
    const stored = { status, unresolvedIds, listChangedAt: list?.changedAt };
    if (await statusValue.write(stored)) knownStatusText = serializeStatus(stored);
  }

  return { getContent: () => content, synchronize, save };
}
