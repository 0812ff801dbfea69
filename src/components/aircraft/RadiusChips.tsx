import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useSetting, useStore } from "../../hooks/useStore";
import { formatRadius, OVERHEAD_RADII_KM } from "../../lib/sky/radius";
import { SPACING } from "../../theme/layout";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";

export default function RadiusChips(): ReactElement {
  const units = useSetting("units");
  const selectedRadiusKm = useSetting("overheadRadiusKm");
  const updateSettings = useStore("settings", (state) => state.updateSettings);
  return (
    <ChipRow accessibilityLabel="Radius" style={styles.row}>
      {OVERHEAD_RADII_KM.map((radiusKm) => (
        <Chip
          key={radiusKm}
          label={formatRadius(radiusKm, units)}
          isSelected={radiusKm === selectedRadiusKm}
          onPress={() => updateSettings({ overheadRadiusKm: radiusKm })}
          style={styles.chip}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
  chip: { flexGrow: 1 },
});
