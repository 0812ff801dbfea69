export interface MarkerImage {
  /** A bundled asset, rendered by `npm run generate:markers`. */
  image: number;
  /** True for a signed distance field, which a layer can tint and outline. */
  sdf: boolean;
}

/** The images that layers name in `icon-image`. */
export const MARKER_IMAGES: Record<string, MarkerImage> = {
  "narrow-body": { image: require("../../../assets/markers/narrow-body.png"), sdf: true },
  "wide-body": { image: require("../../../assets/markers/wide-body.png"), sdf: true },
  "four-engine": { image: require("../../../assets/markers/four-engine.png"), sdf: true },
  turboprop: { image: require("../../../assets/markers/turboprop.png"), sdf: true },
  "business-jet": { image: require("../../../assets/markers/business-jet.png"), sdf: true },
  light: { image: require("../../../assets/markers/light.png"), sdf: true },
  helicopter: { image: require("../../../assets/markers/helicopter.png"), sdf: true },
  fighter: { image: require("../../../assets/markers/fighter.png"), sdf: true },
  glider: { image: require("../../../assets/markers/glider.png"), sdf: true },
  "incident-fire": { image: require("../../../assets/markers/incident-fire.png"), sdf: false },
  "incident-flood": { image: require("../../../assets/markers/incident-flood.png"), sdf: false },
  "incident-earthquake": {
    image: require("../../../assets/markers/incident-earthquake.png"),
    sdf: false,
  },
  "incident-storm": { image: require("../../../assets/markers/incident-storm.png"), sdf: false },
  "incident-cyclone": {
    image: require("../../../assets/markers/incident-cyclone.png"),
    sdf: false,
  },
  "incident-volcano": {
    image: require("../../../assets/markers/incident-volcano.png"),
    sdf: false,
  },
  "incident-weather-alert": {
    image: require("../../../assets/markers/incident-weather-alert.png"),
    sdf: false,
  },
  "incident-other": { image: require("../../../assets/markers/incident-other.png"), sdf: false },
  station: { image: require("../../../assets/markers/station.png"), sdf: false },
  "saved-location": { image: require("../../../assets/markers/saved-location.png"), sdf: false },
};
