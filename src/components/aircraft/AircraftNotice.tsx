import ClockAlert from "lucide-react-native/icons/clock-alert";
import RadioTower from "lucide-react-native/icons/radio-tower";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import { useStore } from "../../hooks/useStore";
import { formatDuration } from "../../lib/format/times";
import { isPositionCurrent } from "../../lib/sky/sentences";
import type { Aircraft } from "../../models/aircraft";
import Notice from "../ui/Notice";

interface AircraftNoticeProps {
  aircraft: Aircraft;
  isSignalLost: boolean;
}

/** Says why the values of the sheet are not live, and how old they are. Empty while they are live. */
export default function AircraftNotice({
  aircraft,
  isSignalLost,
}: AircraftNoticeProps): ReactElement | null {
  const isOnline = useStore("device", (state) => state.isOnline);
  const age = useStore("clock", ({ nowMs }) =>
    isOnline && !isSignalLost && isPositionCurrent(aircraft, nowMs)
      ? undefined
      : formatDuration(nowMs - aircraft.seenAt),
  );
  if (age === undefined) return null;

  const ageSentence = `These values are from ${age} ago.`;
  if (!isOnline) {
    const text = `You're offline. ${ageSentence} Photos need a connection.`;
    return <Notice icon={WifiOff} tone="caution" text={text} />;
  }
  return isSignalLost ? (
    <Notice
      icon={RadioTower}
      tone="caution"
      text={`It may have landed or left receiver range. ${ageSentence}`}
    />
  ) : (
    <Notice icon={ClockAlert} tone="caution" text={`No recent position. ${ageSentence}`} />
  );
}
