import { WORLD_BOUNDS } from "../../src/lib/geo/bounds";
import { createAircraft, SYDNEY } from "./factories";

export const SYDNEY_REGION = { bounds: [150.5, -34.5, 152, -33], zoom: 9 };
export const GLOBE_REGION = { bounds: WORLD_BOUNDS, zoom: 1 };

export function listProperty(shape, name) {
  return shape.features.map((feature) => feature.properties[name]);
}

/** Returns `count` aircraft within 0.01° of `center`, with the addresses "0", "1" and so on. */
export function createAircraftCrowd(count, center = SYDNEY) {
  return Array.from({ length: count }, (_, index) =>
    createAircraft({ hex: String(index), lat: center.lat + index / count / 100, lon: center.lon }),
  );
}
