import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { PALETTE } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import OverlayCard from "./OverlayCard";
import Text from "./Text";

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1 }) =>
    text1 && (
      <OverlayCard style={styles.toast}>
        <Text variant="rowTitle">{text1}</Text>
      </OverlayCard>
    ),
};

export default function ToastHost(): ReactElement {
  // The library keeps a toast of the default type mounted, and its own is an unlabelled button.
  return (
    <Toast type="notice" config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
    backgroundColor: PALETTE.accent,
  },
});
