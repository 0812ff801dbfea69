import type { AlertChannel, NotificationTarget } from "../models/notification";
import type { PermissionStatus } from "../models/permission";
import type { Timestamp } from "../models/time";
import type { Unsubscribe } from "./Unsubscribe";

export interface SummaryNotification {
  /** A later summary with the same `id` replaces this one. */
  id: string;
  title: string;
  body: string;
  channel: AlertChannel;
  target: NotificationTarget;
}

export interface ReminderNotification {
  id: string;
  title: string;
  body: string;
  noradId: number;
  triggerAt: Timestamp;
}

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves with the Android channels that the user has turned off in system settings. */
  listBlockedChannels(): Promise<AlertChannel[]>;
  notify(title: string, body: string, incidentId: string, channel?: AlertChannel): Promise<void>;
  notifySummary(summary: SummaryNotification): Promise<void>;
  scheduleReminder(reminder: ReminderNotification): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** The system keeps scheduled reminders across launches. */
  listReminderIds(): Promise<string[]>;
  /** Also reports the tap that launched the app. */
  onTap(handler: (target: NotificationTarget) => void): Unsubscribe;
}
