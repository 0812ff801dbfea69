import { useEffect, useState } from "react";

import { getIncidentCamera, getTerrainCamera } from "../lib/incidents/camera";
import type { Incident } from "../models/incident";
import { useRuntime } from "./useRuntime";

interface TerrainPreview {
  isOn: boolean;
  toggle: () => void;
}

/** Returns a switch for the tilted 3D view of `incident`. Unmounting switches it off. */
export function useTerrainPreview(incident: Incident): TerrainPreview {
  const { map } = useRuntime().stores;
  // The copy from the moment of the press, so that a feed update does not move the camera.
  const [previewedIncident, setPreviewedIncident] = useState<Incident>();

  useEffect(() => {
    if (!previewedIncident) return;
    const terrainCamera = getTerrainCamera(previewedIncident);
    map.setState({ isTerrainPreviewOn: true, cameraTarget: terrainCamera });
    return () => {
      // A new selection may already have requested its own camera, which is kept.
      const { cameraTarget = terrainCamera } = map.getState();
      const target =
        cameraTarget === terrainCamera ? getIncidentCamera(previewedIncident) : cameraTarget;
      map.setState({ isTerrainPreviewOn: false, cameraTarget: { ...target, pitchDeg: 0 } });
    };
  }, [map, previewedIncident]);

  return {
    isOn: previewedIncident !== undefined,
    toggle: () => setPreviewedIncident(previewedIncident ? undefined : incident),
  };
}
