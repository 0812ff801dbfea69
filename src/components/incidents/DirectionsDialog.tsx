import Clock from "lucide-react-native/icons/clock";
import LocateOff from "lucide-react-native/icons/locate-off";
import Navigation from "lucide-react-native/icons/navigation";
import Route from "lucide-react-native/icons/route";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useRuntime } from "../../hooks/useRuntime";
import { useSetting, useStore } from "../../hooks/useStore";
import { formatTravelTime } from "../../lib/format/incidents";
import { formatDistance } from "../../lib/format/quantities";
import { isSerious, type Incident } from "../../models/incident";
import { SPACING } from "../../theme/layout";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Notice from "../ui/Notice";
import StatTiles from "../ui/StatTiles";
import Text from "../ui/Text";
import { reportFailure } from "../ui/toast";

interface DirectionsDialogProps {
  incident: Incident;
  onClose: () => void;
}

/** Shows the route estimate, then hands the incident's position to the system maps app. */
export default function DirectionsDialog({
  incident,
  onClose,
}: DirectionsDialogProps): ReactElement {
  const { routing } = useRuntime().services;
  const position = useStore("location", (state) => state.position);
  const units = useSetting("units");
  const destination = { lat: incident.lat, lon: incident.lon };
  const estimate = position && routing.estimateRoute(position, destination);

  function handleOpenMaps(): void {
    onClose();
    reportFailure(routing.openDirections(destination), "Couldn't open your maps app.");
  }

  return (
    <Dialog title="Directions to this incident" onClose={onClose}>
      {estimate ? (
        <View style={styles.group}>
          <StatTiles
            stats={[
              { icon: Route, label: "Distance", value: formatDistance(estimate.distanceKm, units) },
              { icon: Clock, label: "Drive time", value: formatTravelTime(estimate.durationMs) },
            ]}
          />
          <Text variant="caption" tone="mutedForeground">
            Straight-line estimate to the marker. The road may be longer, or closed.
          </Text>
        </View>
      ) : (
        <Notice
          icon={LocateOff}
          text="Skyvane needs your location to estimate the distance and time. Your maps app can still find a route."
        />
      )}
      {isSerious(incident.severity) && (
        <Notice
          icon={TriangleAlert}
          tone="danger"
          text="This route leads towards the danger. It is not an evacuation route. Follow the agency's advice."
        />
      )}
      <View style={styles.group}>
        <Button icon={Navigation} label="Open in Maps" onPress={handleOpenMaps} />
        <Button variant="secondary" label="Cancel" onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
