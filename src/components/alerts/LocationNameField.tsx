import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../hooks/useTheme";
import { RADII, SPACING } from "../../theme/layout";
import { TYPOGRAPHY } from "../../theme/typography";
import Text from "../ui/Text";

interface LocationNameFieldProps {
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export default function LocationNameField({
  text,
  error,
  onChangeText,
  onSubmit,
}: LocationNameFieldProps): ReactElement {
  const theme = useTheme();
  const borderColor = error === undefined ? theme.accent : theme.danger;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        Name
      </Text>
      <TextInput
        accessibilityLabel="Name"
        placeholder="Home, Mum's house, the farm"
        placeholderTextColor={theme.mutedForeground}
        selectionColor={theme.accent}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        submitBehavior="submit"
        enterKeyHint="done"
        autoFocus
        autoCapitalize="sentences"
        autoComplete="off"
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          { color: theme.foreground, backgroundColor: theme.muted, borderColor },
        ]}
      />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="caption" tone="danger">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    fontSize: TYPOGRAPHY.lead.fontSize,
    // The border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
