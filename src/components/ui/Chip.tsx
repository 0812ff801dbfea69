import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useRuntime } from "../../hooks/useRuntime";
import { useTheme } from "../../hooks/useTheme";
import { PALETTE } from "../../theme/colors";
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from "../../theme/layout";
import Text from "./Text";
import Touchable from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one of several choices, `checkbox` for an independent filter. */
  role?: "radio" | "checkbox";
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export default function Chip({
  label,
  isSelected,
  onPress,
  role = "radio",
  icon: Icon,
  style,
}: ChipProps): ReactElement {
  const theme = useTheme();
  const { haptics } = useRuntime().services;
  const color = isSelected ? PALETTE.white : theme.foreground;

  function handlePress(): void {
    haptics.play("selection");
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? PALETTE.accent : theme.muted }]}>
        {Icon && <Icon color={color} size={15} />}
        <Text
          variant="label"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  label: { flexShrink: 1 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADII.chip,
  },
});
