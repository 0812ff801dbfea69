import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACING } from "../../theme/layout";
import Card from "./Card";
import Text from "./Text";

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them, under an optional overline. */
export default function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  const theme = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="overline" tone="mutedForeground" style={styles.caption}>
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && [styles.divider, { borderColor: theme.border }]}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" tone="mutedForeground" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
});
