import { useMemo, type ReactElement } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { useShowIncident } from "../../hooks/useShowIncident";
import { useSetting, useStore } from "../../hooks/useStore";
import { formatProximity, getNotableStatus } from "../../lib/format/incidents";
import { addDismissal, isDismissed, listDangers } from "../../lib/incidents/danger";
import { SEVERITY_COLORS } from "../../theme/colors";
import MapBanner from "../map/MapBanner";
import { CATEGORY_ICONS } from "./categoryIcons";

/** Shows the most severe nearby incident that has not been dismissed, whatever its layer. */
export default function DangerBanner(): ReactElement | null {
  const { stores } = useRuntime();
  const incidentsByFeed = useStore("incidents", (state) => state.incidentsByFeed);
  const dismissals = useStore("incidents", (state) => state.dismissals);
  const selectedId = useStore("incidents", (state) => state.selectedIncident?.incident.id);
  const position = useStore("location", (state) => state.position);
  const units = useSetting("units");
  const showIncident = useShowIncident();
  const dangers = useMemo(
    () => (position ? listDangers(Object.values(incidentsByFeed).flat(), position) : []),
    [incidentsByFeed, position],
  );

  const danger = dangers.find((row) => !isDismissed(row, dismissals));
  if (!danger || danger.incident.severity === "info") return null;
  const { incident } = danger;
  // Its own sheet says the same, and a small phone needs the space for the map.
  if (incident.id === selectedId) return null;
  const distanceText = danger.isInside ? "You are inside" : formatProximity(danger, units);
  return (
    <MapBanner
      key={incident.notificationKey}
      icon={CATEGORY_ICONS[incident.category]}
      title={`${incident.levelLabel} · ${distanceText}`}
      message={[incident.title, getNotableStatus(incident)].filter(Boolean).join(" · ")}
      colors={SEVERITY_COLORS[danger.incident.severity]}
      onPress={() => showIncident(incident)}
      onDismiss={() => stores.incidents.setState({ dismissals: addDismissal(dismissals, danger) })}
    />
  );
}
