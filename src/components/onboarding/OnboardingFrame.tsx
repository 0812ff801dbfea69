import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../hooks/useTheme";
import { PALETTE } from "../../theme/colors";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../../theme/layout";
import IconButton from "../ui/IconButton";

interface OnboardingFrameProps {
  /** Counted from 1. */
  stepNumber: number;
  stepCount: number;
  onBack?: () => void;
  children: ReactNode;
}

export default function OnboardingFrame({
  stepNumber,
  stepCount,
  onBack,
  children,
}: OnboardingFrameProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const progressStyle = useAnimatedStyle(
    () => ({ transform: [{ scaleX: withTiming(stepNumber / stepCount, { duration: 420 }) }] }),
    [stepNumber, stepCount],
  );
  const safeAreaStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.md,
  };
  return (
    <View style={[styles.frame, safeAreaStyle]}>
      <View style={styles.topRow}>
        <View style={styles.side}>
          {onBack && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />}
        </View>
        <View
          accessible
          role="progressbar"
          accessibilityLabel={`Step ${stepNumber} of ${stepCount}`}
          style={[styles.track, { backgroundColor: theme.border }]}
        >
          <Animated.View style={[styles.progress, progressStyle]} />
        </View>
        <View style={styles.side} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  topRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  side: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  track: { flex: 1, height: 6, borderRadius: RADII.pill, overflow: "hidden" },
  progress: { flex: 1, transformOrigin: "left", backgroundColor: PALETTE.accent },
});
