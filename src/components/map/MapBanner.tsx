import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { BadgeColors } from "../../theme/colors";
import { COMPACT_MAX_FONT_SCALE, RADII, SHADOWS, SPACING } from "../../theme/layout";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

interface MapBannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  colors: BadgeColors;
  onPress: () => void;
  onDismiss: () => void;
}

/** An urgent notice under the live strip. Screen readers announce it when it appears. */
export default function MapBanner({
  icon: Icon,
  title,
  message,
  colors,
  onPress,
  onDismiss,
}: MapBannerProps): ReactElement {
  const label = `${title}. ${message}`;
  const textProps = {
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
    style: { color: colors.text },
  };
  useAnnouncement(label);
  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(300)}
      style={[styles.banner, { backgroundColor: colors.fill }]}
    >
      <Touchable accessibilityLabel={label} onPress={onPress} style={styles.content}>
        <Icon color={colors.text} size={22} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2} {...textProps}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2} {...textProps}>
            {message}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        isPlain
        color={colors.text}
        accessibilityLabel={`Dismiss ${title}`}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
