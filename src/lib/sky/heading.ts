import { normalizeBearing } from "../geo/sphere";

// A compass in a steady hand still varies by about a degree.
const MIN_TURN_DEG = 2;

/**
 * Returns the rotation that faces `headingDeg` and is nearest to `rotationDeg`, so that 359° to 1°
 * is a turn of 2°. A smaller turn is ignored.
 */
export function getNextRotation(rotationDeg: number, headingDeg: number): number {
  const turnDeg = normalizeBearing(headingDeg - rotationDeg + 180) - 180;
  return Math.abs(turnDeg) >= MIN_TURN_DEG ? rotationDeg + turnDeg : rotationDeg;
}
