import { createAircraftBody, createAircraftRecord } from "../../dev/fakes/aircraft/aircraftBody";
import { createBounds } from "../../src/lib/geo/bounds";

/** Answers each URL that contains `urlSubstring` with one fresh record per item of `overridesList`. */
export function setAircraftFeed(services, overridesList, urlSubstring = "adsb.") {
  services.httpClient.setResponse(urlSubstring, () =>
    createAircraftBody(overridesList.map((overrides) => createAircraftRecord(overrides))),
  );
}

/** Returns the requests to both providers, without the base URL and the version. */
export function listAircraftPaths(services) {
  return services.httpClient
    .listRequestedUrls("adsb.")
    .map((url) => url.replace(/.*\/v[23]\//, ""));
}

export function listLoadedHexes(runtime) {
  return runtime.stores.aircraft.getState().aircraft.map(({ hex }) => hex);
}

/** Reports a square view to the runtime, as the map does after a camera move. */
export function setViewport(runtime, center, { spanDeg = 0.2, zoom = 10 } = {}) {
  const halfSpanDeg = spanDeg / 2;
  const { lat, lon } = center;
  const bounds = createBounds(
    lon - halfSpanDeg,
    lat - halfSpanDeg,
    lon + halfSpanDeg,
    lat + halfSpanDeg,
  );
  runtime.stores.map.setState({ viewport: { center, zoom, bounds } });
}
