import CalendarClock from "lucide-react-native/icons/calendar-clock";
import History from "lucide-react-native/icons/history";
import Phone from "lucide-react-native/icons/phone";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";

import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { useRuntime } from "../../hooks/useRuntime";
import { useNow } from "../../hooks/useStore";
import { getEmergencyAdvice } from "../../lib/emergencyNumbers";
import { formatCoordinate } from "../../lib/format/quantities";
import { formatAge, formatDateTime } from "../../lib/format/times";
import { listReports } from "../../lib/incidents/earthquakes";
import type { Incident } from "../../models/incident";
import { MINUTE_MS, type Timestamp } from "../../models/time";
import KeyValueRow from "../ui/KeyValueRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import StatTiles, { type Stat } from "../ui/StatTiles";
import { CATEGORY_LABELS } from "./categoryIcons";
import Paragraph from "./Paragraph";
import ReportCredit from "./ReportCredit";

// Two lines of a half-width tile.
const MAX_NARROW_STATUS_LENGTH = 20;

interface IncidentDetailsProps {
  incident: Incident;
}

/** Returns a tile for each value that the agency publishes. */
function listStats({ severity, status, startedAt, updatedAt }: Incident, nowMs: Timestamp): Stat[] {
  const times: Stat[] = [];
  if (startedAt !== undefined) {
    const label = startedAt > nowMs + MINUTE_MS ? "Starts" : "Started";
    times.push({ icon: CalendarClock, label, value: formatAge(startedAt, nowMs) });
  }
  if (updatedAt !== undefined) {
    times.push({ icon: History, label: "Updated", value: formatAge(updatedAt, nowMs) });
  }
  if (!status) return times;
  const isWide = times.length !== 1 || status.length > MAX_NARROW_STATUS_LENGTH;
  const tone = severity === "emergency" ? "danger" : undefined;
  return [{ icon: Siren, label: "Status", value: status, tone, isWide }, ...times];
}

/** Everything that the agency publishes about `incident`, with its credit. */
export default function IncidentDetails({ incident }: IncidentDetailsProps): ReactElement {
  const { regionCode } = useRuntime().services.appInfo;
  const nowMs = useNow(MINUTE_MS);
  const { startedAt, updatedAt } = incident;
  const { agencyName } = INCIDENT_FEEDS[incident.feedId];
  const stats = listStats(incident, nowMs);
  const paragraphs = incident.description.split(/\n\s*\n/).filter((text) => text.trim() !== "");
  const fields: [label: string, value: string][] = [
    ["Agency", agencyName],
    ["Category", CATEGORY_LABELS[incident.category]],
    ["Level", incident.levelLabel],
    ["Start time", formatDateTime(startedAt, nowMs)],
    ["Update time", formatDateTime(updatedAt, nowMs)],
    ["Position", formatCoordinate(incident, 3)],
  ];
  const agencyFields = Object.entries(incident.extra);
  return (
    <>
      {stats.length > 0 && <StatTiles stats={stats} />}
      {paragraphs.length > 0 && (
        <Section title="Description">
          {paragraphs.map((paragraph, index) => (
            <Paragraph key={index} text={paragraph.trim()} />
          ))}
        </Section>
      )}
      <Section title="Details">
        <RowGroup>
          {[...agencyFields, ...fields].map(([label, value], index) => (
            <KeyValueRow key={index} label={label} value={value} />
          ))}
        </RowGroup>
      </Section>
      <Section title={incident.otherReports ? "Sources" : "Source"}>
        <RowGroup>
          {listReports(incident).map((report) => (
            <ReportCredit
              key={report.id}
              report={report}
              isMerged={Boolean(incident.otherReports)}
            />
          ))}
        </RowGroup>
      </Section>
      <Notice
        icon={Phone}
        text={`${getEmergencyAdvice(regionCode)} Skyvane is for information only, and feeds can lag events.`}
      />
    </>
  );
}
