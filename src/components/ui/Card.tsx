import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { RADII } from "../../theme/layout";

/** A bordered surface. It has no padding of its own. */
export default function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: theme.card, borderColor: theme.border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: "hidden" },
});
