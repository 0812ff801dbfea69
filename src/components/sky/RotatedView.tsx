import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

const ROTATION_DURATION_MS = 200;

interface RotatedViewProps {
  angleDeg: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Eases to `angleDeg` on the UI thread, which smooths the steps of a compass. */
export default function RotatedView({ angleDeg, style, children }: RotatedViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        {
          transform: [{ rotate: `${angleDeg}deg` }],
          transitionProperty: "transform",
          transitionDuration: isMotionReduced ? 0 : ROTATION_DURATION_MS,
          transitionTimingFunction: "linear",
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
