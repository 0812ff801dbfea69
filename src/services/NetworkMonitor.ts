import type { Unsubscribe } from "./Unsubscribe";

export interface NetworkMonitor {
  /** Reports the current connectivity, then each change. */
  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe;
}
