import { reportFailure } from "../components/ui/toast";
import type { AlertRemedy } from "../lib/alerts/alertStatus";
import type { UserAction } from "../models/action";
import { useLocationAction } from "./useLocationAction";
import { useRuntime } from "./useRuntime";
import { useStore } from "./useStore";

const FAILURE_MESSAGE = "That didn't work. Use your phone's settings.";

/** Returns each remedy's action: the system prompt while it can be shown, else system settings. */
export function useAlertRemedies(): Record<AlertRemedy, UserAction> {
  const { alerts, location, services } = useRuntime();
  const locationAction = useLocationAction();
  const notificationPermission = useStore("alerts", (state) => state.notificationPermission);
  const { permission, backgroundPermission } = useStore("location", (state) => state);

  function createAction(label: string, run: () => Promise<unknown>): UserAction {
    return { label, onPress: () => reportFailure(run(), FAILURE_MESSAGE) };
  }

  const settingsAction = createAction("Open settings", () => services.links.openSystemSettings());
  const backgroundAction =
    backgroundPermission === "undetermined"
      ? createAction("Allow all the time", location.requestBackgroundPermission)
      : settingsAction;
  return {
    notifications:
      notificationPermission === "undetermined"
        ? createAction("Allow notifications", alerts.requestNotificationPermission)
        : settingsAction,
    location: locationAction,
    // The system grants background location only after foreground location.
    "background-location": permission === "granted" ? backgroundAction : locationAction,
    "system-settings": settingsAction,
  };
}
