import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useTheme } from "../../hooks/useTheme";
import type { UserAction } from "../../models/action";
import { applyOpacity, PALETTE, type TextTone } from "../../theme/colors";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../../theme/layout";
import Text from "./Text";
import Touchable from "./Touchable";

interface NoticeProps {
  icon: LucideIcon;
  text: string;
  tone?: TextTone;
  action?: UserAction;
}

export default function Notice({
  icon: Icon,
  text,
  tone = "mutedForeground",
  action,
}: NoticeProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const color = useTheme()[tone];
  // The light theme's caution text is brown, which makes a beige tint.
  const tintColor = tone === "caution" ? PALETTE.amber : color;
  const tint = {
    backgroundColor: applyOpacity(tintColor, 0.09),
    borderColor: applyOpacity(tintColor, 0.3),
  };
  return (
    <View style={[styles.notice, tint, isTextLarge && styles.wrappingNotice]}>
      <Icon color={color} size={18} />
      <Text variant="secondary" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={action.onPress}
          style={[styles.action, isTextLarge && styles.fullWidthAction]}
        >
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
  wrappingNotice: { flexWrap: "wrap", rowGap: 0 },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "40%",
    justifyContent: "center",
    paddingLeft: SPACING.xs,
  },
  fullWidthAction: { width: "100%", maxWidth: "100%", alignItems: "flex-end" },
});
