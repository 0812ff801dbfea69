import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import App from "../../src/App";
import { createMapboxSurface } from "../../src/services/device/MapboxSurface";
import { recreateServices } from "./createTestServices";
import { TEST_START_AT } from "./factories";
import { resetNativeMap, settleNativeMap } from "./nativeMap";

/** Call at the top of a test file that renders the app. */
export function installFakeClock(startAt = TEST_START_AT) {
  beforeEach(() => jest.useFakeTimers({ now: startAt }));
  afterEach(() => jest.useRealTimers());
}

/** Advances the clock one second at a time, so that React renders between ticks. */
export async function advanceTime(durationMs) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, 1_000);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    await settleNativeMap();
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Jumps the clock by `durationMs` and runs one tick, which is faster than running every tick. */
export async function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(1_000);
}

/** Renders the real app with `MapboxSurface` and lets the first polls complete. */
export async function renderApp(
  services,
  { mapboxToken = "pk.test", isStyleReachable = true } = {},
) {
  AppState.currentState = "active";
  AppState.addEventListener.mockClear();
  resetNativeMap({ isStyleReachable });
  render(<App services={{ MapSurface: createMapboxSurface(mapboxToken), ...services }} />);
  await advanceTime(0);
  await advanceTime(100);
}

/** Ends the process and launches the app again on the same device. */
export async function relaunchApp(services) {
  screen.unmount();
  await renderApp(recreateServices(services));
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === "change") listener(state);
    }
  });
  await advanceTime(0);
}

/** Presses the control whose accessibility label matches `label`. */
export async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(100);
}

export function openTab(tabName) {
  return pressControl(`${tabName} tab`);
}
