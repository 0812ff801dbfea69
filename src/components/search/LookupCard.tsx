import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { ActivityIndicator, Keyboard, StyleSheet, View } from "react-native";

import type { AircraftLookup, LookupState } from "../../hooks/useAircraftLookup";
import { useStore } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { formatCount } from "../../lib/format/quantities";
import { formatClockTime } from "../../lib/format/times";
import { getResultKey } from "../../lib/search/searchResults";
import { SPACING } from "../../theme/layout";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Touchable from "../ui/Touchable";
import SearchResultRow from "./SearchResultRow";

const OFFLINE_TEXT = "Needs a connection";

interface LookupCardProps {
  lookup: AircraftLookup;
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  /** The subtitle before the first request. */
  hint: string;
  /** The subtitle after a request that found nothing. */
  emptyText: string;
}

/** A control that asks the ADS-B network on demand, above the aircraft that it found. */
export default function LookupCard({
  lookup,
  icon,
  iconColor,
  title,
  hint,
  emptyText,
}: LookupCardProps): ReactElement {
  const theme = useTheme();
  const isOnline = useStore("device", (state) => state.isOnline);
  const isLoading = lookup.status === "loading";
  const subtitle = isOnline ? describeLookup(lookup, hint, emptyText) : OFFLINE_TEXT;
  const ActionIcon = lookup.status === "idle" ? ChevronRight : RefreshCw;
  const TrailingIcon = isOnline ? ActionIcon : WifiOff;

  function handlePress(): void {
    Keyboard.dismiss();
    lookup.start();
  }

  return (
    <View style={styles.card}>
      <RowGroup>
        {/* `disabled` would dim the subtitle, which gives the reason. */}
        <Touchable
          accessibilityLabel={`${title}, ${subtitle}`}
          aria-busy={isLoading}
          aria-disabled={!isOnline}
          aria-live="polite"
          onPress={isOnline && !isLoading ? handlePress : undefined}
        >
          <Row
            icon={icon}
            iconColor={isOnline ? iconColor : theme.mutedForeground}
            title={title}
            subtitle={subtitle}
            subtitleTone={lookup.status === "failed" ? "caution" : "mutedForeground"}
          >
            {isLoading ? (
              <ActivityIndicator color={theme.accent} />
            ) : (
              <TrailingIcon color={theme.mutedForeground} size={18} />
            )}
          </Row>
        </Touchable>
        {lookup.status === "loaded" &&
          lookup.results.map((result) => (
            <SearchResultRow key={getResultKey(result)} result={result} />
          ))}
      </RowGroup>
    </View>
  );
}

function describeLookup(lookup: LookupState, hint: string, emptyText: string): string {
  switch (lookup.status) {
    case "idle":
      return hint;
    case "loading":
      return "Asking the receiver network…";
    case "failed":
      return `${lookup.reason}. Tap to try again.`;
    case "loaded": {
      const count = lookup.results.length;
      const outcome = count === 0 ? emptyText : formatCount(count, "aircraft", "aircraft");
      return `${outcome} · checked ${formatClockTime(lookup.loadedAt)}`;
    }
  }
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
