import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { useFeedFacts } from "../../hooks/useFeedFacts";
import type { FeedId } from "../../models/incident";
import { SPACING } from "../../theme/layout";
import RowGroup from "../ui/RowGroup";
import Text from "../ui/Text";
import { describeFeed } from "./feedTexts";

interface FeedSourceListProps {
  feedIds: readonly FeedId[];
  footnote: string;
}

/** Names the feeds behind a list, what each of them covers, and when it was last checked. */
export default function FeedSourceList({ feedIds, footnote }: FeedSourceListProps): ReactElement {
  return (
    <RowGroup title="Sources" footnote={footnote}>
      {feedIds.map((feedId) => (
        <FeedSourceRow key={feedId} feedId={feedId} />
      ))}
    </RowGroup>
  );
}

function FeedSourceRow({ feedId }: { feedId: FeedId }): ReactElement {
  const { agencyName, coverage } = INCIDENT_FEEDS[feedId];
  const { text, tone } = describeFeed(useFeedFacts(feedId));
  return (
    <View accessible style={styles.row}>
      <Text variant="rowTitle">{agencyName}</Text>
      <Text variant="secondary">{coverage}</Text>
      <Text variant="caption" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
