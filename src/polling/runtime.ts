import { logFailure } from "../lib/logging";
import type { AppServices } from "../services/AppServices";
import type { Unsubscribe } from "../services/Unsubscribe";
import { createStores, type Stores } from "../stores/stores";
import { createAircraftPoller, type AircraftPoller } from "./aircraftPoller";
import { createAlertPoller, type AlertPoller } from "./alertPoller";
import { createIncidentPoller, type IncidentPoller } from "./incidentPoller";
import { createLocationTracker, type LocationTracker } from "./locationTracker";
import type { Poller } from "./Poller";
import { createScheduler, type PollingTask } from "./scheduler";
import { createSpacecraftPoller, type SpacecraftPoller } from "./spacecraftPoller";
import { createWeatherPoller } from "./weatherPoller";

/** Everything below the components: one instance per mounted app. */
export interface Runtime {
  services: AppServices;
  stores: Stores;
  location: LocationTracker;
  aircraft: AircraftPoller;
  incidents: IncidentPoller;
  alerts: AlertPoller;
  spacecraft: SpacecraftPoller;
  /** Resolves once the settings and the location are known. Caches continue to load. */
  restore(): Promise<void>;
  /** Starts polling and watching the device. Call the result on leaving the foreground. */
  enterForeground(): Unsubscribe;
}

export function createRuntime(services: AppServices): Runtime {
  const stores = createStores(services);
  const context = { services, stores };
  const location = createLocationTracker(context);
  const aircraft = createAircraftPoller(context);
  const incidents = createIncidentPoller(context);
  const alerts = createAlertPoller(context);
  const spacecraft = createSpacecraftPoller(context);
  const weather = createWeatherPoller(context);
  const pollers: Poller[] = [incidents, alerts, aircraft, spacecraft, weather];

  const activeTasks: PollingTask[] = [];
  const scheduler = createScheduler(activeTasks, (nowMs) => stores.clock.setState({ nowMs }));

  // No provider is contacted before the user has accepted the first-run notice.
  function requireDisclaimer(task: PollingTask): PollingTask {
    return {
      ...task,
      isDue: (nowMs) => stores.settings.getState().settings.disclaimerAccepted && task.isDue(nowMs),
    };
  }

  async function activatePoller(poller: Poller): Promise<void> {
    await poller.restore().catch((error: unknown) => logFailure("Restoring a cache", error));
    activeTasks.push(...poller.tasks.map(requireDisclaimer));
    scheduler.runDueTasks();
  }

  async function restore(): Promise<void> {
    await Promise.all([stores.settings.getState().restoreSettings(), location.refresh()]);
    for (const poller of pollers) void activatePoller(poller);
  }

  function enterForeground(): Unsubscribe {
    stores.device.setState({ isForeground: true });
    void location.refresh();
    const inputStores = [
      stores.settings,
      stores.location,
      stores.map,
      stores.selection,
      stores.device,
    ];
    const subscriptions = [
      services.network.watchConnectivity((isOnline) => stores.device.setState({ isOnline })),
      ...inputStores.map((store) => store.subscribe(() => scheduler.runDueTasks())),
    ];
    scheduler.start();

    return () => {
      scheduler.stop();
      location.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
      stores.device.setState({ isForeground: false });
    };
  }

  return {
    services,
    stores,
    location,
    aircraft,
    incidents,
    alerts,
    spacecraft,
    restore,
    enterForeground,
  };
}
