import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { DISABLED_OPACITY, PRESSED_OPACITY } from "../../theme/layout";

interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role, requires a label and dims while pressed. */
export default function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const restingOpacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, { opacity: pressed ? PRESSED_OPACITY : restingOpacity }]}
      {...pressableProps}
    />
  );
}
