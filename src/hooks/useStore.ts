import { createContext, useContext, useSyncExternalStore } from "react";

import { roundDownTime } from "../lib/time";
import type { Settings } from "../models/settings";
import type { Timestamp } from "../models/time";
import type { StoreStates } from "../stores/stores";
import { useRuntime } from "./useRuntime";

/** False inside a screen that is mounted but not visible. */
export const ScreenVisibilityContext = createContext(true);

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Returns the value that `select` reads from a store; `select` must not create an object.
 * A hidden screen is not subscribed, so it does no work until it is visible again.
 */
export function useStore<Name extends keyof StoreStates, T>(
  storeName: Name,
  select: (state: StoreStates[Name]) => T,
): T {
  const store = useRuntime().stores[storeName];
  const isVisible = useContext(ScreenVisibilityContext);
  return useSyncExternalStore(isVisible ? store.subscribe : skipSubscription, () =>
    select(store.getState()),
  );
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore("settings", (state) => state.settings[key]);
}

/** Returns the current time rounded down to `resolutionMs`, re-rendering at that interval. */
export function useNow(resolutionMs: number): Timestamp {
  return useStore("clock", ({ nowMs }) => roundDownTime(nowMs, resolutionMs));
}
