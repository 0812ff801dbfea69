import { act, render, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { createStore } from "zustand/vanilla";

import { createPoint, createShape, EMPTY_SHAPE } from "../../src/lib/mapLayers/features";
import { MARKER_IMAGES } from "../../src/lib/mapLayers/markerImages";
import { SOURCE_IDS } from "../../src/lib/mapLayers/sources";
import { SILHOUETTES } from "../../src/models/aircraft";
import { INCIDENT_CATEGORIES } from "../../src/models/incident";
import { createMapboxSurface } from "../../src/services/device/MapboxSurface";
import { SYDNEY } from "../support/factories";
import { getMapCamera, listMapAircraft, longPressMap, pressMap } from "../support/mapControls";
import {
  findNativeMap,
  listHostElements,
  resetNativeMap,
  setStyleReachable,
} from "../support/nativeMap";
import { advanceTime, installFakeClock } from "../support/renderApp";

const { RNMBXModule, RNMBXCameraModule, RNMBXMapViewModule } = NativeModules;
const PADDING = { top: 0, bottom: 0 };
const AIRCRAFT_SHAPE = createShape([createPoint(SYDNEY, { hex: "7c6b2d" })]);

installFakeClock();
beforeEach(() => jest.clearAllMocks());

async function renderSurface({ token = "pk.test", isStyleReachable = true, ...overrides } = {}) {
  resetNativeMap({ isStyleReachable });
  const Surface = createMapboxSurface(token);
  const emptyShapes = Object.fromEntries(SOURCE_IDS.map((id) => [id, EMPTY_SHAPE]));
  const props = {
    mapStyle: "dark",
    shapes: createStore(() => ({ ...emptyShapes, aircraft: AIRCRAFT_SHAPE })),
    cameraMoves: createStore(() => ({ center: SYDNEY, zoom: 9, padding: PADDING, durationMs: 0 })),
    ornamentInset: 0,
    isOnline: true,
    onStatusChange: jest.fn(),
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    ...overrides,
  };
  render(<Surface {...props} />);
  await advanceTime(0);

  async function setProps(changes) {
    screen.rerender(<Surface {...props} {...changes} />);
    await advanceTime(0);
  }
  return { ...props, setProps };
}

describe("the access token", () => {
  it.each(["", " "])("reports no-token and mounts no map for %j", async (token) => {
    const { onStatusChange } = await renderSurface({ token });

    expect(onStatusChange.mock.calls).toEqual([["no-token"]]);
    expect(screen.toJSON()).toBeNull();
  });

  it("is awaited before a map view exists or telemetry is set", async () => {
    RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(() => undefined));

    await renderSurface();

    expect(screen.toJSON()).toBeNull();
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  });

  it("is followed by turning telemetry off", async () => {
    await renderSurface();

    expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });
});

