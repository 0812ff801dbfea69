// SKELETON
import type { Aircraft } from "../models/aircraft";
import type { Poller, PollerContext } from "./Poller";

export interface AircraftPoller extends Poller {
  /**
   * Asks the network for the callsign, registration or address in `query`. Resolves with an
   * empty list, without a request, when `query` can be none of them. Rejects with a `FeedError`.
   */
  searchNetwork(query: string): Promise<Aircraft[]>;
  /** Lists the aircraft that squawk 7500, 7600 or 7700. Rejects with a `FeedError`. */
  listEmergenciesWorldwide(): Promise<Aircraft[]>;
  /** Polls as soon as the providers' limits allow. */
  retry(): void;
}

export function createAircraftPoller(_context: PollerContext): AircraftPoller {
  return {
    restore: () => Promise.resolve(),
    tasks: [],
    searchNetwork: () => Promise.resolve([]),
    listEmergenciesWorldwide: () => Promise.resolve([]),
    retry: () => undefined,
  };
}
