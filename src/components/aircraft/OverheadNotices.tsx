import ClockAlert from "lucide-react-native/icons/clock-alert";
import Shield from "lucide-react-native/icons/shield";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import { useLiveStatus } from "../../hooks/useLiveStatus";
import { useRuntime } from "../../hooks/useRuntime";
import { useStore } from "../../hooks/useStore";
import { formatDuration } from "../../lib/format/times";
import Notice from "../ui/Notice";

/** The reasons that a list with rows may be out of date or incomplete. */
export default function OverheadNotices(): ReactElement {
  const status = useLiveStatus();
  const isMilitaryOnly = useStore("settings", (state) => state.settings.layers.militaryOnly);
  const setLayer = useStore("settings", (state) => state.setLayer);
  return (
    <>
      {(status === "offline" || status === "delayed") && (
        <DataAgeNotice isOffline={status === "offline"} />
      )}
      {isMilitaryOnly && (
        <Notice
          icon={Shield}
          text="Showing military aircraft only."
          action={{ label: "Show all", onPress: () => setLayer("militaryOnly", false) }}
        />
      )}
    </>
  );
}

function DataAgeNotice({ isOffline }: { isOffline: boolean }): ReactElement {
  const { aircraft } = useRuntime();
  const lastSuccessAt = useStore("aircraft", (state) => state.lastSuccessAt);
  const ageSentence = useStore("clock", ({ nowMs }) =>
    lastSuccessAt === undefined
      ? "These positions may be old."
      : `Last updated ${formatDuration(nowMs - lastSuccessAt)} ago.`,
  );
  return isOffline ? (
    <Notice icon={WifiOff} tone="caution" text={`You're offline. ${ageSentence}`} />
  ) : (
    <Notice
      icon={ClockAlert}
      tone="caution"
      text={`Data delayed. ${ageSentence}`}
      action={{ label: "Try again", onPress: () => aircraft.retry() }}
    />
  );
}
