import { useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useMemo, type ReactElement } from "react";

import { useLocalFeedHealth } from "../../../hooks/useLocalFeedHealth";
import { useShowIncident } from "../../../hooks/useShowIncident";
import { useSetting, useStore } from "../../../hooks/useStore";
import { formatDistance } from "../../../lib/format/quantities";
import { findNearestIncident } from "../../../lib/incidents/proximity";
import type { Coordinate } from "../../../models/geo";
import { CATEGORY_COLORS } from "../../../theme/colors";
import { CATEGORY_ICONS } from "../../incidents/categoryIcons";
import StripItem from "./StripItem";

const SUBJECT = "Nearest incident";

interface NearestIncidentItemProps {
  origin: Coordinate;
}

export default function NearestIncidentItem({ origin }: NearestIncidentItemProps): ReactElement {
  const navigation = useNavigation();
  const showIncident = useShowIncident();
  const units = useSetting("units");
  const { problem, summary, hasLocalAgency } = useLocalFeedHealth();
  const incidents = useStore("incidents", (state) => state.visibleIncidents);
  const nearest = useMemo(() => findNearestIncident(incidents, origin), [incidents, origin]);
  // A distant incident, or none, reads as an all-clear, so a gap in the local data is stated.
  const caveat = summary ?? (hasLocalAgency ? undefined : "No local agency covered");
  const isDetailCaution = problem !== undefined && problem.kind !== "loading";

  if (!nearest) {
    return (
      <StripItem
        subject={SUBJECT}
        icon={TriangleAlert}
        title={caveat === undefined ? "No incidents reported" : "Incidents"}
        detail={caveat ?? "Official feeds are current"}
        isDetailCaution={isDetailCaution}
        onPress={() => navigation.navigate("Tabs", { screen: "Incidents" })}
      />
    );
  }
  const { incident, distanceKm, isInside } = nearest;
  const distanceText = isInside ? "Inside area" : formatDistance(distanceKm, units);
  return (
    <StripItem
      subject={SUBJECT}
      icon={CATEGORY_ICONS[incident.category]}
      iconColor={CATEGORY_COLORS[incident.category]}
      title={incident.title}
      detail={`${distanceText} · ${caveat ?? incident.levelLabel}`}
      isDetailCaution={isDetailCaution}
      onPress={() => showIncident(incident)}
    />
  );
}
