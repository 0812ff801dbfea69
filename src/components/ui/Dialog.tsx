import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from "react-native";

import { ThemeContext, useSystemTheme } from "../../hooks/useTheme";
import { applyOpacity, PALETTE } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import Card from "./Card";
import Text from "./Text";

interface DialogProps {
  title: string;
  /** Called by Android's back button. The content provides the visible way to close. */
  onClose: () => void;
  children: ReactNode;
}

export default function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const theme = useSystemTheme();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          {/* A dialog can be opened from a surface that has colours of its own. */}
          <ThemeContext value={theme}>
            <Card style={[styles.card, { borderColor: applyOpacity(theme.foreground, 0.16) }]}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
            </Card>
          </ThemeContext>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: PALETTE.backdrop },
  page: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxxl,
  },
  card: { gap: SPACING.lg, padding: SPACING.xxl, borderRadius: RADII.sheet },
});
