import type { Pass } from "../../models/spacecraft";
import { MINUTE_MS } from "../../models/time";

export const REMINDER_LEAD_MS = 10 * MINUTE_MS;
// New elements or a new position move a pass by seconds; the next pass is over an hour later.
const SAME_PASS_TOLERANCE_MS = 15 * MINUTE_MS;
const REMINDER_ID_PATTERN = /^pass-(\d+)-(\d+)$/;

/** The id describes the pass, so the system's list of reminders is the only record of them. */
export function createReminderId({ noradId, riseAt }: Pass): string {
  return `pass-${noradId}-${riseAt}`;
}

export function findReminderId(reminderIds: readonly string[], pass: Pass): string | undefined {
  return reminderIds.find((reminderId) => {
    const [, noradId, riseAt] = REMINDER_ID_PATTERN.exec(reminderId) ?? [];
    return (
      Number(noradId) === pass.noradId &&
      Math.abs(Number(riseAt) - pass.riseAt) <= SAME_PASS_TOLERANCE_MS
    );
  });
}
