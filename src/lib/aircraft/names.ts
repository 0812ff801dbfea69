import type { Aircraft } from "../../models/aircraft";

/** Returns the callsign, else the registration, else the address in upper case. */
export function getAircraftName(aircraft: Aircraft): string {
  return aircraft.callsign ?? aircraft.registration ?? aircraft.hex.toUpperCase();
}
