import Earth from "lucide-react-native/icons/earth";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactElement } from "react";

import { useLocationAction } from "../../hooks/useLocationAction";
import { useRuntime } from "../../hooks/useRuntime";
import { useStore } from "../../hooks/useStore";
import { GLOBE_ZOOM, LOCAL_ZOOM } from "../../models/camera";
import type { Coordinate } from "../../models/geo";
import MapButton from "./MapButton";

export default function CameraButtons(): ReactElement {
  const { stores } = useRuntime();
  const locationAction = useLocationAction();
  const position = useStore("location", (state) => state.position);

  function moveCamera(center: Coordinate, zoom: number): void {
    stores.map.setState({ cameraTarget: { center, zoom, pitchDeg: 0, bearingDeg: 0 } });
  }

  function handleShowGlobe(): void {
    // There is no viewport until the map loads. Without a position it opens on the globe anyway.
    const center = stores.map.getState().viewport?.center ?? position;
    if (center) moveCamera(center, GLOBE_ZOOM);
  }

  return (
    <>
      <MapButton icon={Earth} accessibilityLabel="Show the globe" onPress={handleShowGlobe} />
      {position ? (
        <MapButton
          icon={LocateFixed}
          accessibilityLabel="Centre on my location"
          onPress={() => moveCamera(position, LOCAL_ZOOM)}
        />
      ) : (
        <MapButton
          icon={LocateOff}
          accessibilityLabel="Find my location"
          onPress={locationAction.onPress}
        />
      )}
    </>
  );
}
