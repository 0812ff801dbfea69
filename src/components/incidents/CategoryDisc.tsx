import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import type { Incident } from "../../models/incident";
import { CATEGORY_COLORS, PALETTE } from "../../theme/colors";
import { RADII } from "../../theme/layout";
import { CATEGORY_ICONS } from "./categoryIcons";

interface CategoryDiscProps {
  incident: Pick<Incident, "category" | "isRoutine">;
  size?: number;
}

/** The incident's glyph on its category colour, as on the map; muted for a routine incident. */
export default function CategoryDisc({ incident, size = 40 }: CategoryDiscProps): ReactElement {
  const theme = useTheme();
  const { category, isRoutine } = incident;
  const Icon = CATEGORY_ICONS[category];
  // White has too little contrast on the yellow of a weather alert.
  const glyphColor = category === "weather-alert" ? PALETTE.ink : PALETTE.white;
  const backgroundColor = isRoutine ? theme.muted : CATEGORY_COLORS[category];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon
        color={isRoutine ? theme.mutedForeground : glyphColor}
        size={size / 2}
        strokeWidth={2.25}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
