import { FeedError } from "../../../src/feeds/FeedError";
import { createFeedSources } from "../../../src/feeds/feedSources";
import { waitForDelay } from "../../../src/lib/time";
import { runBackgroundAlertCheck } from "../../../src/polling/runBackgroundAlertCheck";
import { createRuntime } from "../../../src/polling/runtime";
import { createTestServices } from "../createTestServices";
import { getElapsedMs, removeAllTimers } from "./clock";
import { CIRCLING_HEX, serveChangingRecords } from "./providers";

const LATENCY_MS = 300;

/** A phone that outlives the app's processes. Requires Jest's fake timers. */
export class SoakDevice {
  /** Each request that reached a provider: `{ url, sentAtMs, clientId, faultName }`. */
  requests = [];
  /** The active provider faults: `{ name, urlSubstring, respond }`. */
  providerFaults = new Set();
  runtime = undefined;
  leaveForeground = undefined;
  processStorage = undefined;
  clientCount = 0;

  constructor() {
    this.services = createTestServices({ scenarioId: "default", settings: null });
    serveChangingRecords(this.services.httpClient);
  }

  async sendRequest(request, clientId) {
    const { httpClient } = this.services;
    if (!httpClient.isOnline) throw new FeedError("network", `GET ${request.url} failed: offline`);
    const { url } = request;
    const fault = [...this.providerFaults].find(({ urlSubstring }) => url.includes(urlSubstring));
    this.requests.push({ url, sentAtMs: getElapsedMs(), clientId, faultName: fault?.name });
    await waitForDelay(LATENCY_MS);
    return fault ? fault.respond(request, httpClient) : httpClient.getText(request);
  }

  /** As on a phone, the app and each background check build their own feed sources. */
  createServices() {
    this.clientCount += 1;
    const clientId = this.clientCount;
    const httpClient = { getText: (request) => this.sendRequest(request, clientId) };
    const services = { ...this.services, storage: this.processStorage, httpClient };
    return { ...services, feeds: createFeedSources(services) };
  }

  /** Ends the process, with its pending requests, and starts a new one. */
  async launch() {
    this.enterBackground();
    await jest.advanceTimersByTimeAsync(0);
    removeAllTimers();
    // Process-wide state is keyed by the storage object, so a new process gets a new handle to it.
    this.processStorage = Object.create(this.services.storage);
    this.runtime = createRuntime(this.createServices());
    await this.runtime.restore();
    const { map, selection } = this.runtime.stores;
    map.setState({ isVisible: true });
    selection.getState().select({ kind: "aircraft", hex: CIRCLING_HEX });
    this.enterForeground();
  }

  enterForeground() {
    this.leaveForeground ??= this.runtime.enterForeground();
  }

  enterBackground() {
    this.leaveForeground?.();
    this.leaveForeground = undefined;
  }

  startBackgroundCheck() {
    return runBackgroundAlertCheck(this.createServices());
  }
}
