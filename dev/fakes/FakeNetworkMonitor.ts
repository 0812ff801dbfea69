import type { NetworkMonitor } from "../../src/services/NetworkMonitor";
import type { Unsubscribe } from "../../src/services/Unsubscribe";
import type { FakeHttpClient } from "./FakeHttpClient";

/** Reports the connectivity of `httpClient`, so that the two cannot disagree. */
export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private readonly httpClient: FakeHttpClient;

  constructor(httpClient: FakeHttpClient) {
    this.httpClient = httpClient;
  }

  setOnline(isOnline: boolean): void {
    this.httpClient.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(onChange);
    onChange(this.httpClient.isOnline);
    return () => this.listeners.delete(onChange);
  }
}
