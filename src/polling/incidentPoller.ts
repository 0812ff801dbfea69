// SKELETON
import type { Poller, PollerContext } from "./Poller";

export type IncidentPoller = Poller;

export function createIncidentPoller(_context: PollerContext): IncidentPoller {
  return { restore: () => Promise.resolve(), tasks: [] };
}
