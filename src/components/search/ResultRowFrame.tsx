import type { ReactElement, ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/layout";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

interface ResultRowFrameProps {
  icon: ReactNode;
  title: string;
  /** Joined on the second line; undefined values are left out. */
  details: (string | undefined)[];
  badges?: ReactNode;
  /** The words of `badges`, for a screen reader. */
  badgeText?: string;
  distanceText?: string;
  onPress: () => void;
}

export default function ResultRowFrame({
  icon,
  title,
  details,
  badges,
  badgeText,
  distanceText,
  onPress,
}: ResultRowFrameProps): ReactElement {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      accessibilityLabel={[title, badgeText, ...details, distanceText].filter(Boolean).join(", ")}
      onPress={handlePress}
      style={styles.row}
    >
      {icon}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="button" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {distanceText !== undefined && (
            <Text isTabular variant="label" tone="mutedForeground">
              {distanceText}
            </Text>
          )}
        </View>
        <View style={styles.detailLine}>
          {badges}
          <Text variant="caption" tone="mutedForeground" style={styles.details}>
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  titleLine: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  title: { flex: 1 },
  detailLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    rowGap: SPACING.xxs,
  },
  details: { flexShrink: 1 },
});
