import { createMapCamera } from "../../src/stores/mapCamera";
import { createStores } from "../../src/stores/stores";
import { createTestServices } from "../support/createTestServices";
import { createAircraft, SYDNEY, TEST_START_AT } from "../support/factories";

const ENVIRONMENT = { width: 390, height: 844, sheetHeight: 380, isMotionReduced: false };
const PERTH = { lat: -31.95, lon: 115.86 };
const PERTH_POSE = { center: PERTH, zoom: 7, pitchDeg: 0, bearingDeg: 0 };

beforeEach(() => jest.useFakeTimers({ now: TEST_START_AT }));
afterEach(() => jest.useRealTimers());

function startCamera({ hasLocation = true, status = "ready", isMotionReduced = false } = {}) {
  const stores = createStores(createTestServices());
  if (hasLocation) stores.location.setState({ position: SYDNEY });
  const environment = { ...ENVIRONMENT, isMotionReduced };
  const camera = createMapCamera(stores, environment);
  const stop = camera.start(environment);
  stores.map.setState({ status, topInset: 120 });
  return {
    stores,
    camera,
    stop,
    getMove: camera.moves.getState,
    getViewport: () => stores.map.getState().viewport,
    setTarget: (cameraTarget) => stores.map.setState({ cameraTarget }),
  };
}

function selectAircraft(stores) {
  const aircraft = createAircraft({ lat: 0, lon: 151, headingDeg: 0, groundSpeedKt: 360 });
  stores.aircraft.setState({ aircraft: [aircraft] });
  stores.selection.getState().select({ kind: "aircraft", hex: aircraft.hex });
}

describe("the opening view", () => {
  it("is the user's surroundings", () => {
    expect(startCamera().getViewport()).toMatchObject({ center: SYDNEY, zoom: 8.6 });
  });

  it("is centred in the map that the overlays leave visible", () => {
    expect(startCamera().getMove().padding).toEqual({ top: 120, bottom: 0 });
  });

  it("is the globe without a location", () => {
    expect(startCamera({ hasLocation: false }).getViewport().zoom).toBe(1);
  });

  it("is not published without a map", () => {
    expect(startCamera({ status: "no-token" }).getViewport()).toBeUndefined();
  });

  it("moves to the first fix, but not to later ones", () => {
    const { stores, getMove } = startCamera({ hasLocation: false });

    stores.location.setState({ position: SYDNEY });
    stores.location.setState({ position: PERTH });

    expect(getMove()).toMatchObject({ center: SYDNEY, zoom: 8.6 });
  });

  it("ignores the first fix once the user has moved the map", () => {
    const { stores, camera, getMove } = startCamera({ hasLocation: false });
    camera.handleCameraChange(PERTH_POSE, true);

    stores.location.setState({ position: SYDNEY });

    expect(getMove().zoom).toBe(1);
  });
});

describe("a target", () => {
  it("is centred between the strip and the sheet", () => {
    const { stores, setTarget, getMove } = startCamera();
    selectAircraft(stores);

    setTarget({ center: PERTH });

    expect(getMove()).toMatchObject({ center: PERTH, padding: { top: 120, bottom: 380 } });
  });

  it("stays centred when the strip shrinks for the sheet", () => {
    const { stores, setTarget, getMove } = startCamera();
    selectAircraft(stores);
    setTarget({ center: PERTH });

    stores.map.setState({ topInset: 70 });

    expect(getMove()).toMatchObject({ center: PERTH, padding: { top: 70, bottom: 380 } });
  });

  it("is still reached when the strip shrinks before a late move has started", () => {
    const { stores, setTarget, getMove } = startCamera();
    selectAircraft(stores);
    setTarget({ center: PERTH, zoom: 7 });
    jest.advanceTimersByTime(2_000);

    stores.map.setState({ topInset: 70 });

    expect(getMove()).toMatchObject({ center: PERTH, zoom: 7, padding: { top: 70 } });
  });

  it("is not repeated once the user has moved the map elsewhere", () => {
    const { stores, camera, setTarget, getMove } = startCamera();
    selectAircraft(stores);
    setTarget({ center: SYDNEY, zoom: 7 });
    camera.handleCameraChange(PERTH_POSE, true);

    stores.selection.getState().clearSelection();

    expect(getMove().center).toBeUndefined();
  });

  it("is reached without animation under reduced motion", () => {
    const { setTarget, getMove } = startCamera({ isMotionReduced: true });

    setTarget({ center: PERTH, zoom: 10 });

    expect(getMove()).toMatchObject({ center: PERTH, durationMs: 0 });
  });

  it("becomes the opening view when it is set before the map loads", () => {
    const { stores, setTarget, getViewport } = startCamera({ status: "loading" });
    setTarget({ center: PERTH });

    stores.map.setState({ status: "ready" });

    expect(getViewport()).toMatchObject({ center: PERTH, zoom: 8.6 });
  });

  it("waits while the map is hidden", () => {
    const { camera, stop, setTarget, getMove } = startCamera();
    stop();

    setTarget({ center: PERTH });
    const hiddenCenter = getMove().center;
    camera.start(ENVIRONMENT);

    expect([hiddenCenter, getMove().center]).toEqual([SYDNEY, PERTH]);
  });

  it("is still reached when the sheet closes on the way", () => {
    const { stores, setTarget, getMove } = startCamera();
    selectAircraft(stores);
    setTarget({ center: PERTH, zoom: 10 });

    stores.selection.getState().clearSelection();

    expect(getMove()).toMatchObject({ center: PERTH, zoom: 10, padding: { bottom: 0 } });
  });
});

