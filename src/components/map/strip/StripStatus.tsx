import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLiveStatus } from "../../../hooks/useLiveStatus";
import { useSetting, useStore } from "../../../hooks/useStore";
import type { LiveStatus } from "../../../lib/aircraft/liveStatus";
import { formatDuration } from "../../../lib/format/times";
import { OVERLAY_COLORS, type TextTone } from "../../../theme/colors";
import { RADII, SPACING } from "../../../theme/layout";
import OverlayText from "../OverlayText";

const STATUS_STYLES: Record<LiveStatus, { label?: string; tone: TextTone }> = {
  live: { tone: "success" },
  connecting: { label: "Connecting…", tone: "mutedForeground" },
  delayed: { label: "Data delayed", tone: "caution" },
  offline: { label: "Offline", tone: "caution" },
  off: { label: "Aircraft layer off", tone: "mutedForeground" },
};

/** The only part of the strip that renders every second. */
export default function StripStatus(): ReactElement {
  const nowMs = useStore("clock", (state) => state.nowMs);
  const lastSuccessAt = useStore("aircraft", (state) => state.lastSuccessAt);
  const isLayerOn = useSetting("layers").aircraft;
  const status = useLiveStatus();
  const { label, tone } = STATUS_STYLES[status];
  return (
    <View accessible style={styles.status}>
      <View style={[styles.dot, { backgroundColor: OVERLAY_COLORS[tone] }]} />
      {label !== undefined && (
        <OverlayText variant="rowTitle" tone={tone}>
          {label}
        </OverlayText>
      )}
      {isLayerOn && lastSuccessAt !== undefined && (
        <OverlayText tone={status === "live" ? "foreground" : tone} style={styles.age}>
          {`Updated ${formatDuration(nowMs - lastSuccessAt)} ago`}
        </OverlayText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  dot: { width: 8, height: 8, marginHorizontal: 5, borderRadius: RADII.pill },
  age: { flexShrink: 1 },
});
