import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useRuntime } from "../../hooks/useRuntime";
import { useTheme } from "../../hooks/useTheme";
import type { UserAction } from "../../models/action";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "../../theme/layout";
import Button from "../ui/Button";
import Text from "../ui/Text";

export interface OnboardingStepProps {
  primaryAction: UserAction;
  /** Continues without opening a system prompt, so that the app can ask again later. */
  secondaryAction?: UserAction;
  note: string;
  children: ReactNode;
}

/** Scrolling content above pinned buttons. */
export default function OnboardingStep({
  primaryAction,
  secondaryAction,
  note,
  children,
}: OnboardingStepProps): ReactElement {
  const theme = useTheme();
  const { haptics } = useRuntime().services;

  function handlePrimaryPress(): void {
    haptics.play("impact");
    primaryAction.onPress();
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Animated.View entering={FadeIn.duration(260)} style={styles.content}>
          {children}
        </Animated.View>
      </ScrollView>
      <View style={[styles.footer, { borderColor: theme.border }]}>
        <Button label={primaryAction.label} onPress={handlePrimaryPress} />
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        <Text
          variant="footnote"
          tone="mutedForeground"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={[styles.note, !secondaryAction && styles.noteAfterButton]}
        >
          {note}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: "center" },
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  note: { textAlign: "center" },
  noteAfterButton: { marginTop: SPACING.md },
});
