import { z } from "zod";

import { describeFeedError, FeedError } from "../feeds/FeedError";
import { hasIntervalElapsed } from "../lib/time";
import { ELEMENT_GROUPS, type ElementGroup } from "../models/spacecraft";
import { HOUR_MS, MINUTE_MS, type Timestamp } from "../models/time";
import type { ElementGroupStatus } from "../stores/spacecraftStore";

export const REFRESH_INTERVAL_MS = 12 * HOUR_MS;
// CelesTrak allows one download per update, and blocks addresses that continue after an error.
const UPDATE_CYCLE_MS = 2 * HOUR_MS;
const RECONNECT_DELAY_MS = 2 * MINUTE_MS;

const attemptSchema = z.object({
  attemptedAt: z.number(),
  /**
   * `sent`: the server may have counted the request, so this group waits for the next update.
   * `rejected`: the server answered with an error, so every group waits.
   * `unreachable`: the request never reached the server.
   */
  outcome: z.enum(["sent", "rejected", "unreachable"]),
  reason: z.string().optional(),
});

export const attemptsSchema = z.partialRecord(z.enum(ELEMENT_GROUPS), attemptSchema);

export type Attempt = z.infer<typeof attemptSchema>;
export type Attempts = z.infer<typeof attemptsSchema>;

export function classifyFailure(
  error: unknown,
  hasReceivedData: boolean,
): Pick<Attempt, "outcome" | "reason"> {
  const reason = describeFeedError(error);
  const kind = error instanceof FeedError ? error.kind : undefined;
  if (kind === "network" && !hasReceivedData) return { outcome: "unreachable", reason };
  return { outcome: kind === "network" || kind === "timeout" ? "sent" : "rejected", reason };
}

function getRetryDelayMs({ outcome }: Attempt): number {
  return outcome === "unreachable" ? RECONNECT_DELAY_MS : UPDATE_CYCLE_MS;
}

/** Returns what prevents a download of `group` at `nowMs`, or undefined when one is allowed. */
export function findDownloadRestriction(
  group: ElementGroup,
  attempts: Attempts,
  nowMs: Timestamp,
): ElementGroupStatus["failure"] {
  const rejections = Object.values(attempts).filter(({ outcome }) => outcome === "rejected");
  const attempt = [...rejections, attempts[group]].find(
    (candidate) =>
      candidate && !hasIntervalElapsed(candidate.attemptedAt, getRetryDelayMs(candidate), nowMs),
  );
  return (
    attempt && {
      reason: attempt.reason ?? "The last download wasn't saved",
      retryAt: attempt.attemptedAt + getRetryDelayMs(attempt),
      canRetryNow: attempt.outcome === "unreachable",
    }
  );
}
