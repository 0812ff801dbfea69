import { act } from "@testing-library/react-native";

import { POLL_INTERVAL_MS } from "./alerts";
import { createTestServices } from "./createTestServices";
import { advanceTime, openTab, pressControl, renderApp } from "./renderApp";

const CHECK_DURATION_MS = 2_500;

/** Renders the app with alerts on and lets it take its baseline. `prepare` adjusts the services. */
export async function renderWithBaseline(settings = {}, prepare = undefined) {
  const services = createTestServices({ settings: { alertsOn: true, ...settings } });
  prepare?.(services);
  await renderApp(services);
  await waitForCheck();
  return services;
}

export function waitForCheck() {
  return advanceTime(CHECK_DURATION_MS);
}

/** Answers `url` with `body` and completes the next poll and its alert check. */
export async function publishAndPoll(services, url, body) {
  services.httpClient.setResponse(url, body);
  jest.setSystemTime(Date.now() + POLL_INTERVAL_MS);
  await waitForCheck();
}

export async function tapNotification({ notifier }, target) {
  await act(async () => notifier.tap(target));
  await advanceTime(500);
}

export async function openAlertsScreen() {
  await openTab("Settings");
  await pressControl(/^Alerts, /);
}
