import { DAY_MS, type Timestamp } from "../../models/time";

const UNIX_EPOCH_JULIAN_DATE = 2_440_587.5;

export function getJulianDate(timestamp: Timestamp): number {
  return timestamp / DAY_MS + UNIX_EPOCH_JULIAN_DATE;
}
