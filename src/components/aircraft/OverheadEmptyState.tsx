import CloudAlert from "lucide-react-native/icons/cloud-alert";
import EyeOff from "lucide-react-native/icons/eye-off";
import Radar from "lucide-react-native/icons/radar";
import Shield from "lucide-react-native/icons/shield";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLiveStatus } from "../../hooks/useLiveStatus";
import { useOpenMapAction } from "../../hooks/useOpenMapAction";
import { useRuntime } from "../../hooks/useRuntime";
import { useStore } from "../../hooks/useStore";
import { formatRadius, OVERHEAD_RADII_KM } from "../../lib/sky/radius";
import { SPACING } from "../../theme/layout";
import EmptyState from "../ui/EmptyState";
import SkeletonList from "../ui/SkeletonList";

/** Explains a list without rows. It reports an empty sky only while the data is live. */
export default function OverheadEmptyState(): ReactElement {
  const { aircraft } = useRuntime();
  const mapAction = useOpenMapAction();
  const status = useLiveStatus();
  const { settings, setLayer, updateSettings } = useStore("settings", (state) => state);
  const { layers, overheadRadiusKm, units } = settings;
  const radius = formatRadius(overheadRadiusKm, units);

  if (!layers.aircraft) {
    return (
      <EmptyState
        isCompact
        icon={EyeOff}
        title="Aircraft are turned off"
        message="Turn them on to see what is flying near you."
        action={{ label: "Show aircraft", onPress: () => setLayer("aircraft", true) }}
      />
    );
  }
  if (status === "connecting") {
    return (
      <View style={styles.skeleton}>
        <SkeletonList accessibilityLabel="Loading aircraft" />
      </View>
    );
  }
  if (status === "offline") {
    return (
      <EmptyState
        isCompact
        icon={WifiOff}
        tone="caution"
        title="You're offline"
        message="Aircraft appear once you're back online."
        action={mapAction}
      />
    );
  }
  if (status === "delayed") {
    return (
      <EmptyState
        isCompact
        icon={CloudAlert}
        tone="caution"
        title="Couldn't load aircraft"
        message="The receiver network isn't answering."
        action={{ label: "Try again", onPress: () => aircraft.retry() }}
      />
    );
  }
  if (layers.militaryOnly) {
    return (
      <EmptyState
        isCompact
        icon={Shield}
        title={`No military aircraft within ${radius}`}
        message="Military only hides all other aircraft."
        action={{ label: "Show all aircraft", onPress: () => setLayer("militaryOnly", false) }}
      />
    );
  }

  const widerRadiusKm = OVERHEAD_RADII_KM.find((radiusKm) => radiusKm > overheadRadiusKm);
  const action =
    widerRadiusKm === undefined
      ? mapAction
      : {
          label: `Widen to ${formatRadius(widerRadiusKm, units)}`,
          onPress: () => updateSettings({ overheadRadiusKm: widerRadiusKm }),
        };
  return (
    <EmptyState
      isCompact
      icon={Radar}
      title={`Nothing in the air within ${radius}`}
      message="Receivers can miss low or remote aircraft."
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SPACING.lg },
});
