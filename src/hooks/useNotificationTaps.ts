import { NavigationContainerRefContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

import { reportFailure, showToast } from "../components/ui/toast";
import { getIncidentCamera } from "../lib/incidents/camera";
import type { NotificationTarget } from "../models/notification";
import { useRuntime } from "./useRuntime";
import { useShowOnMap } from "./useShowOnMap";
import { useShowSpacecraft } from "./useShowSpacecraft";

/** Opens the subject of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { alerts, services, stores } = useRuntime();
  const navigation = useContext(NavigationContainerRefContext);
  const showOnMap = useShowOnMap();
  const showSpacecraft = useShowSpacecraft();

  useEffect(() => {
    function showIncident(incidentId: string): void {
      showOnMap({ kind: "incident", incidentId });
      // Selecting resolves the id to the current version, which a re-issue can have moved.
      const { selectedIncident } = stores.incidents.getState();
      if (selectedIncident) {
        stores.map.setState({ cameraTarget: getIncidentCamera(selectedIncident.incident) });
      }
    }

    async function openTarget(target: NotificationTarget): Promise<void> {
      // The stored copy opens an incident whose feed has not loaded yet or no longer lists it.
      await alerts.loadStoredState();
      switch (target.kind) {
        case "incident":
          return showIncident(target.incidentId);
        case "spacecraft":
          return showSpacecraft(target.noradId);
        case "incident-list":
          return navigation?.navigate(
            "Tabs",
            { screen: "Incidents", params: { scope: "near-me" } },
            { pop: true },
          );
        case "alert-settings":
          navigation?.navigate("Alerts");
          return showToast("The test alert reached you.");
      }
    }

    return services.notifier.onTap((target) =>
      reportFailure(openTarget(target), "Couldn't open that notification."),
    );
  }, [alerts, navigation, services, showOnMap, showSpacecraft, stores]);
}
