import type { AppServices } from "../services/AppServices";
import type { Stores } from "../stores/stores";
import type { PollingTask } from "./scheduler";

export interface PollerContext {
  services: AppServices;
  stores: Stores;
}

export interface Poller {
  /** Loads cached data into the store. The poller's tasks wait until it has settled. */
  restore(): Promise<void>;
  tasks: readonly PollingTask[];
}
