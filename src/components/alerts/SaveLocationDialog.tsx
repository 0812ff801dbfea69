import BellOff from "lucide-react-native/icons/bell-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { isServedByLocalAgency } from "../../feeds/incidents/coverage";
import { useRuntime } from "../../hooks/useRuntime";
import { useSetting } from "../../hooks/useStore";
import { formatCoordinate, formatDistance } from "../../lib/format/quantities";
import { wrapLongitude } from "../../lib/geo/sphere";
import type { Coordinate } from "../../models/geo";
import { ALERT_RADIUS_KM } from "../../models/incident";
import { MAX_SAVED_LOCATION_COUNT } from "../../models/settings";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Notice from "../ui/Notice";
import Text from "../ui/Text";
import { showToast } from "../ui/toast";
import LocationNameDialog from "./LocationNameDialog";

interface SaveLocationDialogProps {
  coordinate: Coordinate;
  onClose: () => void;
}

/** An id is never reused, so that a new location cannot inherit the alert log of a deleted one. */
function createLocationId(): string {
  return `saved-${Date.now()}`;
}

export default function SaveLocationDialog({
  coordinate,
  onClose,
}: SaveLocationDialogProps): ReactElement {
  const { stores, services } = useRuntime();
  const savedLocations = useSetting("savedLocations");
  const alertsOn = useSetting("alertsOn");
  const radiusText = formatDistance(ALERT_RADIUS_KM, useSetting("units"));
  // A map that has been panned around the world reports longitudes beyond 180°.
  const point = { lat: coordinate.lat, lon: wrapLongitude(coordinate.lon) };
  const hasLocalAgency = isServedByLocalAgency(point);

  function handleSave(name: string): void {
    const location = { id: createLocationId(), name, ...point };
    onClose();
    stores.settings.getState().updateSettings({ savedLocations: [...savedLocations, location] });
    services.haptics.play("success");
    showToast(`Saved ${name}.`);
  }

  if (savedLocations.length >= MAX_SAVED_LOCATION_COUNT) {
    return (
      <Dialog title="No room for another location" onClose={onClose}>
        <Text tone="mutedForeground">
          {`You can save up to ${MAX_SAVED_LOCATION_COUNT} locations. Delete one in Settings, under Alerts, to add this one.`}
        </Text>
        <Button label="OK" onPress={onClose} />
      </Dialog>
    );
  }

  return (
    <LocationNameDialog
      title="Save this location"
      otherLocations={savedLocations}
      onSave={handleSave}
      onClose={onClose}
    >
      <Text tone="mutedForeground">
        {`Get alerts for incidents within ${radiusText} of ${formatCoordinate(point)}, wherever you are.`}
      </Text>
      {!alertsOn && (
        <Notice icon={BellOff} tone="caution" text="Alerts are off. Turn them on in Settings." />
      )}
      {!hasLocalAgency && (
        <Notice
          icon={TriangleAlert}
          tone="caution"
          text="No local agency is covered here, only earthquakes and major disasters."
        />
      )}
    </LocationNameDialog>
  );
}
