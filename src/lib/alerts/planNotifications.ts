import { USER_LOCATION_ID, type Alert } from "../../models/alert";
import type { FeedId } from "../../models/incident";
import type { AlertChannel, NotificationTarget } from "../../models/notification";
import type { UnitSystem } from "../../models/settings";
import { describeProximity } from "../format/incidents";
import { formatCount, formatInteger } from "../format/quantities";
import type { AlertDecision } from "./decideAlerts";
import { getAlertChannel } from "./levels";

export const MAX_INDIVIDUAL_COUNT = 3;
const MAX_SUMMARY_LINE_COUNT = 6;
const ROUTINE_SUMMARY_ID = "routine-summary";

export interface PlannedNotification {
  /** An incident's id, or the id of a summary. */
  id: string;
  isSummary: boolean;
  title: string;
  body: string;
  channel: AlertChannel;
  target: NotificationTarget;
  /** The alerts that are delivered once this notification has been shown. */
  alerts: Alert[];
}

interface PlanOptions {
  units: UnitSystem;
  feeds: Record<FeedId, { shortName: string }>;
  /** The number of individual notifications that the check may still send. */
  individualCount: number;
}

function describeMatches({ matches }: Alert, units: UnitSystem): string {
  return matches.map((match) => describeProximity(match, units, match.location.name)).join(", ");
}

function planIndividual(alert: Alert, { units, feeds }: PlanOptions): PlannedNotification {
  const { incident, isUpgrade } = alert;
  const levelText = isUpgrade ? `Upgraded: ${incident.levelLabel}` : incident.levelLabel;
  return {
    id: incident.id,
    isSummary: false,
    title: incident.title,
    body: [levelText, describeMatches(alert, units), feeds[incident.feedId].shortName].join(" · "),
    channel: getAlertChannel(incident),
    target: { kind: "incident", incidentId: incident.id },
    alerts: [alert],
  };
}

function formatSummaryLine(alert: Alert, units: UnitSystem): string {
  const { title, levelLabel, isRoutine } = alert.incident;
  const heading = isRoutine || title.includes(levelLabel) ? title : `${levelLabel}: ${title}`;
  return `${heading} · ${describeMatches(alert, units)}`;
}

function planSummary(
  id: string,
  title: string,
  alerts: Alert[],
  units: UnitSystem,
): PlannedNotification[] {
  const [worstAlert] = alerts;
  if (!worstAlert) return [];
  const { incident } = worstAlert;
  const lines = alerts
    .slice(0, MAX_SUMMARY_LINE_COUNT)
    .map((alert) => formatSummaryLine(alert, units));
  if (alerts.length > lines.length) {
    lines.push(`and ${formatInteger(alerts.length - lines.length)} more`);
  }
  // The incident list opens on the user's surroundings, which omit a distant saved location.
  const isNearUser = worstAlert.matches.some(({ location }) => location.id === USER_LOCATION_ID);
  const target: NotificationTarget = isNearUser
    ? { kind: "incident-list" }
    : { kind: "incident", incidentId: incident.id };
  const channel = getAlertChannel(incident);
  return [{ id, isSummary: true, title, body: lines.join("\n"), channel, target, alerts }];
}

/** Returns the individual notifications, a summary of the remainder and the routine summary. */
export function planNotifications(
  { alerts, routineCount }: Pick<AlertDecision, "alerts" | "routineCount">,
  options: PlanOptions,
): PlannedNotification[] {
  const { units, individualCount } = options;
  const audibleAlerts = alerts.filter(({ incident }) => !incident.isRoutine);
  const remainingAlerts = audibleAlerts.slice(individualCount);
  return [
    ...audibleAlerts.slice(0, individualCount).map((alert) => planIndividual(alert, options)),
    // The id is unique, because replacing an unread summary would hide the incidents that it names.
    ...planSummary(
      `summary:${remainingAlerts[0]?.incident.id}`,
      `${formatCount(remainingAlerts.length, "more incident")} nearby`,
      remainingAlerts,
      units,
    ),
    ...planSummary(
      ROUTINE_SUMMARY_ID,
      `${formatCount(routineCount, "minor incident")} nearby`,
      alerts.filter(({ incident }) => incident.isRoutine),
      units,
    ),
  ];
}
