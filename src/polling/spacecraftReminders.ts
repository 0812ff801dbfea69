import { describePassDirections, describePassVisibility } from "../lib/format/passes";
import { formatClockTime } from "../lib/format/times";
import { createReminderId, REMINDER_LEAD_MS } from "../lib/orbit/reminders";
import type { Pass } from "../models/spacecraft";
import type { PollerContext } from "./Poller";

export type ReminderOutcome = "scheduled" | "permission-refused" | "too-late";

export interface PassReminders {
  /** Reads the scheduled reminders from the system into the store. */
  refreshReminders(): Promise<void>;
  /** Asks for notification permission if necessary. */
  scheduleReminder(spacecraftName: string, pass: Pass): Promise<ReminderOutcome>;
  cancelReminder(reminderId: string): Promise<void>;
}

export function createPassReminders({ services, stores }: PollerContext): PassReminders {
  const { notifier } = services;

  async function refreshReminders(): Promise<void> {
    stores.spacecraft.setState({ reminderIds: await notifier.listReminderIds() });
  }

  return {
    refreshReminders,

    async scheduleReminder(spacecraftName, pass) {
      if ((await notifier.requestPermission()) !== "granted") return "permission-refused";
      const triggerAt = pass.riseAt - REMINDER_LEAD_MS;
      if (triggerAt <= Date.now()) return "too-late";
      await notifier.scheduleReminder({
        id: createReminderId(pass),
        // The system can delay an inexact alarm, so the title gives a clock time.
        title: `${spacecraftName} passes over at ${formatClockTime(pass.riseAt)}`,
        body: `${describePassDirections(pass)}. ${describePassVisibility(pass)}.`,
        noradId: pass.noradId,
        triggerAt,
      });
      await refreshReminders();
      return "scheduled";
    },

    async cancelReminder(reminderId) {
      await notifier.cancelReminder(reminderId);
      await refreshReminders();
    },
  };
}
