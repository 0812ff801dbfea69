import { sgp4 } from "satellite.js";

import { getDistanceKm } from "../../src/lib/geo/sphere";
import {
  buildGroundTrackShape,
  buildSpacecraftShapes,
  buildStarlinkShape,
} from "../../src/lib/mapLayers/spacecraftShapes";
import { findSpacecraft } from "../../src/lib/orbit/catalog";
import { getPosition } from "../../src/lib/orbit/propagation";
import { HOUR_MS, SECOND_MS } from "../../src/models/time";
import { createTestServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import { CITY_VIEWPORT, GLOBE_VIEWPORT, REGION_VIEWPORT } from "../support/orbits";
import { startRuntime } from "../support/startRuntime";

jest.mock("satellite.js", () => {
  const library = jest.requireActual("satellite.js");
  return { ...library, sgp4: jest.fn(library.sgp4) };
});

const DOCKED_DRAGON_ID = 100456;

beforeEach(() => jest.useFakeTimers({ now: TEST_START_AT }));
afterEach(() => jest.useRealTimers());

/** Shows the default scenario: 184 spacecraft in free flight, and 3,000 Starlink satellites. */
async function showMap(viewport, layers = {}) {
  const runtime = await startRuntime(
    createTestServices({ scenarioId: "default", settings: { layers } }),
  );
  runtime.stores.map.setState({ isVisible: true, viewport });
  await jest.advanceTimersByTimeAsync(3 * SECOND_MS);
  return { ...runtime, getState: runtime.stores.spacecraft.getState };
}

async function countPropagations(durationMs) {
  sgp4.mockClear();
  await jest.advanceTimersByTimeAsync(durationMs);
  return sgp4.mock.calls.length;
}

describe("hidden work", () => {
  it.each([
    ["the map is hidden", ({ stores }) => stores.map.setState({ isVisible: false })],
    ["the map shows a city", ({ stores }) => stores.map.setState({ viewport: CITY_VIEWPORT })],
    ["the app is in the background", (runtime) => runtime.leaveForeground()],
    [
      "both layers are off",
      ({ stores }) =>
        ["spacecraft", "starlink"].forEach((id) => stores.settings.getState().setLayer(id, false)),
    ],
  ])("runs no SGP4 while %s", async (_, hideSpacecraft) => {
    hideSpacecraft(await showMap(GLOBE_VIEWPORT, { starlink: true }));

    expect(await countPropagations(30 * SECOND_MS)).toBe(0);
  });

  it("runs SGP4 once a second per spacecraft on the globe", async () => {
    await showMap(GLOBE_VIEWPORT);

    expect(await countPropagations(5 * SECOND_MS)).toBe(5 * 184);
  });

  it("runs SGP4 once in 55 s per Starlink satellite", async () => {
    await showMap(GLOBE_VIEWPORT, { spacecraft: false, starlink: true });

    expect(await countPropagations(55 * SECOND_MS)).toBe(3_000);
  });

  it("stops building keyframes when the map is hidden meanwhile", async () => {
    const { stores } = await showMap(CITY_VIEWPORT, { spacecraft: false, starlink: true });

    stores.map.setState({ viewport: GLOBE_VIEWPORT });
    stores.map.setState({ isVisible: false });

    expect(await countPropagations(5 * SECOND_MS)).toBe(0);
  });
});

describe("markers", () => {
  it("removes every marker and track on zooming in to a city", async () => {
    const { stores, getState } = await showMap(GLOBE_VIEWPORT, { starlink: true });

    stores.map.setState({ viewport: CITY_VIEWPORT });

    expect(getState()).toMatchObject({ positions: [], starlinkMarkers: [], groundTracks: [] });
  });

  it("omits a docked craft, which would cover its station", async () => {
    const { getState } = await showMap(GLOBE_VIEWPORT);

    const visiting = getState().positions.filter(({ group }) => group === "visiting");

    expect(visiting.map(({ name }) => name)).toEqual(["Cygnus NG-28"]);
  });

  it("draws the selected spacecraft and its track at any zoom", async () => {
    const { stores, getState } = await showMap(CITY_VIEWPORT);

    stores.selection.getState().select({ kind: "spacecraft", noradId: DOCKED_DRAGON_ID });

    expect(getState()).toMatchObject({
      positions: [{ noradId: DOCKED_DRAGON_ID }],
      groundTracks: [{ noradId: DOCKED_DRAGON_ID }],
    });
  });

  it("keeps the same tracks from one second to the next", async () => {
    const { getState } = await showMap(GLOBE_VIEWPORT);
    const { groundTracks } = getState();

    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(getState().groundTracks).toBe(groundTracks);
  });

  it("hands the map at most 700 features on the globe", async () => {
    const { getState } = await showMap(GLOBE_VIEWPORT, { starlink: true });
    const { positions, starlinkMarkers, groundTracks } = getState();

    const features = [
      ...Object.values(buildSpacecraftShapes(positions, undefined)),
      buildStarlinkShape(starlinkMarkers),
      buildGroundTrackShape(groundTracks),
    ].flatMap((shape) => shape.features);

    expect(features.length).toBeGreaterThan(500);
    expect(features.length).toBeLessThanOrEqual(700);
  });

  it("draws Starlink on a device that takes 20 s to build the keyframes", async () => {
    const { stores, getState } = await showMap(CITY_VIEWPORT, {
      spacecraft: false,
      starlink: true,
    });
    const propagate = sgp4.getMockImplementation();
    // The build's first SGP4 call stands for the whole delay.
    sgp4.mockImplementationOnce((...parameters) => {
      jest.setSystemTime(Date.now() + 20 * SECOND_MS);
      return propagate(...parameters);
    });

    stores.map.setState({ viewport: GLOBE_VIEWPORT });
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(getState().starlinkMarkers.length).toBeGreaterThan(100);
  });

  it.each([
    ["forward", HOUR_MS],
    ["back", -HOUR_MS],
  ])("places Starlink satellites correctly after the clock is set %s", async (_, offsetMs) => {
    const { getState } = await showMap(REGION_VIEWPORT, { starlink: true });

    jest.setSystemTime(Date.now() + offsetMs);
    await jest.advanceTimersByTimeAsync(3 * SECOND_MS);

    const [marker] = getState().starlinkMarkers;
    const expected = getPosition(findSpacecraft(getState().catalog, marker.noradId), Date.now());
    expect(getDistanceKm(marker, expected)).toBeLessThan(0.5);
  });
});
