import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../theme/layout";
import Text from "../ui/Text";

interface GroupHeaderProps {
  title: string;
}

export default function GroupHeader({ title }: GroupHeaderProps): ReactElement {
  return (
    <Text isTabular role="heading" variant="overline" tone="mutedForeground" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
});
