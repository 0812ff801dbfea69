// SKELETON
import type { Poller, PollerContext } from "./Poller";

export type SpacecraftPoller = Poller;

export function createSpacecraftPoller(_context: PollerContext): SpacecraftPoller {
  return { restore: () => Promise.resolve(), tasks: [] };
}
