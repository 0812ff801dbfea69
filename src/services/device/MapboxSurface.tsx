import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { useEffect, useState, type ComponentType, type ReactElement } from "react";

import { runDetached } from "../../lib/logging";
import type { MapSurfaceProps } from "../MapSurface";
import MapboxMap from "./mapbox/MapboxMap";

function MissingTokenSurface({ onStatusChange }: MapSurfaceProps): null {
  useEffect(() => onStatusChange("no-token"), [onStatusChange]);
  return null;
}

async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  // On Android this creates a hidden map view, which throws unless the token is already set.
  setTelemetryEnabled(false);
}

/**
 * Returns the phone's map. Mapbox is configured when the map first mounts, so that neither the
 * first run nor a background check contacts it.
 */
export function createMapboxSurface(
  accessToken: string | undefined,
): ComponentType<MapSurfaceProps> {
  const token = accessToken?.trim();
  if (!token) return MissingTokenSurface;

  return function MapboxSurface(props: MapSurfaceProps): ReactElement | null {
    const [isConfigured, setIsConfigured] = useState(false);
    useEffect(() => {
      runDetached(
        "Configuring Mapbox",
        configureMapbox(token).then(() => setIsConfigured(true)),
      );
    }, []);
    return isConfigured ? <MapboxMap {...props} /> : null;
  };
}
