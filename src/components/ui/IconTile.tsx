import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { applyOpacity } from "../../theme/colors";
import { RADII } from "../../theme/layout";

interface IconTileProps {
  icon: LucideIcon;
  /** `#RRGGBB`; the accent by default. */
  color?: string;
  size?: number;
  isRound?: boolean;
}

/** An icon on a tint of its own colour. */
function IconTile({ icon: Icon, color, size = 36, isRound = false }: IconTileProps): ReactElement {
  const theme = useTheme();
  const iconColor = color ?? theme.accent;
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? RADII.pill : RADII.chip,
    backgroundColor: applyOpacity(iconColor, 0.12),
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <Icon color={iconColor} size={size / 2} />
    </View>
  );
}

// An icon is a dozen SVG components, and tiles sit beside values that change each second.
export default memo(IconTile);

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
