import { z } from "zod";

import { parseElements } from "../feeds/orbits/parseElements";
import { logFailure } from "../lib/logging";
import { createCoreCatalog } from "../lib/orbit/catalog";
import { hasIntervalElapsed, yieldToEventLoop } from "../lib/time";
import { ELEMENT_GROUPS, type ElementGroup, type Spacecraft } from "../models/spacecraft";
import type { Timestamp } from "../models/time";
import { createStoredValue, type StoredValue } from "../services/storedValue";
import type { ElementGroupStatus } from "../stores/spacecraftStore";
import type { PollerContext } from "./Poller";
import type { PollingTask } from "./scheduler";
import {
  attemptsSchema,
  classifyFailure,
  findDownloadRestriction,
  REFRESH_INTERVAL_MS,
  type Attempt,
  type Attempts,
} from "./spacecraftDownloadPolicy";

const cacheSchema = z.object({ body: z.string(), fetchedAt: z.number() });

type ElementCache = StoredValue<z.infer<typeof cacheSchema>>;

export interface SpacecraftLoader {
  restoreAttempts(): Promise<void>;
  /** Allows the requests that never reached the server to be repeated at the next tick. */
  retry(): void;
  task: PollingTask;
}

/** Fills the catalogue from the cache and from CelesTrak, one group at a time. */
export function createSpacecraftLoader({ services, stores }: PollerContext): SpacecraftLoader {
  const storedAttempts = createStoredValue({
    storage: services.storage,
    key: "element-attempts",
    version: 1,
    schema: attemptsSchema,
  });
  const caches = Object.fromEntries(
    ELEMENT_GROUPS.map((group) => [group, createCache(group)]),
  ) as Record<ElementGroup, ElementCache>;
  const coreRecords: Partial<Record<ElementGroup, Spacecraft[]>> = {};
  let attempts: Attempts = {};

  function createCache(group: ElementGroup): ElementCache {
    const key = `elements-${group}`;
    return createStoredValue({
      storage: services.fileStorage,
      key,
      version: 1,
      schema: cacheSchema,
    });
  }

  function getStatus(group: ElementGroup): ElementGroupStatus {
    return stores.spacecraft.getState().groupStatuses[group];
  }

  function updateStatus(group: ElementGroup, changes: Partial<ElementGroupStatus>): void {
    stores.spacecraft.setState(({ groupStatuses }) => ({
      groupStatuses: { ...groupStatuses, [group]: { ...groupStatuses[group], ...changes } },
    }));
  }

  function publishRecords(group: ElementGroup, records: Spacecraft[], fetchedAt: Timestamp): void {
    let { coreCatalog, starlinkCatalog } = stores.spacecraft.getState();
    if (group === "starlink") {
      starlinkCatalog = records;
    } else {
      coreRecords[group] = records;
      coreCatalog = createCoreCatalog(ELEMENT_GROUPS.flatMap((id) => coreRecords[id] ?? []));
    }
    const catalog = coreCatalog.concat(starlinkCatalog);
    stores.spacecraft.setState({ catalog, coreCatalog, starlinkCatalog });
    updateStatus(group, { fetchedAt });
  }

  function isNeeded(group: ElementGroup): boolean {
    const { layers } = stores.settings.getState().settings;
    if (group === "starlink") return layers.starlink;
    return layers.spacecraft || stores.selection.getState().selection?.kind === "spacecraft";
  }

  function isRestoreDue(group: ElementGroup): boolean {
    return getStatus(group).phase === "pending" && isNeeded(group);
  }

  function isExpired(group: ElementGroup, nowMs: Timestamp): boolean {
    const { phase, fetchedAt } = getStatus(group);
    return phase === "settled" && hasIntervalElapsed(fetchedAt, REFRESH_INTERVAL_MS, nowMs);
  }

  function isDownloadDue(group: ElementGroup, nowMs: Timestamp): boolean {
    const { isOnline, isForeground } = stores.device.getState();
    const isAllowed = isOnline && isForeground && isNeeded(group);
    return isAllowed && isExpired(group, nowMs) && !findDownloadRestriction(group, attempts, nowMs);
  }

  async function restoreGroup(group: ElementGroup): Promise<void> {
    try {
      const cache = await caches[group].read();
      if (!cache) return;
      const { records } = await parseElements(group, cache.body, (parsedFraction) =>
        updateStatus(group, { phase: "parsing", parsedFraction }),
      );
      publishRecords(group, records, cache.fetchedAt);
    } catch (error) {
      logFailure(`Restoring element group "${group}"`, error);
    } finally {
      updateStatus(group, { phase: "settled" });
    }
  }

  async function recordAttempt(group: ElementGroup, attempt: Attempt): Promise<void> {
    attempts = { ...attempts, [group]: attempt };
    await storedAttempts.write(attempts);
  }

  async function downloadGroup(group: ElementGroup): Promise<void> {
    const attemptedAt = Date.now();
    updateStatus(group, { phase: "downloading", receivedByteCount: 0, failure: undefined });
    // Saved first, so that a process that ends during the request cannot repeat it.
    await recordAttempt(group, { attemptedAt, outcome: "sent" });
    try {
      const { records, body } = await services.feeds.orbits.fetch({
        group,
        onDownloadProgress: (receivedByteCount) => updateStatus(group, { receivedByteCount }),
        onParseProgress: (parsedFraction) =>
          updateStatus(group, { phase: "parsing", parsedFraction }),
      });
      publishRecords(group, records, attemptedAt);
      if (group === "starlink") await yieldToEventLoop();
      await caches[group].write({ body, fetchedAt: attemptedAt });
    } catch (error) {
      const hasReceivedData = Boolean(getStatus(group).receivedByteCount);
      await recordAttempt(group, { attemptedAt, ...classifyFailure(error, hasReceivedData) });
    } finally {
      updateStatus(group, { phase: "settled" });
    }
  }

  function publishFailures(nowMs: Timestamp): void {
    for (const group of ELEMENT_GROUPS) {
      const restriction = findDownloadRestriction(group, attempts, nowMs);
      updateStatus(group, { failure: isExpired(group, nowMs) ? restriction : undefined });
    }
  }

  async function loadDueGroups(): Promise<void> {
    for (const group of ELEMENT_GROUPS) {
      if (isRestoreDue(group)) await restoreGroup(group);
    }
    for (const group of ELEMENT_GROUPS) {
      if (isDownloadDue(group, Date.now())) await downloadGroup(group);
    }
    publishFailures(Date.now());
  }

  return {
    async restoreAttempts() {
      attempts = (await storedAttempts.read()) ?? {};
    },
    retry() {
      attempts = Object.fromEntries(
        Object.entries(attempts).filter(([, { outcome }]) => outcome !== "unreachable"),
      );
      publishFailures(Date.now());
    },
    task: {
      name: "orbital elements",
      isDue: (nowMs) =>
        ELEMENT_GROUPS.some((group) => isRestoreDue(group) || isDownloadDue(group, nowMs)),
      run: loadDueGroups,
    },
  };
}
