import { INCIDENT_FEEDS } from "../feeds/incidents/registry";
import { skipBaselines } from "../lib/alerts/baselines";
import { recordCheck } from "../lib/alerts/checkTimes";
import { decideAlerts, EMPTY_ALERT_HISTORY, recordDelivery } from "../lib/alerts/decideAlerts";
import { updateNotifiedIncidents } from "../lib/alerts/notifiedIncidents";
import {
  MAX_INDIVIDUAL_COUNT,
  planNotifications,
  type PlannedNotification,
} from "../lib/alerts/planNotifications";
import { listWatchedLocations } from "../lib/alerts/watchedLocations";
import { logFailure } from "../lib/logging";
import type { AlertSnapshots } from "../models/alert";
import type { Coordinate } from "../models/geo";
import type { Settings } from "../models/settings";
import type { HeadlessServices } from "../services/AppServices";
import type { Notifier } from "../services/Notifier";
import { getAlertRepository, type AlertRepository } from "./alertRepository";

export interface AlertCheckInput {
  settings: Pick<Settings, "alertsOn" | "alertFeeds" | "savedLocations" | "units">;
  position: Coordinate | undefined;
  snapshots: AlertSnapshots;
  /** Present in the background, where one check consists of a call after each feed. */
  backgroundProgress?: { individualCount: number; hasMoreFeeds: boolean };
}

export interface AlertCheckResult {
  /** The number of individual notifications that were shown. */
  individualCount: number;
  /** True when an alert is still due, so that a later check must retry it. */
  hasUndeliveredAlerts: boolean;
}

/** The system discards a forbidden notification without an error, so it must not be attempted. */
async function listPermitted(
  notifier: Notifier,
  notifications: PlannedNotification[],
): Promise<PlannedNotification[]> {
  if (notifications.length === 0) return [];
  try {
    if ((await notifier.getPermission()) !== "granted") return [];
    const blockedChannels = await notifier.listBlockedChannels();
    return notifications.filter(({ channel }) => !blockedChannels.includes(channel));
  } catch (error) {
    logFailure("Reading the notification permission", error);
    return [];
  }
}

/** Resolves with false when `notification` could not be shown. */
async function showNotification(
  notifier: Notifier,
  notification: PlannedNotification,
): Promise<boolean> {
  const { id, isSummary, title, body, channel, target } = notification;
  try {
    if (isSummary) await notifier.notifySummary({ id, title, body, channel, target });
    else await notifier.notify(title, body, id, channel);
    return true;
  } catch (error) {
    logFailure(`Showing notification "${id}"`, error);
    return false;
  }
}

async function saveNotifiedIncidents(
  { notifiedIncidents }: AlertRepository,
  notifications: readonly PlannedNotification[],
  snapshots: AlertSnapshots,
): Promise<void> {
  const addedIncidents = notifications
    .filter(({ target }) => target.kind === "incident")
    .flatMap(({ alerts }) => alerts.slice(0, 1).map(({ incident }) => incident));
  const storedIncidents = (await notifiedIncidents.read()) ?? [];
  const incidents = updateNotifiedIncidents(storedIncidents, addedIncidents, snapshots);
  if (incidents.length > 0) await notifiedIncidents.write(incidents);
}

async function checkExclusively(
  { notifier }: HeadlessServices,
  repository: AlertRepository,
  { settings, position, snapshots, backgroundProgress }: AlertCheckInput,
): Promise<AlertCheckResult> {
  const storedHistory = await repository.history.read();
  const checkTimes = await repository.checkTimes.read();
  if (!settings.alertsOn) {
    // An empty history makes the next enabling take a baseline.
    if (storedHistory || checkTimes) await repository.history.write(EMPTY_ALERT_HISTORY);
    if (checkTimes) await repository.checkTimes.write({});
    return { individualCount: 0, hasUndeliveredAlerts: false };
  }

  const nowMs = Date.now();
  const locations = listWatchedLocations(position, settings.savedLocations);
  // Check times without a history mean that the history was lost, not that alerts are new.
  const isHistoryLost = checkTimes !== undefined || repository.history.hasReadFailed();
  const fallbackHistory = isHistoryLost
    ? { ...EMPTY_ALERT_HISTORY, baselines: skipBaselines(settings.alertFeeds, locations) }
    : EMPTY_ALERT_HISTORY;
  const decision = decideAlerts(storedHistory ?? fallbackHistory, {
    feeds: settings.alertFeeds.map((feedId) => INCIDENT_FEEDS[feedId]),
    snapshots,
    locations,
    nowMs,
  });
  const plannedNotifications = planNotifications(decision, {
    units: settings.units,
    feeds: INCIDENT_FEEDS,
    individualCount: MAX_INDIVIDUAL_COUNT - (backgroundProgress?.individualCount ?? 0),
  });
  const isLastCall = !backgroundProgress?.hasMoreFeeds;
  const notifications = await listPermitted(
    notifier,
    plannedNotifications.filter(({ isSummary }) => isLastCall || !isSummary),
  );

  // The detail is saved before its notification and the log after it, so that a process which
  // ends in between can repeat an alert but cannot lose one.
  await saveNotifiedIncidents(repository, notifications, snapshots);
  const shownNotifications: PlannedNotification[] = [];
  for (const notification of notifications) {
    if (await showNotification(notifier, notification)) shownNotifications.push(notification);
  }
  const deliveredAlerts = shownNotifications.flatMap(({ alerts }) => alerts);
  await repository.history.write(recordDelivery(decision.history, deliveredAlerts, nowMs));

  if (isLastCall && decision.examinedAt !== undefined) {
    const isBackground = backgroundProgress !== undefined;
    await repository.checkTimes.write(
      recordCheck(checkTimes ?? {}, decision.examinedAt, isBackground),
    );
  }
  return {
    individualCount: shownNotifications.filter(({ isSummary }) => !isSummary).length,
    hasUndeliveredAlerts: deliveredAlerts.length < decision.alerts.length,
  };
}

/**
 * Notifies the user of what is due in `input.snapshots`. Calls in one process run one at a time,
 * so the foreground and the background task cannot both notify for one incident.
 */
export function runAlertCheck(
  services: HeadlessServices,
  input: AlertCheckInput,
): Promise<AlertCheckResult> {
  const repository = getAlertRepository(services);
  return repository.runExclusive(() => checkExclusively(services, repository, input));
}
