import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useRef, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { MAX_QUERY_LENGTH } from "../../lib/search/findMatches";
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from "../../theme/layout";
import { TYPOGRAPHY } from "../../theme/typography";
import IconButton from "../ui/IconButton";

interface SearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export default function SearchBar({ text, onChangeText, onSubmit }: SearchBarProps): ReactElement {
  const theme = useTheme();
  const inputRef = useRef<TextInput>(null);

  function handleClear(): void {
    onChangeText("");
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.bar, { backgroundColor: theme.muted }]}>
      <Search color={theme.mutedForeground} size={18} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        accessibilityLabel="Search aircraft, incidents and spacecraft"
        placeholder="Flight, incident or satellite"
        placeholderTextColor={theme.mutedForeground}
        selectionColor={theme.accent}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        enterKeyHint="search"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={[styles.input, { color: theme.foreground }]}
      />
      {text !== "" && (
        <IconButton
          isPlain
          icon={X}
          color={theme.mutedForeground}
          accessibilityLabel="Clear search"
          onPress={handleClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.tile,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: TYPOGRAPHY.lead.fontSize,
    // The caret shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
