import { getDistanceKm } from "../lib/geo/sphere";
import { logFailure, runDetached } from "../lib/logging";
import { hasIntervalElapsed } from "../lib/time";
import type { AlertSnapshots } from "../models/alert";
import type { Coordinate } from "../models/geo";
import { FEED_IDS } from "../models/incident";
import type { PermissionStatus } from "../models/permission";
import type { Settings } from "../models/settings";
import { MINUTE_MS, type Timestamp } from "../models/time";
import type { IncidentState } from "../stores/incidentStore";
import { getAlertRepository } from "./alertRepository";
import type { Poller, PollerContext } from "./Poller";
import { runAlertCheck } from "./runAlertCheck";

const RETRY_INTERVAL_MS = MINUTE_MS;
// A shorter move waits for the next poll.
const MIN_MOVE_KM = 0.25;

export interface AlertPoller extends Poller {
  /** Loads the last check times and the notified incidents, which a background check can change. */
  loadStoredState(): Promise<void>;
  /** Opens the system prompt, where the system still allows one. */
  requestNotificationPermission(): Promise<PermissionStatus>;
  /** Resolves with false when the system would discard the notification. */
  sendTestAlert(): Promise<boolean>;
}

interface CheckedState {
  settings: Settings;
  position: Coordinate | undefined;
  incidents: IncidentState;
  checkedAt: Timestamp;
}

function listSnapshots(state: IncidentState): AlertSnapshots {
  const snapshots: AlertSnapshots = {};
  for (const feedId of FEED_IDS) {
    const incidents = state.incidentsByFeed[feedId];
    const status = state.statusByFeed[feedId];
    const unresolvedIds = state.unresolvedIdsByFeed[feedId] ?? [];
    if (incidents && status) snapshots[feedId] = { incidents, status, unresolvedIds };
  }
  return snapshots;
}

function hasMoved(from: Coordinate | undefined, to: Coordinate | undefined): boolean {
  return from && to ? getDistanceKm(from, to) >= MIN_MOVE_KM : from !== to;
}

export function createAlertPoller({ services, stores }: PollerContext): AlertPoller {
  const { notifier, backgroundScheduler } = services;
  const repository = getAlertRepository(services);
  let checkedState: CheckedState | undefined;
  let hasUndeliveredAlerts = false;
  /** The value of `alertsOn` that the background task's registration reflects. */
  let registeredAlertsOn: boolean | undefined;

  async function loadStoredState(): Promise<void> {
    const [checkTimes = {}, incidents] = await repository.runExclusive(() =>
      Promise.all([repository.checkTimes.read(), repository.notifiedIncidents.read()]),
    );
    const { notifiedIncidents } = stores.alerts.getState();
    const changedIncidents = incidents?.some((item) => notifiedIncidents[item.id] !== item)
      ? Object.fromEntries(incidents.map((incident) => [incident.id, incident]))
      : notifiedIncidents;
    stores.alerts.setState({ checkTimes, notifiedIncidents: changedIncidents });
  }

  async function readNotificationAccess(): Promise<void> {
    const notificationPermission = await notifier.getPermission();
    const blockedChannels = await notifier.listBlockedChannels();
    stores.alerts.setState({ notificationPermission, blockedChannels });
  }

  async function updateRegistration(): Promise<void> {
    const { alertsOn } = stores.settings.getState().settings;
    registeredAlertsOn = alertsOn;
    try {
      const isBackgroundAvailable = await backgroundScheduler.isAvailable();
      stores.alerts.setState({ isBackgroundAvailable });
      if (!isBackgroundAvailable) return;
      await (alertsOn ? backgroundScheduler.register() : backgroundScheduler.unregister());
    } catch (error) {
      logFailure(`Updating the background task for alertsOn=${alertsOn}`, error);
      stores.alerts.setState({ isBackgroundAvailable: false });
    }
  }

  function isCheckDue(nowMs: Timestamp): boolean {
    const { settings } = stores.settings.getState();
    if (checkedState?.settings !== settings) return true;
    if (!settings.alertsOn) return false;
    const { incidentsByFeed, statusByFeed } = stores.incidents.getState();
    return (
      incidentsByFeed !== checkedState.incidents.incidentsByFeed ||
      statusByFeed !== checkedState.incidents.statusByFeed ||
      hasMoved(checkedState.position, stores.location.getState().position) ||
      (hasUndeliveredAlerts && hasIntervalElapsed(checkedState.checkedAt, RETRY_INTERVAL_MS, nowMs))
    );
  }

  async function checkAlerts(nowMs: Timestamp): Promise<void> {
    const { settings } = stores.settings.getState();
    const { position } = stores.location.getState();
    const incidents = stores.incidents.getState();
    checkedState = { settings, position, incidents, checkedAt: nowMs };
    const snapshots = listSnapshots(incidents);
    ({ hasUndeliveredAlerts } = await runAlertCheck(services, { settings, position, snapshots }));
    await loadStoredState();
    await readNotificationAccess();
  }

  /** The scheduler stops in the background, but a poll that it started can still finish there. */
  function checkRemainingResults(): void {
    if (stores.device.getState().isForeground || !checkedState || !isCheckDue(Date.now())) return;
    runDetached("Checking alerts after leaving the foreground", checkAlerts(Date.now()));
  }

  stores.incidents.subscribe(checkRemainingResults);
  stores.device.subscribe(({ isForeground }, previous) => {
    checkRemainingResults();
    if (!isForeground || previous.isForeground) return;
    // Permissions change in system settings, so each return reads them and checks again.
    checkedState = undefined;
    registeredAlertsOn = undefined;
  });

  return {
    restore: loadStoredState,
    tasks: [
      { name: "alert check", isDue: isCheckDue, run: checkAlerts },
      {
        name: "background task registration",
        isDue: () => registeredAlertsOn !== stores.settings.getState().settings.alertsOn,
        run: updateRegistration,
      },
    ],
    loadStoredState,

    async requestNotificationPermission() {
      const notificationPermission = await notifier.requestPermission();
      stores.alerts.setState({ notificationPermission });
      checkedState = undefined;
      return notificationPermission;
    },

    async sendTestAlert() {
      await readNotificationAccess();
      const { notificationPermission, blockedChannels } = stores.alerts.getState();
      if (notificationPermission !== "granted" || blockedChannels.includes("serious")) return false;
      await notifier.notifySummary({
        id: "test-alert",
        title: "Test alert",
        body: "This is only a test. A serious warning near you will look and sound like this.",
        channel: "serious",
        target: { kind: "alert-settings" },
      });
      return true;
    },
  };
}
