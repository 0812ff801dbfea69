import Archive from "lucide-react-native/icons/archive";
import { useMemo, type ReactElement } from "react";

import { useSetting, useStore } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { describeProximity, getNotableStatus } from "../../lib/format/incidents";
import { parseFeedId } from "../../lib/incidents/identity";
import { getIncidentProximity } from "../../lib/incidents/proximity";
import { isSerious, type Incident } from "../../models/incident";
import Badge from "../ui/Badge";
import DetailSheet from "../ui/DetailSheet";
import LocationRequiredNotice from "../ui/LocationRequiredNotice";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "./categoryIcons";
import { joinSourceNames } from "./feedTexts";
import IncidentActions from "./IncidentActions";
import IncidentDetails from "./IncidentDetails";
import IncidentNotices from "./IncidentNotices";
import SeverityBadge from "./SeverityBadge";
import UnknownIncidentSheet from "./UnknownIncidentSheet";

interface IncidentSheetProps {
  incidentId: string;
}

export default function IncidentSheet({ incidentId }: IncidentSheetProps): ReactElement | null {
  const selected = useStore("incidents", (state) => state.selectedIncident);
  const position = useStore("location", (state) => state.position);
  const units = useSetting("units");
  const proximity = useMemo(
    () => selected && position && getIncidentProximity(selected.incident, position),
    [selected, position],
  );

  if (!selected) {
    const feedId = parseFeedId(incidentId);
    return feedId ? <UnknownIncidentSheet feedId={feedId} /> : null;
  }
  const { incident, isNoLongerListed } = selected;
  const isUserInDanger = proximity?.isInside && isSerious(incident.severity) && !isNoLongerListed;
  return (
    <DetailSheet
      badges={
        isNoLongerListed ? (
          <Badge icon={Archive} label="No longer listed" />
        ) : (
          <>
            <SeverityBadge incident={incident} />
            <SecondaryBadge incident={incident} />
          </>
        )
      }
      title={incident.title}
      subtitle={joinSourceNames(incident)}
      sentence={proximity && describeProximity(proximity, units)}
      sentenceTone={isUserInDanger ? "danger" : "accent"}
      actions={<IncidentActions incident={incident} />}
    >
      <IncidentNotices feedId={incident.feedId} isNoLongerListed={isNoLongerListed} />
      {!position && <LocationRequiredNotice purpose="show how far away this is" />}
      <IncidentDetails incident={incident} />
    </DetailSheet>
  );
}

/** An emergency's instruction, which a long title would push out of view, or else the category. */
function SecondaryBadge({ incident }: { incident: Incident }): ReactElement {
  const theme = useTheme();
  const status = incident.severity === "emergency" ? getNotableStatus(incident) : undefined;
  return status === undefined ? (
    <Badge icon={CATEGORY_ICONS[incident.category]} label={CATEGORY_LABELS[incident.category]} />
  ) : (
    <Badge label={status} colors={{ fill: theme.muted, text: theme.danger }} />
  );
}