describe("the viewport", () => {
  it("is published 250 ms after the camera rests", () => {
    const { camera, getViewport } = startCamera();
    camera.handleCameraChange(PERTH_POSE, true);

    jest.advanceTimersByTime(249);
    const earlyCenter = getViewport().center;
    jest.advanceTimersByTime(1);

    expect([earlyCenter, getViewport().center]).toEqual([SYDNEY, PERTH]);
  });

  it("is published after 2 s of continuous movement", () => {
    const { camera, getViewport } = startCamera();

    for (let lon = 0; lon <= 20; lon += 1) {
      camera.handleCameraChange({ ...PERTH_POSE, center: { lat: 0, lon } }, false);
      jest.advanceTimersByTime(100);
    }

    expect(getViewport().center).toEqual({ lat: 0, lon: 20 });
  });

  it("is published while another style loads", () => {
    const { stores, camera, getViewport } = startCamera();
    stores.map.setState({ status: "loading" });

    camera.handleCameraChange(PERTH_POSE, false);
    jest.advanceTimersByTime(250);

    expect(getViewport().center).toEqual(PERTH);
  });
});

it("flattens a tilted camera when the globe appears", () => {
  const { camera, getMove } = startCamera();

  camera.handleCameraChange({ ...PERTH_POSE, zoom: 3, pitchDeg: 60 }, true);
  jest.advanceTimersByTime(250);

  expect(getMove()).toMatchObject({ pitchDeg: 0, durationMs: 450 });
});

describe("following", () => {
  function startFollowing() {
    const context = startCamera();
    selectAircraft(context.stores);
    context.stores.selection.getState().setFollowing(true);
    return context;
  }

  it("glides to the aircraft's advanced position on each tick", () => {
    const { stores, getMove } = startFollowing();

    stores.clock.setState({ nowMs: TEST_START_AT + 10_000 });

    expect(getMove()).toMatchObject({
      center: { lat: expect.closeTo(0.01666, 4), lon: 151 },
      curve: "linear",
      durationMs: 1_000,
    });
  });

  it("tracks a spacecraft's new position", () => {
    const { stores, getMove } = startCamera();
    stores.selection.getState().select({ kind: "spacecraft", noradId: 25544 });
    stores.selection.getState().setFollowing(true);

    stores.spacecraft.setState({ positions: [{ noradId: 25544, ...PERTH }] });

    expect(getMove().center).toEqual(PERTH);
  });

  it("ends when the user pans", () => {
    const { stores, camera } = startFollowing();

    camera.handleCameraChange(PERTH_POSE, true);

    expect(stores.selection.getState().isFollowing).toBe(false);
  });

  it("continues through the camera's own movement", () => {
    const { stores, camera } = startFollowing();

    camera.handleCameraChange(PERTH_POSE, false);

    expect(stores.selection.getState().isFollowing).toBe(true);
  });
});
