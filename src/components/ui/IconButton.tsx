import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { MIN_TOUCH_SIZE, RADII } from "../../theme/layout";
import Touchable from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  /** Omits the muted circle behind the icon. */
  isPlain?: boolean;
  color?: string;
}

export default function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  isPlain = false,
  color,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, !isPlain && { backgroundColor: theme.muted }]}>
        <Icon color={color ?? theme.foreground} size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    width: 36,
    height: 36,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
