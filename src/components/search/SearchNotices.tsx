import Info from "lucide-react-native/icons/info";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useStore } from "../../hooks/useStore";
import { MAX_QUERY_LENGTH } from "../../lib/search/findMatches";
import { SPACING } from "../../theme/layout";
import Notice from "../ui/Notice";

interface SearchNoticesProps {
  text: string;
}

export default function SearchNotices({ text }: SearchNoticesProps): ReactElement | null {
  const isOnline = useStore("device", (state) => state.isOnline);
  const isAtLengthLimit = text.length >= MAX_QUERY_LENGTH;
  if (isOnline && !isAtLengthLimit) return null;
  return (
    <View aria-live="polite" style={styles.notices}>
      {isAtLengthLimit && (
        <Notice icon={Info} text={`A search can be up to ${MAX_QUERY_LENGTH} characters long.`} />
      )}
      {!isOnline && (
        <Notice icon={WifiOff} tone="caution" text="You're offline. Results may be out of date." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
