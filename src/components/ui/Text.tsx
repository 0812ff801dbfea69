import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import type { TextTone } from "../../theme/colors";
import { TYPOGRAPHY, type TextVariant } from "../../theme/typography";

// Large variants are already legible, and at 200% one word would overflow a small phone.
const LARGE_FONT_SIZE = 20;
const LARGE_MAX_FONT_SCALE = 1.4;
const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Gives digits equal widths, so that a live number does not shift. */
  isTabular?: boolean;
}

export default function Text({
  variant = "body",
  tone = "foreground",
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        typography.fontSize >= LARGE_FONT_SIZE ? LARGE_MAX_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[typography, { color: theme[tone] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
