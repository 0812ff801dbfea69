import { runInThisContext } from "node:vm";

import { createRandom, pickItem } from "../../../dev/fakes/random";
import { MINUTE_MS } from "../../../src/models/time";
import { HOME } from "../alerts";
import { advanceOneMinute, getElapsedMs } from "./clock";
import { FAULTS, startProviderFault } from "./faults";
import { SoakDevice } from "./SoakDevice";

const FAULT_INTERVAL_MINUTES = 15;
const MAX_FAULT_MINUTES = 25;
const BACKGROUND_CHECK_MINUTES = 15;
const MEAN_FOREGROUND_MINUTES = 20;
const MEAN_BACKGROUND_MINUTES = 25;
const MEAN_RELAUNCH_MINUTES = 40;

// The day's phases, in minutes from the start.
const FIRST_FAULT_MINUTE = 30;
const PRIMARY_BLOCK_MINUTES = { start: 2 * 60, end: 18 * 60 };
/** The last process lives for the rest of the day, so that a leak has time to show. */
const LAST_RELAUNCH_MINUTE = 12 * 60;
/** Leaves CelesTrak's 2 h backoff time to end. */
const LAST_FAULT_MINUTE = 21 * 60;
const FINAL_FOREGROUND_MINUTE = 23 * 60 + 30;
const END_MINUTE = 24 * 60 + 10;

export const SOAK_SETTINGS = {
  disclaimerAccepted: true,
  alertsOn: true,
  units: "imperial",
  overheadRadiusKm: 40,
  savedLocations: [HOME, { id: "farm", name: "Farm", lat: -31.95, lon: 116.2 }],
};

function getByteCount({ items }) {
  return [...items.values()].reduce((sum, text) => sum + text.length, 0);
}

function takeSample({ runtime, services }) {
  const { aircraft, alerts, incidents } = runtime.stores;
  const { storage, fileStorage, location } = services;
  return {
    timerCount: jest.getTimerCount(),
    positionListenerCount: location.positionListeners.size,
    aircraftCount: aircraft.getState().aircraft.length,
    incidentCount: incidents.getState().visibleIncidents.length,
    notifiedIncidentCount: Object.keys(alerts.getState().notifiedIncidents).length,
    historyByteCount: storage.items.get("alert-history")?.length ?? 0,
    storedKeyCount: storage.items.size + fileStorage.items.size,
    storedByteCount: getByteCount(storage) + getByteCount(fileStorage),
  };
}

/** Starts each fault once per round, in a seeded order, and ends it after a seeded time. */
function createFaultInjector(device, random) {
  const episodes = [];
  let pendingNames = [];

  function startFault(minute) {
    const activeNames = episodes
      .filter(({ endMinute }) => endMinute > minute)
      .map(({ name }) => name);
    if (pendingNames.length === 0) {
      pendingNames = Object.keys(FAULTS).filter((name) => !activeNames.includes(name));
    }
    const name = pickItem(pendingNames, random);
    pendingNames = pendingNames.filter((other) => other !== name);
    const endMinute = minute + 1 + Math.floor(random() * MAX_FAULT_MINUTES);
    const times = { startedAtMs: getElapsedMs(), endedAtMs: endMinute * MINUTE_MS };
    episodes.push({ name, endMinute, ...times, ...FAULTS[name](device, random) });
  }

  function updateFaults(minute) {
    episodes.filter(({ endMinute }) => endMinute === minute).forEach(({ end }) => end?.());
    if (minute === PRIMARY_BLOCK_MINUTES.start) {
      const end = startProviderFault(device, "status 403", "adsb.fi");
      episodes.push({ name: "adsb.fi block", endMinute: PRIMARY_BLOCK_MINUTES.end, end });
    }
    const isFaultPhase = minute >= FIRST_FAULT_MINUTE && minute <= LAST_FAULT_MINUTE;
    if (isFaultPhase && minute % FAULT_INTERVAL_MINUTES === 0) startFault(minute);
  }

  return { episodes, updateFaults };
}

async function updateLifecycle(device, minute, random) {
  const isForeground = device.leaveForeground !== undefined;
  if (minute < FIRST_FAULT_MINUTE || minute >= FINAL_FOREGROUND_MINUTE) {
    device.enterForeground();
  } else if (minute <= LAST_RELAUNCH_MINUTE && random() < 1 / MEAN_RELAUNCH_MINUTES) {
    await device.launch();
  } else if (isForeground) {
    if (random() < 1 / MEAN_FOREGROUND_MINUTES) device.enterBackground();
  } else if (random() < 1 / MEAN_BACKGROUND_MINUTES) {
    device.enterForeground();
  }
}

/**
 * Uses the app for 24 h, with faults from `seed` for the first 21. Returns the device, still in
 * the foreground, with a record of the run. Requires Jest's fake timers; call it once per file.
 */
export async function runSoak(seed) {
  const random = createRandom(seed);
  const device = new SoakDevice();
  const faults = createFaultInjector(device, random);
  const samples = [];
  const unhandledErrors = [];
  const recordError = (error) => unhandledErrors.push(error);
  // The `process` of a test file is a copy, which receives no events.
  const hostProcess = runInThisContext("process");
  hostProcess.on("unhandledRejection", recordError);
  await device.launch();
  device.runtime.stores.settings.getState().updateSettings(SOAK_SETTINGS);

  for (let minute = 0; minute < END_MINUTE; minute += 1) {
    faults.updateFaults(minute);
    await updateLifecycle(device, minute, random);
    // The offset keeps a check from always starting together with a fault.
    if (!device.leaveForeground && minute % BACKGROUND_CHECK_MINUTES === 7) {
      void device.startBackgroundCheck();
    }
    await advanceOneMinute();
    samples.push(takeSample(device));
  }
  hostProcess.off("unhandledRejection", recordError);
  return { device, episodes: faults.episodes, samples, unhandledErrors };
}
