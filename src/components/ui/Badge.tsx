import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import type { BadgeColors } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import Text from "./Text";

interface BadgeProps {
  label: string;
  /** The theme's muted colours by default. */
  colors?: BadgeColors;
  icon?: LucideIcon;
}

export default function Badge({ label, colors, icon: Icon }: BadgeProps): ReactElement {
  const theme = useTheme();
  const { fill, text } = colors ?? { fill: theme.muted, text: theme.mutedForeground };
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {Icon && <Icon color={text} size={12} strokeWidth={2.5} />}
      <Text variant="badge" numberOfLines={1} style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
