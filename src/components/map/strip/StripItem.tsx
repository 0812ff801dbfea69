import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OVERLAY_COLORS } from "../../../theme/colors";
import { MIN_TOUCH_SIZE, SPACING } from "../../../theme/layout";
import Touchable from "../../ui/Touchable";
import OverlayText from "../OverlayText";

interface StripItemProps {
  /** Names the slot for screen readers: "Nearest incident". */
  subject: string;
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  detail: string;
  isDetailCaution?: boolean;
  onPress: () => void;
}

export default function StripItem({
  subject,
  icon: Icon,
  iconColor = OVERLAY_COLORS.mutedForeground,
  title,
  detail,
  isDetailCaution = false,
  onPress,
}: StripItemProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`${subject}: ${title}, ${detail}`}
      onPress={onPress}
      style={styles.item}
    >
      <Icon color={iconColor} size={18} />
      <View style={styles.texts}>
        <OverlayText>{title}</OverlayText>
        <OverlayText variant="footnote" tone={isDetailCaution ? "caution" : "mutedForeground"}>
          {detail}
        </OverlayText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
