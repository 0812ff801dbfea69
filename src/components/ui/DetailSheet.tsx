import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useStore } from "../../hooks/useStore";
import type { TextTone } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import Sheet from "./Sheet";
import Text from "./Text";

// A longer title at the large size would push the tiles out of the opening height.
const MAX_LARGE_TITLE_LENGTH = 28;

interface DetailSheetProps {
  badges: ReactNode;
  title: string;
  subtitle?: string;
  /** Shown before the title and the subtitle. */
  icon?: ReactNode;
  /** One plain sentence that relates the selection to the user. */
  sentence?: ReactNode;
  sentenceTone?: TextTone;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The frame of the aircraft, incident and spacecraft sheets. Closing it clears the selection. */
export default function DetailSheet({
  badges,
  title,
  subtitle,
  icon,
  sentence,
  sentenceTone = "accent",
  actions,
  children,
}: DetailSheetProps): ReactElement {
  const clearSelection = useStore("selection", (state) => state.clearSelection);
  useAnnouncement(title);
  return (
    <Sheet
      header={<View style={styles.badges}>{badges}</View>}
      scrolledHeader={
        <Text variant="cardTitle" numberOfLines={1}>
          {title}
        </Text>
      }
      actions={actions}
      onClose={clearSelection}
    >
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          {icon}
          <View style={styles.titleTexts}>
            <Text
              role="heading"
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title"}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="secondary" tone="mutedForeground">
                {subtitle}
              </Text>
            )}
          </View>
        </View>
        {sentence !== undefined && (
          <Text isTabular variant="rowTitle" tone={sentenceTone} style={styles.sentence}>
            {sentence}
          </Text>
        )}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  titles: { gap: SPACING.xxs, marginBottom: -SPACING.xs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titleTexts: { flex: 1, gap: SPACING.xxs },
  sentence: { marginTop: SPACING.xs },
});
