import Archive from "lucide-react-native/icons/archive";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { useFeedFacts } from "../../hooks/useFeedFacts";
import { formatAge } from "../../lib/format/times";
import { isFeedStale } from "../../lib/incidents/feedState";
import type { FeedId } from "../../models/incident";
import Notice from "../ui/Notice";

interface IncidentNoticesProps {
  feedId: FeedId;
  isNoLongerListed: boolean;
}

/** Says why the details below may not be current, and why the actions are disabled. */
export default function IncidentNotices({
  feedId,
  isNoLongerListed,
}: IncidentNoticesProps): ReactElement {
  const { shortName } = INCIDENT_FEEDS[feedId];
  const { status, isOnline, nowMs } = useFeedFacts(feedId);
  const isOutdated = isFeedStale(status, nowMs) || status?.lastError !== undefined;
  const lastCheckText =
    status?.lastSuccessAt === undefined
      ? `${shortName} hasn't been checked yet.`
      : `${shortName} was last checked ${formatAge(status.lastSuccessAt, nowMs)}.`;
  return (
    <>
      {isNoLongerListed && (
        <Notice
          icon={Archive}
          text={`These are the last details that ${shortName} published. Check the official page before assuming it is safe.`}
        />
      )}
      {!isOnline && (
        <Notice
          icon={WifiOff}
          tone="caution"
          text={`You're offline, so the buttons below are unavailable. ${lastCheckText}`}
        />
      )}
      {isOnline && isOutdated && !isNoLongerListed && (
        <Notice
          icon={ClockAlert}
          tone="caution"
          text={`This may be out of date. ${lastCheckText}`}
        />
      )}
    </>
  );
}
