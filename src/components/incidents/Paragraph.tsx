import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BULLET } from "../../lib/text";
import { SPACING } from "../../theme/layout";
import Text from "../ui/Text";

interface ParagraphProps {
  text: string;
}

/** A paragraph of an agency's advice. Lines that start with a bullet are set as a list. */
export default function Paragraph({ text }: ParagraphProps): ReactElement {
  const lines = text.split("\n");
  if (!lines.some((line) => line.startsWith(BULLET))) return <Text selectable>{text}</Text>;
  return (
    <View style={styles.list}>
      {lines.map((line, index) => {
        const isListItem = line.startsWith(BULLET);
        return (
          <View key={index} style={styles.line}>
            {isListItem && <Text aria-hidden>{BULLET}</Text>}
            <Text selectable style={styles.text}>
              {isListItem ? line.slice(BULLET.length).trim() : line}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  line: { flexDirection: "row", gap: SPACING.sm },
  text: { flex: 1 },
});
