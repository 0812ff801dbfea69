import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import type { Runtime } from "../polling/runtime";
import type { Unsubscribe } from "../services/Unsubscribe";

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** iOS reports "inactive" behind a system prompt, where polling should continue. */
function isAppInBackground(): boolean {
  return AppState.currentState === "background";
}

/** Restores `runtime` and runs it while the app is in the foreground. Returns true once restored. */
export function useRuntimeLifecycle(runtime: Runtime): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const isBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);

  useEffect(() => {
    void runtime.restore().then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(
    () => (isRestored && !isBackground ? runtime.enterForeground() : undefined),
    [runtime, isRestored, isBackground],
  );

  return isRestored;
}
