import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import type { UserAction } from "../../models/action";
import type { TextTone } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import Button from "./Button";
import IconTile from "./IconTile";
import Text from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: TextTone;
  /** Takes less height, for a screen that shows other content above it. */
  isCompact?: boolean;
  action?: UserAction;
}

export default function EmptyState({
  icon,
  title,
  message,
  tone = "accent",
  isCompact = false,
  action,
}: EmptyStateProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <IconTile icon={icon} color={theme[tone]} size={isCompact ? 44 : 72} isRound />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.centered}>
          {title}
        </Text>
        <Text tone="mutedForeground" style={styles.centered}>
          {message}
        </Text>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
  compactContainer: { gap: SPACING.sm, paddingVertical: 0 },
  texts: { maxWidth: 320, gap: SPACING.sm },
  centered: { textAlign: "center" },
  button: { minWidth: 200, marginTop: SPACING.xs },
});
