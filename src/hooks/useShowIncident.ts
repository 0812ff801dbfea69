import { useCallback } from "react";

import { getIncidentCamera } from "../lib/incidents/camera";
import type { Incident } from "../models/incident";
import { useShowOnMap } from "./useShowOnMap";

/** Returns a function that frames an incident on the map and opens its sheet. */
export function useShowIncident(): (incident: Incident) => void {
  const showOnMap = useShowOnMap();
  return useCallback(
    (incident) =>
      showOnMap({ kind: "incident", incidentId: incident.id }, getIncidentCamera(incident)),
    [showOnMap],
  );
}
