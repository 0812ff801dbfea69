import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MessageSquare from "lucide-react-native/icons/message-square";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";

import { useAlertRemedies } from "../../hooks/useAlertRemedies";
import { useNow, useStore } from "../../hooks/useStore";
import { formatAge } from "../../lib/format/times";
import { MINUTE_MS } from "../../models/time";
import RowGroup from "../ui/RowGroup";
import StatusRow from "./StatusRow";

export default function PermissionsGroup(): ReactElement {
  const remedies = useAlertRemedies();
  const { notificationPermission, blockedChannels } = useStore("alerts", (state) => state);
  const { permission, backgroundPermission, position } = useStore("location", (state) => state);
  const nowMs = useNow(MINUTE_MS);

  const canNotify = notificationPermission === "granted";
  const isPartlyBlocked = blockedChannels.some((channel) => channel !== "silent");
  const grantedText = isPartlyBlocked ? "Some kinds are turned off" : "Allowed";
  const noPositionText = permission === "granted" ? "Position not found yet" : "Not allowed";
  const isAlwaysAllowed = permission === "granted" && backgroundPermission === "granted";

  return (
    <RowGroup title="Permissions">
      <StatusRow
        icon={MessageSquare}
        title="Notifications"
        subtitle={canNotify ? grantedText : "Not allowed"}
        remedy={canNotify && !isPartlyBlocked ? undefined : remedies.notifications}
      />
      <StatusRow
        icon={LocateFixed}
        title="Location"
        subtitle={
          position ? `Position updated ${formatAge(position.measuredAt, nowMs)}` : noPositionText
        }
        remedy={position ? undefined : remedies.location}
      />
      <StatusRow
        icon={Navigation}
        title="Background location"
        subtitle={isAlwaysAllowed ? "Allowed all the time" : "Not allowed"}
        remedy={isAlwaysAllowed ? undefined : remedies["background-location"]}
      />
    </RowGroup>
  );
}
