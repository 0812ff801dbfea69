import { LinearGradient } from "expo-linear-gradient";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { PALETTE } from "../../theme/colors";
import { COMPACT_MAX_FONT_SCALE, RADII, SPACING } from "../../theme/layout";
import Text from "./Text";
import Touchable from "./Touchable";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: "primary" | "secondary" | "destructive" | "plain";
  icon?: LucideIcon;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon: Icon,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { color, backgroundColor } = {
    primary: { color: PALETTE.white, backgroundColor: PALETTE.accent },
    secondary: { color: theme.foreground, backgroundColor: theme.muted },
    destructive: { color: theme.danger, backgroundColor: theme.muted },
    plain: { color: theme.mutedForeground, backgroundColor: undefined },
  }[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {variant === "primary" && (
        <LinearGradient
          colors={PALETTE.accentGradient}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={styles.gradient}
        />
      )}
      {Icon && <Icon color={color} size={18} />}
      <Text
        variant="button"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    overflow: "hidden",
    isolation: "isolate",
  },
  gradient: { position: "absolute", inset: 0, zIndex: -1 },
  label: { flexShrink: 1, textAlign: "center" },
});
