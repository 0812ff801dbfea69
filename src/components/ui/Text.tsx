import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import type { TextTone } from "../../theme/colors";
import { TYPOGRAPHY, type TextVariant } from "../../theme/typography";

const MAX_FONT_SCALE = 2;
// Large variants are already legible, and at 200% one word would overflow a small phone.
const LARGE_MAX_FONT_SCALE = 1.4;
// Keeps scaled headings and values smaller than a scaled title.
const MAX_SCALED_FONT_SIZE = 30;

function getMaxFontScale(fontSize: number): number {
  return Math.min(MAX_FONT_SCALE, Math.max(LARGE_MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}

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
      maxFontSizeMultiplier={getMaxFontScale(typography.fontSize)}
      style={[typography, { color: theme[tone] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
