import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/layout";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";

export interface Benefit {
  icon: LucideIcon;
  title: string;
  text: string;
}

interface BenefitListProps {
  benefits: readonly Benefit[];
}

export default function BenefitList({ benefits }: BenefitListProps): ReactElement {
  return (
    <View style={styles.list}>
      {benefits.map(({ icon, title, text }) => (
        <View key={title} style={styles.row}>
          <IconTile icon={icon} size={40} />
          <View style={styles.texts}>
            <Text variant="button">{title}</Text>
            <Text variant="secondary" tone="mutedForeground">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  row: { flexDirection: "row", gap: 14 },
  texts: { flex: 1, gap: SPACING.xxs },
});
