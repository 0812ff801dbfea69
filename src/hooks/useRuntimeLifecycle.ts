import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { Runtime } from "../polling/runtime";

/** Restores `runtime` and runs it while the app is in the foreground. Returns true once restored. */
export function useRuntimeLifecycle(runtime: Runtime): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const [isBackground, setIsBackground] = useState(AppState.currentState === "background");

  useEffect(() => {
    // iOS reports "inactive" behind a system prompt, where polling should continue.
    const subscription = AppState.addEventListener("change", (state) =>
      setIsBackground(state === "background"),
    );
    void runtime.restore().then(() => setIsRestored(true));
    return () => subscription.remove();
  }, [runtime]);

  useEffect(
    () => (isRestored && !isBackground ? runtime.enterForeground() : undefined),
    [runtime, isRestored, isBackground],
  );

  return isRestored;
}
