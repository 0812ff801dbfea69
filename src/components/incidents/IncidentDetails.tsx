import CalendarClock from "lucide-react-native/icons/calendar-clock";
import History from "lucide-react-native/icons/history";
import Phone from "lucide-react-native/icons/phone";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { useRuntime } from "../../hooks/useRuntime";
import { useNow } from "../../hooks/useStore";
import { getEmergencyAdvice } from "../../lib/emergencyNumbers";
import { formatCoordinate, MISSING_VALUE } from "../../lib/format/quantities";
import { formatAge, formatDateTime } from "../../lib/format/times";
import { listReports } from "../../lib/incidents/earthquakes";
import type { Incident } from "../../models/incident";
import { MINUTE_MS } from "../../models/time";
import { SPACING } from "../../theme/layout";
import KeyValueRow from "../ui/KeyValueRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import StatTiles from "../ui/StatTiles";
import Text from "../ui/Text";
import { CATEGORY_LABELS } from "./categoryIcons";
import ReportCredit from "./ReportCredit";

interface IncidentDetailsProps {
  incident: Incident;
}

/** Everything that the agency publishes about `incident`, with its credit. */
export default function IncidentDetails({ incident }: IncidentDetailsProps): ReactElement {
  const { regionCode } = useRuntime().services.appInfo;
  const nowMs = useNow(MINUTE_MS);
  const { startedAt, updatedAt } = incident;
  const { agencyName } = INCIDENT_FEEDS[incident.feedId];
  const startLabel =
    startedAt !== undefined && startedAt > nowMs + MINUTE_MS ? "Starts" : "Started";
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
      <View style={styles.tiles}>
        <StatTiles
          stats={[{ icon: Siren, label: "Status", value: incident.status || MISSING_VALUE }]}
        />
        <StatTiles
          stats={[
            { icon: CalendarClock, label: startLabel, value: formatAge(startedAt, nowMs) },
            { icon: History, label: "Updated", value: formatAge(updatedAt, nowMs) },
          ]}
        />
      </View>
      {paragraphs.length > 0 && (
        <Section title="Description">
          {paragraphs.map((paragraph, index) => (
            <Text key={index} selectable>
              {paragraph.trim()}
            </Text>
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

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
});
