import Satellite from "lucide-react-native/icons/satellite";
import { memo, type ReactElement } from "react";

import { useShowAircraft } from "../../hooks/useShowAircraft";
import { useShowIncident } from "../../hooks/useShowIncident";
import { useShowSpacecraft } from "../../hooks/useShowSpacecraft";
import { useSetting, useStore } from "../../hooks/useStore";
import { getAircraftName } from "../../lib/aircraft/names";
import { formatProximity } from "../../lib/format/incidents";
import { formatDistance } from "../../lib/format/quantities";
import { SPACECRAFT_GROUP_LABELS } from "../../lib/format/spacecraft";
import { getDistanceKm } from "../../lib/geo/sphere";
import { getIncidentProximity } from "../../lib/incidents/proximity";
import type { SearchResult } from "../../lib/search/searchResults";
import { formatSquawk, getTypeName } from "../../lib/sky/aircraftDetails";
import type { Aircraft } from "../../models/aircraft";
import type { Incident } from "../../models/incident";
import type { CatalogEntry } from "../../models/spacecraft";
import AircraftBadges from "../aircraft/AircraftBadges";
import AircraftTile from "../aircraft/AircraftTile";
import CategoryDisc from "../incidents/CategoryDisc";
import { joinSourceNames } from "../incidents/feedTexts";
import SeverityBadge from "../incidents/SeverityBadge";
import IconTile from "../ui/IconTile";
import ResultRowFrame from "./ResultRowFrame";

const ICON_SIZE = 40;

interface SearchResultRowProps {
  result: SearchResult;
}

export default memo(function SearchResultRow({ result }: SearchResultRowProps): ReactElement {
  switch (result.kind) {
    case "aircraft":
      return <AircraftRow aircraft={result.aircraft} />;
    case "incident":
      return <IncidentRow incident={result.incident} />;
    case "spacecraft":
      return <SpacecraftRow spacecraft={result.spacecraft} />;
  }
});

function AircraftRow({ aircraft }: { aircraft: Aircraft }): ReactElement {
  const showAircraft = useShowAircraft();
  const units = useSetting("units");
  const position = useStore("location", (state) => state.position);
  const { callsign, registration, operator, isEmergency, isMilitary } = aircraft;
  return (
    <ResultRowFrame
      icon={<AircraftTile aircraft={aircraft} size={ICON_SIZE} />}
      title={getAircraftName(aircraft)}
      details={[
        isEmergency ? `Squawk ${formatSquawk(aircraft.squawk)}` : undefined,
        // Without a callsign, the registration is already the title.
        callsign === undefined ? undefined : registration,
        getTypeName(aircraft),
        operator,
      ]}
      badges={<AircraftBadges aircraft={aircraft} />}
      badgeText={[isEmergency && "emergency", isMilitary && "military"].filter(Boolean).join(", ")}
      distanceText={position && formatDistance(getDistanceKm(position, aircraft), units)}
      onPress={() => showAircraft(aircraft)}
    />
  );
}

function IncidentRow({ incident }: { incident: Incident }): ReactElement {
  const showIncident = useShowIncident();
  const units = useSetting("units");
  const position = useStore("location", (state) => state.position);
  const proximity = position && getIncidentProximity(incident, position);
  return (
    <ResultRowFrame
      icon={<CategoryDisc incident={incident} />}
      title={incident.title}
      details={[joinSourceNames(incident)]}
      badges={<SeverityBadge incident={incident} />}
      badgeText={incident.levelLabel}
      distanceText={proximity && formatProximity(proximity, units)}
      onPress={() => showIncident(incident)}
    />
  );
}

function SpacecraftRow({ spacecraft }: { spacecraft: CatalogEntry }): ReactElement {
  const showSpacecraft = useShowSpacecraft();
  const { name, fullName, group, noradId } = spacecraft;
  return (
    <ResultRowFrame
      icon={<IconTile icon={Satellite} size={ICON_SIZE} />}
      title={name}
      details={[fullName ?? SPACECRAFT_GROUP_LABELS[group], `NORAD ${noradId}`]}
      onPress={() => showSpacecraft(noradId)}
    />
  );
}
