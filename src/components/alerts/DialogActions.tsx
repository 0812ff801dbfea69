import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/layout";
import Button from "../ui/Button";

interface DialogActionsProps {
  cancelLabel: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

export default function DialogActions({
  cancelLabel,
  confirmLabel,
  isDestructive = false,
  onCancel,
  onConfirm,
}: DialogActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} style={styles.button} />
      <Button
        variant={isDestructive ? "destructive" : "primary"}
        label={confirmLabel}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: "40%" },
});
