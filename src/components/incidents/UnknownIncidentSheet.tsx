import WifiOff from "lucide-react-native/icons/wifi-off";
import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";

import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { useFeedFacts } from "../../hooks/useFeedFacts";
import { useIncidentRetry } from "../../hooks/useIncidentRetry";
import { getFeedProblemKind } from "../../lib/incidents/feedState";
import type { FeedId } from "../../models/incident";
import Badge from "../ui/Badge";
import DetailSheet from "../ui/DetailSheet";
import Notice from "../ui/Notice";
import SkeletonList from "../ui/SkeletonList";

interface UnknownIncidentSheetProps {
  feedId: FeedId;
}

/** The sheet of a selected incident of which this device has no copy. */
export default function UnknownIncidentSheet({ feedId }: UnknownIncidentSheetProps): ReactElement {
  const { shortName } = INCIDENT_FEEDS[feedId];
  const facts = useFeedFacts(feedId);
  const { retry } = useIncidentRetry();
  const problemKind = getFeedProblemKind({ ...facts, isLayerOn: true, unresolvedCount: 0 });
  const badge = <Badge label={shortName} />;

  if (problemKind === "loading") {
    return (
      <DetailSheet badges={badge} title="Loading incident">
        <SkeletonList accessibilityLabel="Loading the incident" />
      </DetailSheet>
    );
  }
  return problemKind ? (
    <DetailSheet badges={badge} title="Couldn't load this incident">
      <Notice
        icon={WifiOff}
        tone="caution"
        text={`Skyvane can't reach ${shortName} right now. The incident may still be active.`}
        action={{ label: "Try again", onPress: retry }}
      />
    </DetailSheet>
  ) : (
    <DetailSheet badges={badge} title="No longer listed">
      <Notice
        icon={Archive}
        text={`${shortName} has removed or replaced this incident. The Incidents tab shows what is current.`}
      />
    </DetailSheet>
  );
}
