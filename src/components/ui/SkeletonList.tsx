import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { RADII, SPACING } from "../../theme/layout";
import Card from "./Card";

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4];

interface SkeletonListProps {
  /** What is loading: "Loading aircraft". */
  accessibilityLabel: string;
}

export default function SkeletonList({ accessibilityLabel }: SkeletonListProps): ReactElement {
  const fill = { backgroundColor: useTheme().muted };
  return (
    <View accessible role="progressbar" accessibilityLabel={accessibilityLabel} style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  tile: { width: 40, height: 40, borderRadius: RADII.chip },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, width: "80%", borderRadius: RADII.tag },
  shortLine: { width: "45%" },
});
