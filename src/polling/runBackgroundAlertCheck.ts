import { listWatchedLocations } from "../lib/alerts/watchedLocations";
import { logFailure } from "../lib/logging";
import type { AlertSnapshots } from "../models/alert";
import type { UserPosition } from "../models/geo";
import type { Settings } from "../models/settings";
import type { HeadlessServices } from "../services/AppServices";
import { createSettingsStore } from "../stores/settingsStore";
import { createIncidentRepository } from "./incidentRepository";
import { createStoredPosition } from "./lastPosition";
import { runAlertCheck } from "./runAlertCheck";
import { listWatchedFeedIds } from "./watchedFeeds";

async function readSettings(services: HeadlessServices): Promise<Settings> {
  const store = createSettingsStore(services);
  await store.getState().restoreSettings();
  return store.getState().settings;
}

/** Returns the system's last known position, or else the one that the app last stored. */
async function readPosition(services: HeadlessServices): Promise<UserPosition | undefined> {
  const storedPosition = createStoredPosition(services.storage);
  const savedPosition = (await storedPosition.read()) ?? undefined;
  try {
    const { foreground } = await services.location.getPermissions();
    if (foreground !== "granted") return undefined;
    const position = await services.location.getLastKnownPosition();
    if (!position) return savedPosition;
    await storedPosition.write(position);
    return position;
  } catch (error) {
    logFailure("Reading the position for a background check", error);
    return savedPosition;
  }
}

/** Runs one check with no user interface. It notifies and saves after each feed. */
export async function runBackgroundAlertCheck(services: HeadlessServices): Promise<void> {
  const { alertsOn, disclaimerAccepted, alertFeeds, savedLocations } = await readSettings(services);
  if (!alertsOn || !disclaimerAccepted) return;
  const position = await readPosition(services);
  const locations = listWatchedLocations(position, savedLocations);
  const feedIds = listWatchedFeedIds(alertFeeds, locations);
  const incidentRepository = createIncidentRepository(services);

  const snapshots: AlertSnapshots = {};
  let individualCount = 0;
  for (const [index, feedId] of feedIds.entries()) {
    snapshots[feedId] = await incidentRepository.refreshFeed(feedId, locations);
    // The user can open the app and change the settings during a request.
    const settings = await readSettings(services);
    if (!settings.alertsOn) return;
    const backgroundProgress = { individualCount, hasMoreFeeds: index < feedIds.length - 1 };
    const input = { settings, position, snapshots, backgroundProgress };
    individualCount += (await runAlertCheck(services, input)).individualCount;
  }
}
