import type { ReactElement } from "react";

import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { useFeedFacts } from "../../hooks/useFeedFacts";
import { FEED_IDS, type FeedId } from "../../models/incident";
import LayerSwitchRow from "../map/layers/LayerSwitchRow";
import RowGroup from "../ui/RowGroup";
import { describeFeed } from "./feedTexts";

const GROUP_NAMES = [...new Set(FEED_IDS.map((feedId) => INCIDENT_FEEDS[feedId].group))];

/** The Layers sheet's switch for each incident feed, grouped by region. */
export default function FeedLayerGroups(): ReactElement {
  return (
    <>
      {GROUP_NAMES.map((groupName) => (
        <RowGroup key={groupName} title={`Incidents · ${groupName}`}>
          {FEED_IDS.filter((feedId) => INCIDENT_FEEDS[feedId].group === groupName).map((feedId) => (
            <FeedSwitchRow key={feedId} feedId={feedId} />
          ))}
        </RowGroup>
      ))}
    </>
  );
}

function FeedSwitchRow({ feedId }: { feedId: FeedId }): ReactElement {
  const { text, tone } = describeFeed(useFeedFacts(feedId));
  return (
    <LayerSwitchRow
      layerId={feedId}
      title={INCIDENT_FEEDS[feedId].shortName}
      subtitle={text}
      subtitleTone={tone}
    />
  );
}
