// The rules that keep requests within both providers' limits, as functions of one stored value.
import { z } from "zod";

import { hasIntervalElapsed } from "../../lib/time";
import { DAY_MS, MINUTE_MS, SECOND_MS, type Timestamp } from "../../models/time";
import type { ProviderId } from "./aircraftQuery";

export const REQUEST_SPACING_MS = 1_100;
const BACKOFF_MS = 30 * SECOND_MS;
const SUSPENSION_MS = 15 * MINUTE_MS;
const FALLBACK_POLL_INTERVAL_MS = 30 * SECOND_MS;
// adsb.lol allows 500 a day per IP address, which other devices may share.
const FALLBACK_DAILY_REQUEST_LIMIT = 450;
const FAILURE_COUNT_FOR_FALLBACK = 2;

/** A lookup is one request by the user, so it need not wait for the fallback's poll interval. */
export type RequestPurpose = "poll" | "lookup";

const backoffSchema = z.object({
  startedAt: z.number(),
  durationMs: z.number(),
  /** The HTTP status that caused the backoff. */
  status: z.number(),
});

export const providerLimitsSchema = z.object({
  lastAttemptAt: z.number().optional(),
  backoffs: z.object({ "adsb.fi": backoffSchema.optional(), "adsb.lol": backoffSchema.optional() }),
  /** Consecutive failures of adsb.fi. */
  primaryFailureCount: z.number(),
  /** The times of the requests to adsb.lol in the last 24 h, oldest first. */
  fallbackAttemptTimes: z.array(z.number()),
  /** True when the latest response came from adsb.lol. */
  isFallbackActive: z.boolean(),
});

export type ProviderLimits = z.infer<typeof providerLimitsSchema>;

export const INITIAL_LIMITS: ProviderLimits = {
  backoffs: {},
  primaryFailureCount: 0,
  fallbackAttemptTimes: [],
  isFallbackActive: false,
};

function listRecentFallbackAttempts(limits: ProviderLimits, nowMs: Timestamp): Timestamp[] {
  return limits.fallbackAttemptTimes.filter((time) => !hasIntervalElapsed(time, DAY_MS, nowMs));
}

export function isProviderAvailable(
  limits: ProviderLimits,
  providerId: ProviderId,
  purpose: RequestPurpose,
  nowMs: Timestamp,
): boolean {
  const backoff = limits.backoffs[providerId];
  if (backoff && !hasIntervalElapsed(backoff.startedAt, backoff.durationMs, nowMs)) return false;

  const isFallbackDue =
    purpose === "lookup" ||
    hasIntervalElapsed(limits.fallbackAttemptTimes.at(-1), FALLBACK_POLL_INTERVAL_MS, nowMs);
  // While adsb.lol delivers, adsb.fi is retried just before it, so that no poll fails in between.
  if (providerId === "adsb.fi") return isFallbackDue || !limits.isFallbackActive;

  const isPrimaryFailing =
    limits.primaryFailureCount >= FAILURE_COUNT_FOR_FALLBACK ||
    limits.backoffs["adsb.fi"]?.durationMs === SUSPENSION_MS;
  return (
    isPrimaryFailing &&
    isFallbackDue &&
    listRecentFallbackAttempts(limits, nowMs).length < FALLBACK_DAILY_REQUEST_LIMIT
  );
}

export function recordAttempt(
  limits: ProviderLimits,
  providerId: ProviderId,
  nowMs: Timestamp,
): ProviderLimits {
  const fallbackAttemptTimes = listRecentFallbackAttempts(limits, nowMs);
  if (providerId === "adsb.lol") fallbackAttemptTimes.push(nowMs);
  return { ...limits, lastAttemptAt: nowMs, fallbackAttemptTimes };
}

/** Returns `limits` itself when the success changes nothing. */
export function recordSuccess(limits: ProviderLimits, providerId: ProviderId): ProviderLimits {
  if (providerId === "adsb.lol") return { ...limits, isFallbackActive: true };
  if (limits.primaryFailureCount === 0) return limits;
  const backoffs = { "adsb.lol": limits.backoffs["adsb.lol"] };
  return { ...limits, backoffs, primaryFailureCount: 0, isFallbackActive: false };
}

/** Every 4xx `status` backs off, because adsb.fi counts those responses towards a block. */
export function recordFailure(
  limits: ProviderLimits,
  providerId: ProviderId,
  status: number | undefined,
  nowMs: Timestamp,
): ProviderLimits {
  const backoffs = { ...limits.backoffs };
  if (status !== undefined && status >= 400 && status < 500) {
    const durationMs = status === 401 || status === 403 ? SUSPENSION_MS : BACKOFF_MS;
    backoffs[providerId] = { startedAt: nowMs, durationMs, status };
  }
  const primaryFailureCount = limits.primaryFailureCount + (providerId === "adsb.fi" ? 1 : 0);
  return { ...limits, backoffs, primaryFailureCount, isFallbackActive: false };
}
