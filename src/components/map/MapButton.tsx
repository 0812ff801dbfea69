import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { OVERLAY_COLORS } from "../../theme/colors";
import { MIN_TOUCH_SIZE, RADII } from "../../theme/layout";
import OverlayCard from "../ui/OverlayCard";
import Touchable from "../ui/Touchable";

interface MapButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
}

export default function MapButton({ icon: Icon, ...touchableProps }: MapButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps}>
      <OverlayCard style={styles.button}>
        <Icon color={OVERLAY_COLORS.foreground} size={20} />
      </OverlayCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
