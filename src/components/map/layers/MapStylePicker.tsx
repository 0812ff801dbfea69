import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useStore";
import { useTheme } from "../../../hooks/useTheme";
import { MAP_STYLES, type MapStyle } from "../../../models/settings";
import { COMPACT_MAX_FONT_SCALE, RADII, SPACING } from "../../../theme/layout";
import Text from "../../ui/Text";
import Touchable from "../../ui/Touchable";
import MapStyleThumbnail from "./MapStyleThumbnail";

const STYLE_LABELS: Record<MapStyle, string> = {
  terrain3d: "3D terrain",
  dark: "Dark",
  satellite: "Satellite",
};

export default function MapStylePicker(): ReactElement {
  const theme = useTheme();
  const { services, stores } = useRuntime();
  const selectedStyle = useSetting("mapStyle");

  function handleSelect(mapStyle: MapStyle): void {
    services.haptics.play("selection");
    stores.settings.getState().updateSettings({ mapStyle });
  }

  return (
    <View role="radiogroup" style={styles.picker}>
      {MAP_STYLES.map((mapStyle) => {
        const isSelected = mapStyle === selectedStyle;
        return (
          <Touchable
            key={mapStyle}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={STYLE_LABELS[mapStyle]}
            onPress={() => handleSelect(mapStyle)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: theme.accent }]}>
              <View style={styles.thumbnail}>
                <MapStyleThumbnail mapStyle={mapStyle} />
              </View>
            </View>
            <Text
              variant="label"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              tone={isSelected ? "accent" : "mutedForeground"}
              style={styles.label}
            >
              {STYLE_LABELS[mapStyle]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row", gap: SPACING.xs },
  option: { flex: 1, gap: SPACING.xs },
  ring: {
    padding: SPACING.xxs,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: "transparent",
  },
  thumbnail: { borderRadius: RADII.tile, overflow: "hidden" },
  label: { textAlign: "center" },
});
