import { SECOND_MS, type Timestamp } from "../../models/time";

const DELAYED_AFTER_SECONDS = 30;

export type LiveStatus = "off" | "connecting" | "live" | "delayed" | "offline";

interface LiveStatusInput {
  isLayerOn: boolean;
  isOnline: boolean;
  lastSuccessAt: Timestamp | undefined;
  lastError: string | undefined;
  nowMs: Timestamp;
}

/** Returns the state of the aircraft data. A failed poll counts only once the data is 30 s old. */
export function getLiveStatus(input: LiveStatusInput): LiveStatus {
  const { isLayerOn, isOnline, lastSuccessAt, lastError, nowMs } = input;
  if (!isOnline) return "offline";
  if (!isLayerOn) return "off";
  if (lastSuccessAt === undefined) return lastError === undefined ? "connecting" : "delayed";
  const ageSeconds = Math.floor(Math.abs(nowMs - lastSuccessAt) / SECOND_MS);
  return ageSeconds > DELAYED_AFTER_SECONDS ? "delayed" : "live";
}
