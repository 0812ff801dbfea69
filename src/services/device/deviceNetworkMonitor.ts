import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import { runDetached } from "../../lib/logging";
import type { NetworkMonitor } from "../NetworkMonitor";

// `isInternetReachable` is false on Android until the system has validated a network, which a
// congested one can fail. Polling stops while offline, so only a missing connection counts.
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  watchConnectivity(onChange) {
    let isInitialStateNeeded = true;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateNeeded = false;
      onChange(isOnline(state));
    });
    runDetached(
      "Reading the network state",
      getNetworkStateAsync().then((state) => {
        if (isInitialStateNeeded) onChange(isOnline(state));
      }),
    );
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
