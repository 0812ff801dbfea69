import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getCompassPoint } from "../../lib/format/directions";
import { formatClockTime } from "../../lib/format/times";
import type { Pass } from "../../models/spacecraft";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "../../theme/layout";
import Text from "../ui/Text";

interface PassTimelineProps {
  pass: Pass;
}

/** When and where `pass` rises, is highest and sets, in three columns. */
export default function PassTimeline({ pass }: PassTimelineProps): ReactElement {
  const steps = [
    { label: "Rises", at: pass.riseAt, direction: getCompassPoint(pass.riseAzimuthDeg).name },
    { label: "Highest", at: pass.peakAt, direction: `${Math.round(pass.peakElevationDeg)}° up` },
    { label: "Sets", at: pass.setAt, direction: getCompassPoint(pass.setAzimuthDeg).name },
  ];
  return (
    <View style={styles.row}>
      {steps.map(({ label, at, direction }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label} at ${formatClockTime(at)}, ${direction}`}
          style={styles.step}
        >
          <Text
            variant="overline"
            tone="mutedForeground"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {label}
          </Text>
          <Text
            isTabular
            variant="stat"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.centered}
          >
            {formatClockTime(at)}
          </Text>
          <Text variant="secondary" tone="mutedForeground" style={styles.centered}>
            {direction}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs },
  step: { flex: 1, alignItems: "center", gap: SPACING.xxs },
  centered: { textAlign: "center" },
});
