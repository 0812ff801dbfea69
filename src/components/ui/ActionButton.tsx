import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { PALETTE } from "../../theme/colors";
import { COMPACT_MAX_FONT_SCALE, RADII, SPACING } from "../../theme/layout";
import Text from "./Text";
import Touchable from "./Touchable";

interface ActionButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Set for an action that toggles, such as Follow. */
  isActive?: boolean;
  isDisabled?: boolean;
}

/** A secondary action of a sheet's action bar: an icon above a short label. */
export default function ActionButton({
  icon: Icon,
  label,
  onPress,
  isActive,
  isDisabled = false,
}: ActionButtonProps): ReactElement {
  const theme = useTheme();
  const color = isActive ? PALETTE.white : theme.foreground;
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isActive ? PALETTE.accent : theme.muted }]}
    >
      <Icon color={color} size={18} />
      <Text variant="footnote" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 58,
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxs,
    paddingHorizontal: 6,
    borderRadius: RADII.button,
  },
});
