import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PALETTE } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import Text from "./Text";

interface SectionProps {
  title: string;
  children: ReactNode;
}

export default function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <View style={styles.bar} />
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  bar: { width: 4, height: 18, borderRadius: RADII.pill, backgroundColor: PALETTE.accent },
  title: { flex: 1 },
});
