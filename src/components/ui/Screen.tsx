import { LinearGradient } from "expo-linear-gradient";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemeContext, useTheme } from "../../hooks/useTheme";
import { applyOpacity, PALETTE } from "../../theme/colors";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "../../theme/layout";
import IconButton from "./IconButton";
import Text from "./Text";

const HEADER_WASH = [applyOpacity(PALETTE.accent, 0.16), applyOpacity(PALETTE.accent, 0)] as const;

interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A header under the status bar, above content that fills the rest. */
export default function Screen({
  title,
  subtitle,
  onBack,
  accessory,
  children,
}: ScreenProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // The grey of a muted control disappears on the wash.
  const headerTheme = useMemo(
    () => ({ ...theme, muted: applyOpacity(theme.accent, 0.12) }),
    [theme],
  );
  return (
    <View style={[styles.screen, { backgroundColor: theme.background }]}>
      <ThemeContext value={headerTheme}>
        <LinearGradient
          colors={HEADER_WASH}
          style={[
            styles.header,
            { paddingTop: insets.top + SPACING.md, borderColor: theme.border },
          ]}
        >
          {onBack && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />}
          <View style={styles.titles}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text
                isTabular
                variant="caption"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                tone="mutedForeground"
              >
                {subtitle}
              </Text>
            )}
          </View>
          {accessory}
        </LinearGradient>
      </ThemeContext>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
  },
  titles: { flex: 1 },
});
