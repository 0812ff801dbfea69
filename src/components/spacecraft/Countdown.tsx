import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../hooks/useStore";
import { listCountdownParts } from "../../lib/format/passes";
import { SECOND_MS, type Timestamp } from "../../models/time";
import { SPACING } from "../../theme/layout";
import Text from "../ui/Text";

// Three parts at this scale still fit a phone that is 360 points wide.
const MAX_FONT_SCALE = 1.1;

interface CountdownProps {
  endAt: Timestamp;
  /** Precedes the remaining time for a screen reader: "Rises in". */
  accessibilityPrefix: string;
}

export default function Countdown({ endAt, accessibilityPrefix }: CountdownProps): ReactElement {
  const parts = listCountdownParts(endAt - useNow(SECOND_MS));
  const remainingText = parts.map(({ value, unit }) => value + unit).join(" ");
  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={`${accessibilityPrefix} ${remainingText}`}
      style={styles.row}
    >
      {parts.map(({ value, unit }) => (
        <View key={unit} style={styles.part}>
          <Text isTabular variant="hero" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {value}
          </Text>
          <Text variant="heading" tone="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {unit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  part: { flexDirection: "row", alignItems: "baseline", gap: SPACING.xxs },
});
