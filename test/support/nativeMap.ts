import { act, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";

const { EventTypes } = NativeModules.RNMBXModule;

/** What the native map would hold. Mapbox's own Jest mock keeps no state and emits no events. */
let nativeState;

export function listHostElements(typeName) {
  return screen.UNSAFE_root.findAll((element) => element.type === typeName);
}

export function findNativeMap() {
  return listHostElements("RNMBXMapView")[0];
}

/** Returns `{ center: [lon, lat], zoom, pitch, heading }`. */
export function getNativeCamera() {
  return nativeState.camera;
}

export function emitCameraChange(changes, isGestureActive) {
  nativeState.camera = { ...nativeState.camera, ...changes };
  const payload = { properties: nativeState.camera, gestures: { isGestureActive } };
  findNativeMap()?.props.onCameraChanged({ nativeEvent: { payload } });
}

/** Completes each move at once, but after the call returns, as a native event would arrive. */
async function applyCameraStop(_viewTag, stop) {
  await Promise.resolve();
  if (screen.isDetached) return;
  const { camera } = nativeState;
  emitCameraChange(
    {
      center: stop.centerCoordinate
        ? JSON.parse(stop.centerCoordinate).geometry.coordinates
        : camera.center,
      zoom: stop.zoom ?? camera.zoom,
      pitch: stop.pitch ?? camera.pitch,
      heading: stop.heading ?? camera.heading,
    },
    false,
  );
}

export function resetNativeMap({ isStyleReachable = true } = {}) {
  nativeState = {
    isStyleReachable,
    loadedStyle: undefined,
    camera: { center: [0, 0], zoom: 0, pitch: 0, heading: 0 },
  };
  NativeModules.RNMBXCameraModule.updateCameraStop.mockReset().mockImplementation(applyCameraStop);
}

export function setStyleReachable(isStyleReachable) {
  nativeState.isStyleReachable = isStyleReachable;
}

/** Lays out a newly mounted map and loads a newly requested style, as the native view would. */
export async function settleNativeMap() {
  if (!nativeState || screen.isDetached) return;
  if (!findNativeMap()) {
    const [container] = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === "View" && props.testID === "map",
    );
    if (!container) return;
    const layout = { x: 0, y: 0, width: 390, height: 780 };
    await act(async () => container.props.onLayout({ nativeEvent: { layout } }));
  }

  const { styleURL, onMapChange } = findNativeMap().props;
  if (styleURL === nativeState.loadedStyle) return;
  const canLoad = nativeState.isStyleReachable || !styleURL.startsWith("mapbox://");
  nativeState.loadedStyle = canLoad ? styleURL : undefined;
  if (!canLoad) return;
  const nativeEvent = { type: EventTypes.DidFinishLoadingStyle, payload: {} };
  await act(async () => onMapChange({ nativeEvent }));
}