describe("the base style", () => {
  it.each([
    ["dark", "mapbox://styles/mapbox/dark-v11", 0],
    ["satellite", "mapbox://styles/mapbox/standard-satellite", 0],
    ["terrain3d", "mapbox://styles/mapbox/standard", 1],
  ])("loads %s from %s on a globe", async (mapStyle, styleURL, terrainCount) => {
    await renderSurface({ mapStyle });

    expect(findNativeMap().props).toMatchObject({ styleURL, projection: "globe" });
    expect(listHostElements("RNMBXTerrain")).toHaveLength(terrainCount);
  });

  it("keeps the markers after a change of style", async () => {
    const { setProps } = await renderSurface();

    await setProps({ mapStyle: "satellite" });

    expect(listMapAircraft()).toHaveLength(1);
  });

  it("has no images mounted until it loads", async () => {
    await renderSurface({ isStyleReachable: false });

    expect(listHostElements("RNMBXImages")).toHaveLength(0);
  });

  it("is replaced after 8 s by one on which the markers still draw", async () => {
    const { onStatusChange } = await renderSurface({ isStyleReachable: false });

    await advanceTime(8_000);

    expect(onStatusChange).toHaveBeenLastCalledWith("unreachable");
    expect(listMapAircraft()).toHaveLength(1);
  });

  it("has no text layers while it is unreachable", async () => {
    await renderSurface({ isStyleReachable: false, isOnline: false });

    await advanceTime(2_000);

    const symbolStyles = listHostElements("RNMBXSymbolLayer").map(({ props }) => props.reactStyle);
    expect(new Set(symbolStyles.map((style) => "textField" in style))).toEqual(new Set([false]));
  });

  it("loads when the network returns", async () => {
    const surface = await renderSurface({ isStyleReachable: false, isOnline: false });
    await advanceTime(2_000);
    setStyleReachable(true);

    await surface.setProps({ isOnline: true });

    expect(surface.onStatusChange).toHaveBeenLastCalledWith("ready");
  });

  it("is requested again 5 minutes after a failure while online", async () => {
    const { onStatusChange } = await renderSurface({ isStyleReachable: false });
    await advanceTime(8_000);
    setStyleReachable(true);

    await advanceTime(300_000);

    expect(onStatusChange).toHaveBeenLastCalledWith("ready");
  });

  it("stays when the network drops", async () => {
    const { setProps, onStatusChange } = await renderSurface();

    await setProps({ isOnline: false });
    await advanceTime(10_000);

    expect(onStatusChange).toHaveBeenLastCalledWith("ready");
  });
});

it("has an image for every silhouette and incident category", () => {
  const discNames = INCIDENT_CATEGORIES.map((category) => `incident-${category}`);

  expect(Object.keys(MARKER_IMAGES)).toEqual(
    expect.arrayContaining([...SILHOUETTES, ...discNames]),
  );
});

it("serialises only the source that changed", async () => {
  const { shapes } = await renderSurface();
  const stringify = jest.spyOn(JSON, "stringify");

  act(() => shapes.setState({ user: AIRCRAFT_SHAPE }));

  expect(stringify.mock.calls).toEqual([[AIRCRAFT_SHAPE]]);
  stringify.mockRestore();
});

it("keeps the logo and attribution on, above a sheet", async () => {
  await renderSurface({ ornamentInset: 380 });

  expect(findNativeMap().props).toMatchObject({
    logoEnabled: true,
    logoPosition: { bottom: 388 },
    attributionEnabled: true,
    attributionPosition: { bottom: 388 },
  });
});

describe("the camera", () => {
  it("repeats the opening move with a duration once the style loads", async () => {
    await renderSurface();

    expect(RNMBXCameraModule.updateCameraStop.mock.calls[0][1]).toMatchObject({ duration: 1 });
    expect(getMapCamera()).toMatchObject({ center: SYDNEY, zoom: 9 });
  });

  it("reports a longitude past the antimeridian as wrapped", async () => {
    const { cameraMoves, onCameraChange } = await renderSurface();

    await act(async () => cameraMoves.setState({ center: { lat: 0, lon: 181 } }));

    expect(onCameraChange.mock.lastCall[0].center).toEqual({ lat: 0, lon: -179 });
  });
});

describe("a press", () => {
  it("queries a square around the finger", async () => {
    await renderSurface();

    await pressMap(SYDNEY);

    const [, rectangle] = RNMBXMapViewModule.queryRenderedFeaturesInRect.mock.lastCall;
    expect(rectangle).toEqual([384, 179, 416, 211]);
  });

  it("reports the markers under the finger", async () => {
    const { onPress } = await renderSurface();

    await pressMap(SYDNEY, listMapAircraft());

    expect(onPress).toHaveBeenCalledWith(SYDNEY, AIRCRAFT_SHAPE.features);
  });

  it("reports its coordinate when it is held", async () => {
    const { onLongPress } = await renderSurface();

    await longPressMap(SYDNEY);

    expect(onLongPress).toHaveBeenCalledWith(SYDNEY);
  });
});
