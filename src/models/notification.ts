export const ALERT_CHANNELS = ["serious", "ordinary", "silent"] as const;

export type AlertChannel = (typeof ALERT_CHANNELS)[number];

/** What a tap on a notification opens. */
export type NotificationTarget =
  | { kind: "incident"; incidentId: string }
  | { kind: "spacecraft"; noradId: number }
  | { kind: "incident-list" }
  | { kind: "alert-settings" };
