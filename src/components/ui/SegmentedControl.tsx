import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useRuntime } from "../../hooks/useRuntime";
import { useTheme } from "../../hooks/useTheme";
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from "../../theme/layout";
import Text from "./Text";
import Touchable from "./Touchable";

interface SegmentedControlProps<T> {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export default function SegmentedControl<T>({
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const theme = useTheme();
  const { haptics } = useRuntime().services;
  const selectedStyle = { backgroundColor: theme.card, borderColor: theme.border };

  function handleSelect(selectedValue: T): void {
    haptics.play("selection");
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: theme.muted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => handleSelect(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="label"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                tone={isSelected ? "foreground" : "mutedForeground"}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADII.tile },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: "transparent",
  },
  label: { textAlign: "center" },
});
