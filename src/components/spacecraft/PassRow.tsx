import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { describePassDirections, formatMinutes, VISIBILITY_LABELS } from "../../lib/format/passes";
import { formatClockTime } from "../../lib/format/times";
import type { Pass } from "../../models/spacecraft";
import type { Timestamp } from "../../models/time";
import { SPACING } from "../../theme/layout";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ReminderButton from "./ReminderButton";
import VisibilityBadge from "./VisibilityBadge";

interface PassRowProps {
  spacecraftName: string;
  pass: Pass;
  nowMs: Timestamp;
  onPress: () => void;
}

export default function PassRow({
  spacecraftName,
  pass,
  nowMs,
  onPress,
}: PassRowProps): ReactElement {
  const time = pass.riseAt <= nowMs ? "Now" : formatClockTime(pass.riseAt);
  const summary = `${spacecraftName} · ${Math.round(pass.peakElevationDeg)}° up · ${formatMinutes(pass.setAt - pass.riseAt)}`;
  const directions = describePassDirections(pass);
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={[time, summary, VISIBILITY_LABELS[pass.visibility], directions].join(
          ". ",
        )}
        onPress={onPress}
        style={styles.details}
      >
        <View style={styles.heading}>
          <Text isTabular variant="stat">
            {time}
          </Text>
          <VisibilityBadge visibility={pass.visibility} />
        </View>
        <Text isTabular variant="label">
          {summary}
        </Text>
        <Text variant="caption" tone="mutedForeground">
          {directions}
        </Text>
      </Touchable>
      <ReminderButton isCompact spacecraftName={spacecraftName} pass={pass} nowMs={nowMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.sm },
  details: { flex: 1, gap: SPACING.xxs, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    marginBottom: SPACING.xxs,
  },
});
