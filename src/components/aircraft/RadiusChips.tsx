import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useSetting, useStore } from "../../hooks/useStore";
import { formatRadius, OVERHEAD_RADII_KM } from "../../lib/sky/radius";
import Chip from "../ui/Chip";

export default function RadiusChips(): ReactElement {
  const units = useSetting("units");
  const selectedRadiusKm = useSetting("overheadRadiusKm");
  const updateSettings = useStore("settings", (state) => state.updateSettings);
  return (
    <View role="radiogroup" accessibilityLabel="Radius" style={styles.chips}>
      {OVERHEAD_RADII_KM.map((radiusKm) => (
        <Chip
          key={radiusKm}
          label={formatRadius(radiusKm, units)}
          isSelected={radiusKm === selectedRadiusKm}
          onPress={() => updateSettings({ overheadRadiusKm: radiusKm })}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  chip: { flexGrow: 1 },
});
