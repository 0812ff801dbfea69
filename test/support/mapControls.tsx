import { act } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";

import { toCoordinate } from "../../src/lib/mapLayers/features";
import { VIEWPORT_DEBOUNCE_MS } from "../../src/stores/mapCamera";
import { emitCameraChange, findNativeMap, getNativeCamera, listHostElements } from "./nativeMap";
import { advanceTime } from "./renderApp";

const SCREEN_POINT = { screenPointX: 195, screenPointY: 400 };

/** Returns the GeoJSON features that the native map holds for a source of `LAYERS_BY_SOURCE`. */
function listSourceFeatures(sourceId) {
  const source = listHostElements("RNMBXShapeSource").find(({ props }) => props.id === sourceId);
  return source ? JSON.parse(source.props.shape).features : [];
}

/** Returns each point of the sources as its properties with `lat` and `lon`. */
export function listMapMarkers(...sourceIds) {
  return sourceIds
    .flatMap(listSourceFeatures)
    .map(({ geometry, properties }) => ({ ...properties, ...toCoordinate(geometry.coordinates) }));
}

/** Each has `hex`, `icon`, `color` and `headingDeg`, and `isEmergency` or `isFaded` when true. */
export function listMapAircraft() {
  return listMapMarkers("aircraft");
}

/** Each has `incidentId`, `category` and `rank`. A cluster is its worst incident with `count`. */
export function listMapIncidents() {
  return listMapMarkers("incidentDots", "incidents", "pinnedIncidents");
}

/** Each has `noradId` and `group`. */
export function listMapSpacecraft() {
  return listMapMarkers("spacecraft");
}

/** A satellite has `noradId`, and a cluster has `count`. */
export function listMapStarlink() {
  return listMapMarkers("starlink");
}

/** Returns `{ center: { lat, lon }, zoom, pitchDeg }`. */
export function getMapCamera() {
  const { center, zoom, pitch } = getNativeCamera();
  return { center: toCoordinate(center), zoom, pitchDeg: pitch };
}

function createPoint({ lat, lon }, properties) {
  return { type: "Feature", geometry: { type: "Point", coordinates: [lon, lat] }, properties };
}

/** Taps the map at `coordinate`, with `markers` from the lists above under the finger. */
export async function pressMap(coordinate, markers = []) {
  const features = markers.map(({ lat, lon, ...properties }) =>
    createPoint({ lat, lon }, properties),
  );
  const data = { type: "FeatureCollection", features };
  NativeModules.RNMBXMapViewModule.queryRenderedFeaturesInRect.mockResolvedValueOnce({
    data: Platform.OS === "android" ? JSON.stringify(data) : data,
  });
  const payload = createPoint(coordinate, SCREEN_POINT);
  await act(async () => findNativeMap().props.onPress({ nativeEvent: { payload } }));
  await advanceTime(VIEWPORT_DEBOUNCE_MS);
}

/** Taps the drawn marker that has the `expected` properties, such as `{ hex: "7c6b2d" }`. */
export async function pressMarker(expected) {
  const markers = [listMapAircraft, listMapIncidents, listMapSpacecraft, listMapStarlink];
  const marker = markers
    .flatMap((listMarkers) => listMarkers())
    .find((candidate) => Object.keys(expected).every((key) => candidate[key] === expected[key]));
  if (!marker) throw new Error(`No marker on the map has ${JSON.stringify(expected)}`);
  await pressMap(marker, [marker]);
}

export async function longPressMap(coordinate) {
  const payload = createPoint(coordinate, SCREEN_POINT);
  await act(async () => findNativeMap().props.onLongPress({ nativeEvent: { payload } }));
  await advanceTime(100);
}

/** Moves the camera as a user's gesture does, and waits for the viewport to be published. */
export async function moveCamera(changes) {
  const { center, zoom, pitchDeg, bearingDeg = 0 } = { ...getMapCamera(), ...changes };
  await act(async () =>
    emitCameraChange(
      { center: [center.lon, center.lat], zoom, pitch: pitchDeg, heading: bearingDeg },
      true,
    ),
  );
  await advanceTime(VIEWPORT_DEBOUNCE_MS);
}
