// SKELETON
import type { IncidentPoller } from "./incidentPoller";
import type { Poller, PollerContext } from "./Poller";

export type AlertPoller = Poller;

export function createAlertPoller(
  _context: PollerContext,
  _incidents: IncidentPoller,
): AlertPoller {
  return { restore: () => Promise.resolve(), tasks: [] };
}
