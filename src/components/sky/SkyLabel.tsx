import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Box } from "../../lib/sky/markerLayout";
import type { TextVariant } from "../../theme/typography";
import Text from "../ui/Text";

interface SkyLabelProps {
  text: string;
  /** Relative to the centre of the parent, which must centre its children. */
  box: Box;
  color: string;
  variant?: TextVariant;
}

/** Text of a fixed size, since its box is computed. The same words appear in scalable text nearby. */
export default function SkyLabel({
  text,
  box: { x, y, width, height },
  color,
  variant = "footnote",
}: SkyLabelProps): ReactElement {
  const frame = { width, height, transform: [{ translateX: x }, { translateY: y }] };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <Text allowFontScaling={false} numberOfLines={1} variant={variant} style={{ color }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", alignItems: "center", pointerEvents: "none" },
});
