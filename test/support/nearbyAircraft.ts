import { createAircraftRecord } from "../../dev/fakes/aircraft/aircraftBody";
import { SIMULATED_USER } from "../../dev/scenarios";
import { getDestination } from "../../src/lib/geo/sphere";
import { setAircraftFeed } from "./aircraftFeed";
import { createTestServices } from "./createTestServices";

/** Returns the record of QFA12 near the user. It has no speed, so its direction stays constant. */
export function createNearbyRecord({
  distanceKm = 4.2,
  bearingDeg = 45,
  ...overrides
}: Record<string, any> = {}) {
  const position = getDestination(SIMULATED_USER, bearingDeg, distanceKm);
  return createAircraftRecord({ ...position, alt_baro: 9_650, gs: undefined, ...overrides });
}

/** Makes the primary aircraft provider answer every query with `records`. */
export function setTraffic(services, records) {
  setAircraftFeed(services, records, "adsb.fi");
}

export function createServicesWithTraffic(records, settings = {}) {
  const services = createTestServices({ settings });
  setTraffic(services, records);
  return services;
}
