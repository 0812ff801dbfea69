import { reportFailure } from "../components/ui/toast";
import type { UserAction } from "../models/action";
import { useRuntime } from "./useRuntime";
import { useStore } from "./useStore";

/** Returns the action that can provide a position: the system prompt, or system settings. */
export function useLocationAction(): UserAction {
  const { location, services } = useRuntime();
  const canPrompt = useStore("location", (state) => state.permission === "undetermined");
  return {
    label: canPrompt ? "Turn on location" : "Open settings",
    onPress: () =>
      reportFailure(
        canPrompt ? location.requestForegroundPermission() : services.links.openSystemSettings(),
        "Couldn't turn on location. Use your phone's settings.",
      ),
  };
}
