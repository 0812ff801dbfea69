/** Records notifications and reminders instead of showing them. */
export class FakeNotifier {
  notifications = [];
  summaries = [];
  reminders = new Map();
  permission = "granted";
  /** The user's answer to the next system prompt. */
  promptAnswer = "granted";
  blockedChannels = [];
  /** While true, showing a notification rejects. */
  isFailing = false;
  /** The tap that launches the app; the next `onTap` handler receives it. */
  launchTarget = undefined;
  tapHandlers = new Set();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === "undetermined") this.permission = this.promptAnswer;
    return this.permission;
  }

  async listBlockedChannels() {
    return this.blockedChannels;
  }

  async notify(title, body, incidentId, channel = "ordinary") {
    if (this.isFailing) throw new Error(`Could not show the notification for "${incidentId}"`);
    this.notifications.push({ title, body, incidentId, channel });
  }

  async notifySummary(summary) {
    if (this.isFailing) throw new Error(`Could not show the summary "${summary.id}"`);
    this.summaries.push(summary);
  }

  async scheduleReminder(reminder) {
    this.reminders.set(reminder.id, reminder);
  }

  async cancelReminder(id) {
    this.reminders.delete(id);
  }

  async listReminderIds() {
    return [...this.reminders.keys()];
  }

  onTap(handler) {
    this.tapHandlers.add(handler);
    if (this.launchTarget) handler(this.launchTarget);
    this.launchTarget = undefined;
    return () => this.tapHandlers.delete(handler);
  }

  tap(target) {
    this.tapHandlers.forEach((handler) => handler(target));
  }
}
