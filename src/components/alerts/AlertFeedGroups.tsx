import type { ReactElement } from "react";

import { listCoveringFeedIds } from "../../feeds/incidents/coverage";
import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { useRuntime } from "../../hooks/useRuntime";
import { useSetting, useStore } from "../../hooks/useStore";
import { useWatchedLocations } from "../../hooks/useWatchedLocations";
import { FEED_IDS, type FeedId } from "../../models/incident";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";

/** The feed filter: the feeds that cover a watched location, then the rest. */
export default function AlertFeedGroups(): ReactElement {
  const { stores } = useRuntime();
  const alertFeeds = useSetting("alertFeeds");
  const statusByFeed = useStore("incidents", (state) => state.statusByFeed);
  const coveringFeedIds = listCoveringFeedIds(useWatchedLocations());
  const otherFeedIds = FEED_IDS.filter((feedId) => !coveringFeedIds.includes(feedId));

  function handleChange(changedFeedId: FeedId, isOn: boolean): void {
    stores.settings.getState().updateSettings({
      alertFeeds: FEED_IDS.filter((id) => (id === changedFeedId ? isOn : alertFeeds.includes(id))),
    });
  }

  function renderRow(feedId: FeedId): ReactElement {
    const { shortName, coverage } = INCIDENT_FEEDS[feedId];
    const error = coveringFeedIds.includes(feedId) ? statusByFeed[feedId]?.lastError : undefined;
    return (
      <SwitchRow
        key={feedId}
        title={shortName}
        subtitle={error ?? coverage}
        subtitleTone={error === undefined ? "mutedForeground" : "caution"}
        isOn={alertFeeds.includes(feedId)}
        onChange={(isOn) => handleChange(feedId, isOn)}
      />
    );
  }

  return (
    <>
      {coveringFeedIds.length > 0 && (
        <RowGroup
          title="Sources for your locations"
          footnote="Hiding a source on the map doesn't silence its alerts."
        >
          {coveringFeedIds.map(renderRow)}
        </RowGroup>
      )}
      {otherFeedIds.length > 0 && (
        <RowGroup
          title={coveringFeedIds.length > 0 ? "Sources elsewhere" : "Sources"}
          footnote="These apply when you travel to their area or save a location there."
        >
          {otherFeedIds.map(renderRow)}
        </RowGroup>
      )}
    </>
  );
}
