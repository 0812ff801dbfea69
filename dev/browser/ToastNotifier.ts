import Toast from "react-native-toast-message";

import type { AlertChannel, NotificationTarget } from "../../src/models/notification";
import type { PermissionStatus } from "../../src/models/permission";
import type {
  Notifier,
  ReminderNotification,
  SummaryNotification,
} from "../../src/services/Notifier";
import type { Unsubscribe } from "../../src/services/Unsubscribe";

const VISIBILITY_DURATION_MS = 8_000;

/** Shows each notification as a tappable toast. */
export class ToastNotifier implements Notifier {
  permission: PermissionStatus;
  private readonly tapHandlers = new Set<(target: NotificationTarget) => void>();
  private readonly reminderTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(permission: PermissionStatus) {
    this.permission = permission;
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === "undetermined") this.permission = "granted";
    return this.permission;
  }

  async listBlockedChannels(): Promise<AlertChannel[]> {
    return [];
  }

  async notify(title: string, body: string, incidentId: string): Promise<void> {
    this.showToast(title, body, { kind: "incident", incidentId });
  }

  async notifySummary({ title, body, channel, target }: SummaryNotification): Promise<void> {
    if (channel !== "silent") this.showToast(title, body, target);
  }

  async scheduleReminder(reminder: ReminderNotification): Promise<void> {
    const { id, title, body, noradId, triggerAt } = reminder;
    const timer = setTimeout(() => {
      this.reminderTimers.delete(id);
      this.showToast(title, body, { kind: "spacecraft", noradId });
    }, triggerAt - Date.now());
    this.reminderTimers.set(id, timer);
  }

  async cancelReminder(id: string): Promise<void> {
    clearTimeout(this.reminderTimers.get(id));
    this.reminderTimers.delete(id);
  }

  async listReminderIds(): Promise<string[]> {
    return [...this.reminderTimers.keys()];
  }

  onTap(handler: (target: NotificationTarget) => void): Unsubscribe {
    this.tapHandlers.add(handler);
    return () => this.tapHandlers.delete(handler);
  }

  private showToast(title: string, body: string, target: NotificationTarget): void {
    Toast.show({
      type: "info",
      text1: title,
      text2: body,
      visibilityTime: VISIBILITY_DURATION_MS,
      onPress: () => {
        Toast.hide();
        this.tapHandlers.forEach((handler) => handler(target));
      },
    });
  }
}
