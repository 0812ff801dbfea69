/** Records notifications and reminders instead of showing them. */
export class FakeNotifier {
  notifications = [];
  summaries = [];
  reminders = new Map();
  permission = "granted";
  /** The user's answer to the next system prompt. */
  promptAnswer = "granted";
  tapHandlers = new Set();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === "undetermined") this.permission = this.promptAnswer;
    return this.permission;
  }

  async notify(title, body, incidentId, channel = "ordinary") {
    this.notifications.push({ title, body, incidentId, channel });
  }

  async notifySummary(summary) {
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
    return () => this.tapHandlers.delete(handler);
  }

  tap(target) {
    this.tapHandlers.forEach((handler) => handler(target));
  }
}
