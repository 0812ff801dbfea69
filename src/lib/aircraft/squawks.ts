import type { Aircraft } from "../../models/aircraft";
import { getAircraftName } from "./names";

export const EMERGENCY_SQUAWKS = ["7700", "7600", "7500"] as const;

const MEANING_BY_SQUAWK = new Map([
  ["7700", "General emergency"],
  ["7600", "Radio failure"],
  ["7500", "Unlawful interference"],
]);

/** Returns what an emergency `code` stands for, or undefined for any other code. */
export function getSquawkMeaning(code: string | undefined): string | undefined {
  return code === undefined ? undefined : MEANING_BY_SQUAWK.get(code);
}

/** Reports the code and its meaning only: a corrupted message can produce any of these codes. */
export function describeEmergency(aircraft: Aircraft): { title: string; message: string } {
  return {
    title: `${getAircraftName(aircraft)} is squawking ${aircraft.squawk}`,
    message: `${getSquawkMeaning(aircraft.squawk)} code, unconfirmed`,
  };
}
