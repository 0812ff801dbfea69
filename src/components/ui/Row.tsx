import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import type { TextTone } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import IconTile from "./IconTile";
import Text from "./Text";

export interface RowProps {
  title: string;
  subtitle?: string;
  subtitleTone?: TextTone;
  icon?: LucideIcon;
  iconColor?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export default function Row({
  title,
  subtitle,
  subtitleTone = "mutedForeground",
  icon,
  iconColor,
  children,
}: RowProps): ReactElement {
  // Large text needs the width more than the decoration.
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      {icon && !isTextLarge && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
