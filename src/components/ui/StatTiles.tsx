import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useTheme } from "../../hooks/useTheme";
import type { TextTone } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import IconTile from "./IconTile";
import Text from "./Text";

export interface Stat {
  icon: LucideIcon;
  label: string;
  value: string;
  tone?: TextTone;
  /** Takes a whole row. */
  isWide?: boolean;
}

interface StatTilesProps {
  stats: readonly Stat[];
}

/** Two columns of tiles, or one with large text; an odd last tile takes the full width. */
export default function StatTiles({ stats }: StatTilesProps): ReactElement {
  const theme = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.grid}>
      {stats.map(({ icon, label, value, tone, isWide }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          style={[
            styles.tile,
            (isWide || isTextLarge) && styles.wideTile,
            { backgroundColor: theme.muted, borderColor: theme.border },
          ]}
        >
          <IconTile icon={icon} color={tone && theme[tone]} size={28} />
          <View style={styles.texts}>
            <Text variant="footnote" tone="mutedForeground">
              {label}
            </Text>
            <Text isTabular variant="stat" tone={tone}>
              {value}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "45%",
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
  wideTile: { flexBasis: "100%" },
  texts: { flex: 1, marginVertical: -SPACING.xxs },
});
