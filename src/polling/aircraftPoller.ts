// SKELETON
import type { Poller, PollerContext } from "./Poller";

export type AircraftPoller = Poller;

export function createAircraftPoller(_context: PollerContext): AircraftPoller {
  return { restore: () => Promise.resolve(), tasks: [] };
}
