import type { AlertLevel } from "../../models/alert";
import { getSeverityRank, isSerious, SEVERITIES, type Incident } from "../../models/incident";
import type { AlertChannel } from "../../models/notification";

export const ROUTINE_LEVEL: AlertLevel = 0;
export const MAX_LEVEL: AlertLevel = SEVERITIES.length;

/** Ranks routine incidents lowest, so that a planned burn which escapes counts as a rise. */
export function getAlertLevel(incident: Incident): AlertLevel {
  return incident.isRoutine ? ROUTINE_LEVEL : getSeverityRank(incident.severity) + 1;
}

export function getAlertChannel(incident: Incident): AlertChannel {
  if (incident.isRoutine) return "silent";
  return isSerious(incident.severity) ? "serious" : "ordinary";
}
