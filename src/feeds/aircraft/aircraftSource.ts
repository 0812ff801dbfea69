import { createSerialQueue } from "../../lib/serialQueue";
import { hasIntervalElapsed, waitForDelay } from "../../lib/time";
import { SECOND_MS, type Timestamp } from "../../models/time";
import { createStoredValue } from "../../services/storedValue";
import { FeedError } from "../FeedError";
import type { FeedDependencies, FeedSource } from "../FeedSource";
import { createQueryUrl, isValidQuery, type AircraftQuery, type ProviderId } from "./aircraftQuery";
import { parseAircraftBody, type AircraftResult } from "./parseAircraftBody";
import {
  INITIAL_LIMITS,
  isProviderAvailable,
  providerLimitsSchema,
  recordAttempt,
  recordFailure,
  recordSuccess,
  REQUEST_SPACING_MS,
  type ProviderLimits,
  type RequestPurpose,
} from "./providerLimits";

const PROVIDER_IDS: readonly ProviderId[] = ["adsb.fi", "adsb.lol"];
const TIMEOUT_MS = 8 * SECOND_MS;

export interface AircraftSource extends FeedSource<AircraftQuery, AircraftResult> {
  /** Like `fetch`, for a single request by the user. */
  lookUp(query: AircraftQuery): Promise<AircraftResult>;
  /** Returns true when `fetch` would send a request at `nowMs`, without waiting or refusing. */
  canFetch(nowMs: Timestamp): boolean;
}

/** Returns adsb.fi with the adsb.lol fallback, behind one paced queue. */
export function createAircraftSource({ httpClient, storage }: FeedDependencies): AircraftSource {
  const storedLimits = createStoredValue({
    storage,
    key: "aircraft-provider-limits",
    version: 1,
    schema: providerLimitsSchema,
  });
  const enqueue = createSerialQueue();
  let limits = INITIAL_LIMITS;
  let hasReadLimits = false;

  function updateLimits(nextLimits: ProviderLimits): void {
    if (nextLimits === limits) return;
    limits = nextLimits;
    void storedLimits.write(limits);
  }

  async function waitForRequestSpacing(): Promise<void> {
    if (limits.lastAttemptAt === undefined) return;
    const remainingMs = REQUEST_SPACING_MS - Math.abs(Date.now() - limits.lastAttemptAt);
    if (remainingMs > 0) await waitForDelay(remainingMs);
  }

  async function request(providerId: ProviderId, query: AircraftQuery): Promise<AircraftResult> {
    await waitForRequestSpacing();
    updateLimits(recordAttempt(limits, providerId, Date.now()));
    const url = createQueryUrl(providerId, query);
    try {
      const body = await httpClient.getText({ url, timeoutMs: TIMEOUT_MS });
      const result = parseAircraftBody(body, url);
      updateLimits(recordSuccess(limits, providerId));
      return result;
    } catch (error) {
      const status = error instanceof FeedError ? error.status : undefined;
      updateLimits(recordFailure(limits, providerId, status, Date.now()));
      throw error;
    }
  }

  async function requestFromAnyProvider(
    query: AircraftQuery,
    purpose: RequestPurpose,
  ): Promise<AircraftResult> {
    if (!isValidQuery(query)) throw new RangeError(`Invalid query ${JSON.stringify(query)}`);
    if (!hasReadLimits) limits = (await storedLimits.read()) ?? limits;
    hasReadLimits = true;

    let lastError: unknown = new FeedError(
      "http-status",
      `No provider accepts a ${query.kind} query during the backoff`,
      limits.backoffs["adsb.fi"]?.status,
    );
    for (const providerId of PROVIDER_IDS) {
      if (!isProviderAvailable(limits, providerId, purpose, Date.now())) continue;
      try {
        return await request(providerId, query);
      } catch (error) {
        lastError = error;
      }
    }
    throw lastError;
  }

  return {
    fetch: (query) => enqueue(() => requestFromAnyProvider(query, "poll")),
    lookUp: (query) => enqueue(() => requestFromAnyProvider(query, "lookup")),
    canFetch: (nowMs) =>
      hasIntervalElapsed(limits.lastAttemptAt, REQUEST_SPACING_MS, nowMs) &&
      PROVIDER_IDS.some((providerId) => isProviderAvailable(limits, providerId, "poll", nowMs)),
  };
}
