import { useBottomSheet } from "@gorhom/bottom-sheet";
import Navigation from "lucide-react-native/icons/navigation";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Rotate3d from "lucide-react-native/icons/rotate-3d";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { useOpenWebPage } from "../../hooks/useOpenWebPage";
import { useRuntime } from "../../hooks/useRuntime";
import { useStore } from "../../hooks/useStore";
import { useTerrainPreview } from "../../hooks/useTerrainPreview";
import { getStreetViewUrl } from "../../lib/mapsUrls";
import type { Incident } from "../../models/incident";
import { SPACING } from "../../theme/layout";
import ActionButton from "../ui/ActionButton";
import Button from "../ui/Button";
import { reportFailure, showToast } from "../ui/toast";
import DirectionsDialog from "./DirectionsDialog";

interface IncidentActionsProps {
  incident: Incident;
}

/** The buttons of the incident sheet's action bar. */
export default function IncidentActions({ incident }: IncidentActionsProps): ReactElement {
  const { services, stores } = useRuntime();
  const isOffline = useStore("device", (state) => !state.isOnline);
  const openWebPage = useOpenWebPage();
  const sheet = useBottomSheet();
  const terrainPreview = useTerrainPreview(incident);
  const [isDirectionsOpen, setIsDirectionsOpen] = useState(false);

  function handleTerrainPress(): void {
    const { status } = stores.map.getState();
    if (!terrainPreview.isOn && (status === "no-token" || status === "unreachable")) {
      showToast("The 3D view needs the map, which hasn't loaded.");
      return;
    }
    terrainPreview.toggle();
    // At full height the sheet would cover the view.
    sheet.collapse();
  }

  function handleStreetViewPress(): void {
    const url = getStreetViewUrl(incident);
    reportFailure(services.links.openExternalApp(url), "Couldn't open Street View.");
  }

  const officialUrl = incident.officialUrl ?? INCIDENT_FEEDS[incident.feedId].attributionUrl;
  return (
    <>
      <Button
        label="Official page"
        isDisabled={isOffline}
        onPress={() => openWebPage(officialUrl)}
        style={styles.mainButton}
      />
      <ActionButton
        icon={Navigation}
        label="Directions"
        isDisabled={isOffline}
        onPress={() => setIsDirectionsOpen(true)}
      />
      <ActionButton
        icon={Rotate3d}
        label="3D view"
        isActive={terrainPreview.isOn}
        isDisabled={isOffline && !terrainPreview.isOn}
        onPress={handleTerrainPress}
      />
      <ActionButton
        icon={PersonStanding}
        label="Street view"
        isDisabled={isOffline}
        onPress={handleStreetViewPress}
      />
      {isDirectionsOpen && (
        <DirectionsDialog incident={incident} onClose={() => setIsDirectionsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1, paddingHorizontal: SPACING.xs },
});
