import Camera from "lucide-react-native/icons/camera";
import Crosshair from "lucide-react-native/icons/crosshair";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useOpenWebPage } from "../../hooks/useOpenWebPage";
import { useStore } from "../../hooks/useStore";
import { getPhotoSearchUrl } from "../../lib/sky/aircraftDetails";
import type { Aircraft } from "../../models/aircraft";
import ActionButton from "../ui/ActionButton";
import Button from "../ui/Button";

interface AircraftActionsProps {
  aircraft: Aircraft;
  isSignalLost: boolean;
}

export default function AircraftActions({
  aircraft,
  isSignalLost,
}: AircraftActionsProps): ReactElement {
  const openWebPage = useOpenWebPage();
  const isOnline = useStore("device", (state) => state.isOnline);
  const isFollowing = useStore("selection", (state) => state.isFollowing);
  const setFollowing = useStore("selection", (state) => state.setFollowing);
  const photoSearchUrl = getPhotoSearchUrl(aircraft);
  return (
    <>
      <Button
        icon={Camera}
        label={photoSearchUrl ? "Photos of this aircraft" : "No registration for photos"}
        isDisabled={!isOnline || !photoSearchUrl}
        onPress={() => photoSearchUrl && openWebPage(photoSearchUrl)}
        style={styles.photos}
      />
      <ActionButton
        icon={Crosshair}
        label="Follow"
        isActive={isFollowing}
        isDisabled={isSignalLost && !isFollowing}
        onPress={() => setFollowing(!isFollowing)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flex: 1 },
});
