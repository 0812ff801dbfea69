import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";

import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { useFeedFacts } from "../../hooks/useFeedFacts";
import { useOpenWebPage } from "../../hooks/useOpenWebPage";
import { formatDateTime } from "../../lib/format/times";
import type { Incident } from "../../models/incident";
import LinkRow from "../ui/LinkRow";
import Row from "../ui/Row";

interface ReportCreditProps {
  report: Incident;
  /** True for one of several reports of an earthquake, whose own title and page are then shown. */
  isMerged: boolean;
}

/** An agency's required attribution, with the time at which its feed was last received. */
export default function ReportCredit({ report, isMerged }: ReportCreditProps): ReactElement {
  const { agencyName, attribution, attributionUrl } = INCIDENT_FEEDS[report.feedId];
  const { status, isOnline, nowMs } = useFeedFacts(report.feedId);
  const openWebPage = useOpenWebPage();
  const checkedText = `Last checked: ${formatDateTime(status?.lastSuccessAt, nowMs)}`;
  const subtitle = [isMerged && report.title, attribution, checkedText].filter(Boolean).join("\n");
  const url = (isMerged && report.officialUrl) || attributionUrl;
  return isOnline ? (
    <LinkRow
      title={agencyName}
      subtitle={subtitle}
      trailingIcon={ExternalLink}
      onPress={() => openWebPage(url)}
    />
  ) : (
    <Row title={agencyName} subtitle={subtitle} />
  );
}
