import { pickItem } from "../../../dev/fakes/random";
import { FeedError } from "../../../src/feeds/FeedError";
import { waitForDelay } from "../../../src/lib/time";
import { HOUR_MS } from "../../../src/models/time";

const MAX_CLOCK_OFFSET_MS = 6 * HOUR_MS;
const CORRUPTED_KEY_COUNT = 3;
// The empty substring matches every provider.
const FAULT_TARGETS = ["", "", "adsb.", "rfs.nsw", "vic.gov", "rss/warnings", "gdacs"];

function rejectWithStatus(status) {
  return async ({ url }) => {
    throw new FeedError("http-status", `GET ${url} returned status ${status}`, status);
  };
}

export const FAULTY_RESPONSES = {
  async timeout({ url, timeoutMs }) {
    await waitForDelay(timeoutMs);
    throw new FeedError("timeout", `GET ${url} did not complete within ${timeoutMs} ms`);
  },
  "status 403": rejectWithStatus(403),
  "status 429": rejectWithStatus(429),
  "status 503": rejectWithStatus(503),
  "HTML body": async () => "<!doctype html><title>Maintenance</title>",
  "empty body": async () => "",
  "truncated body": async (request, httpClient) => (await httpClient.getText(request)).slice(0, 60),
};

export function startProviderFault(device, name, urlSubstring) {
  const fault = { name, urlSubstring, respond: FAULTY_RESPONSES[name] };
  device.providerFaults.add(fault);
  return () => device.providerFaults.delete(fault);
}

function shiftClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
  return () => jest.setSystemTime(Date.now() - offsetMs);
}

function setDiskFull({ services }, isFull) {
  services.storage.isFull = isFull;
  services.fileStorage.isFull = isFull;
}

/** Truncates the settings and some other values. Losing both copies of the settings is not covered. */
function corruptStorage({ services }, random) {
  const keys = [];
  for (const { items } of [services.storage, services.fileStorage]) {
    const candidates = [...items.keys()].filter((key) => key !== "settings-backup");
    const pickedKeys = Array.from({ length: CORRUPTED_KEY_COUNT }, () =>
      pickItem(candidates, random),
    );
    for (const key of [...pickedKeys, "settings"].filter((item) => items.has(item))) {
      items.set(key, items.get(key).slice(0, 20));
      keys.push(key);
    }
  }
  return keys;
}

/** By name, a function that starts the fault and returns `{ end?, corruptedKeys? }`. */
export const FAULTS = {
  ...Object.fromEntries(
    Object.keys(FAULTY_RESPONSES).map((name) => [
      name,
      (device, random) => ({
        end: startProviderFault(device, name, pickItem(FAULT_TARGETS, random)),
      }),
    ]),
  ),
  "network loss": ({ services: { network } }) => {
    network.setOnline(false);
    return { end: () => network.setOnline(true) };
  },
  "clock ahead": (_device, random) => ({
    end: shiftClock(Math.round(random() * MAX_CLOCK_OFFSET_MS)),
  }),
  "clock behind": (_device, random) => ({
    end: shiftClock(-Math.round(random() * MAX_CLOCK_OFFSET_MS)),
  }),
  "full disk": (device) => {
    setDiskFull(device, true);
    return { end: () => setDiskFull(device, false) };
  },
  "corrupt storage": (device, random) => ({ corruptedKeys: corruptStorage(device, random) }),
};
