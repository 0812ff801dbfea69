import { SIMULATED_USER } from "../../dev/scenarios";
import { getDestination } from "../../src/lib/geo/sphere";
import { runBackgroundAlertCheck } from "../../src/polling/runBackgroundAlertCheck";
import { recreateServices } from "./createTestServices";
import { createIncident } from "./factories";
import { createBoxRing, createMultiPolygon } from "./incidents";

export const POLL_INTERVAL_MS = 5 * 60_000;

export const ALBURY = { lat: -36.08, lon: 146.92 };
export const HOME = { id: "home", name: "Home", lat: -37.81, lon: 144.96 };

export function getPointNorth(distanceKm, origin = SIMULATED_USER) {
  return getDestination(origin, 0, distanceKm);
}

/** Returns a closed ring whose edges are `southKm` and `northKm` north of `origin`. */
export function createBandRing(southKm, northKm, origin = SIMULATED_USER) {
  const [south, north] = [southKm, northKm].map((km) => getPointNorth(km, origin).lat);
  return createBoxRing(origin.lon - 0.1, south, origin.lon + 0.1, north);
}

/** Returns the fields that make an incident the area of `createBandRing`. */
export function createBand(southKm, northKm) {
  const ring = createBandRing(southKm, northKm);
  return {
    geometry: createMultiPolygon([ring]),
    bounds: [...ring[0], ...ring[2]],
  };
}

/** Returns an incident 12 km north of the simulated user. */
export function createNearbyIncident(overrides = {}) {
  return createIncident({ ...getPointNorth(12), ...overrides });
}

export function listNotifiedIds({ notifier }) {
  return notifier.notifications.map(({ incidentId }) => incidentId);
}

/** Runs the background check in a new process, `delayMs` from now. Requires fake timers. */
export async function runBackgroundCheck(services, delayMs = 15 * 60_000) {
  jest.setSystemTime(Date.now() + delayMs);
  const check = runBackgroundAlertCheck(recreateServices(services));
  await jest.advanceTimersByTimeAsync(1_000);
  await check;
}
