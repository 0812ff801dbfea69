import CloudOff from "lucide-react-native/icons/cloud-off";
import Satellite from "lucide-react-native/icons/satellite";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import { useOpenMapAction } from "../../hooks/useOpenMapAction";
import { useRuntime } from "../../hooks/useRuntime";
import { useStore } from "../../hooks/useStore";
import EmptyState from "../ui/EmptyState";
import SkeletonList from "../ui/SkeletonList";
import { describeFailure } from "./elementStatusText";

/** Explains why no station is loaded: still loading, offline, a failure or an empty answer. */
export default function ElementsMissingState(): ReactElement {
  const mapAction = useOpenMapAction();
  const { spacecraft: poller } = useRuntime();
  const isOnline = useStore("device", (state) => state.isOnline);
  const { phase, fetchedAt, failure } = useStore(
    "spacecraft",
    (state) => state.groupStatuses.stations,
  );

  if (phase === "settled" && !isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="caution"
        title="You're offline"
        message="Skyvane downloads the orbits when you reconnect. After that, passes work offline."
        action={mapAction}
      />
    );
  }
  if (failure) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="caution"
        title="Couldn't load orbits from CelesTrak"
        message={describeFailure(failure)}
        action={failure.canRetryNow ? { label: "Try again", onPress: poller.retry } : mapAction}
      />
    );
  }
  if (fetchedAt === undefined) return <SkeletonList accessibilityLabel="Loading orbits" />;
  return (
    <EmptyState
      icon={Satellite}
      title="No stations listed"
      message="CelesTrak lists no space station right now. Skyvane checks again every 12 hours."
      action={mapAction}
    />
  );
}
