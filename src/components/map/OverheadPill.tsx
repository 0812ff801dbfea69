import { useNavigation } from "@react-navigation/native";
import List from "lucide-react-native/icons/list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useOverheadAircraft } from "../../hooks/useOverheadAircraft";
import { useStore } from "../../hooks/useStore";
import { PALETTE } from "../../theme/colors";
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from "../../theme/layout";
import Touchable from "../ui/Touchable";
import OverlayText from "./OverlayText";

export default function OverheadPill(): ReactElement {
  const navigation = useNavigation();
  const hasPosition = useStore("location", (state) => state.position !== undefined);
  const hasData = useStore("aircraft", (state) => state.lastSuccessAt !== undefined);
  const isLayerOn = useStore("settings", (state) => state.settings.layers.aircraft);
  const airborneCount = useOverheadAircraft().length;
  const label = isLayerOn && hasPosition && hasData ? `${airborneCount} overhead` : "Overhead list";
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => navigation.navigate("Tabs", { screen: "Overhead" })}
      style={styles.pill}
    >
      <List color={PALETTE.white} size={17} strokeWidth={2.5} />
      <OverlayText variant="button" style={styles.label}>
        {label}
      </OverlayText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.accent,
    boxShadow: SHADOWS.accent,
  },
  label: { color: PALETTE.white },
});
