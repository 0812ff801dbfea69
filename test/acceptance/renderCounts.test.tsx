import { recordRenders } from "../support/renderLog";

import { act } from "@testing-library/react-native";

import { SIMULATED_USER } from "../../dev/scenarios";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { MINUTE_MS } from "../../src/models/time";
import { createTestServices } from "../support/createTestServices";
import { listMapAircraft, moveCamera, pressMarker } from "../support/mapControls";
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressControl,
  renderApp,
  skipTime,
} from "../support/renderApp";

const TAB_NAMES = ["Map", "Overhead", "Incidents", "Space", "Settings"];
const AIRCRAFT_SOURCES = ["source aircraft", "source aircraftLabels"];
const SPACECRAFT_SOURCES = ["source spacecraft", "source spacecraftLabels"];
const NEARBY_COORDINATE = { lat: SIMULATED_USER.lat + 0.001, lon: SIMULATED_USER.lon };

installFakeClock();

/** Leaves the app 4 s after its launch. The next aircraft poll is at 12 s. */
async function renderBusyApp() {
  const services = createTestServices({ scenarioId: "default", settings: { alertsOn: true } });
  await renderApp(services);
  await advanceTime(4_000);
  return services;
}

/** Lets the transition that is under way finish, and returns the renders of the next second. */
async function recordTick() {
  await advanceTime(2_000);
  return recordRenders(() => advanceTime(1_000));
}

function listOrigins(renders) {
  const names = renders
    .filter(({ isOrigin }) => isOrigin)
    .map(({ name, props }) => (name === "MapboxSource" ? `source ${props.id}` : name));
  return [...new Set(names)].sort();
}

/** ShapeSource serialises its shape and sends it to the native map on each render. */
function listUpdatedSourceIds(renders) {
  const ids = renders.filter(({ name }) => name === "ShapeSource").map(({ props }) => props.id);
  return [...new Set(ids)].sort();
}

describe("a clock tick", () => {
  it("renders the age of the data and the moving aircraft on the map", async () => {
    await renderBusyApp();

    const renders = await recordTick();

    expect(listOrigins(renders)).toEqual(["StripStatus", ...AIRCRAFT_SOURCES]);
    expect(renders.length).toBeLessThan(20);
  });

  it("renders nothing of the Layers sheet", async () => {
    await renderBusyApp();
    await pressControl(/layers/i);

    expect(listOrigins(await recordTick())).toEqual(["StripStatus", ...AIRCRAFT_SOURCES]);
  });

  it("renders nothing of an incident's sheet", async () => {
    await renderBusyApp();
    await pressMarker({ incidentId: "nsw-rfs:900001" });

    expect(listOrigins(await recordTick())).toEqual(["StripStatus", ...AIRCRAFT_SOURCES]);
  });

  it("renders only the sighting sentence of an aircraft's sheet", async () => {
    await renderBusyApp();
    await pressMarker({ hex: listMapAircraft().find(({ isOnGround }) => !isOnGround).hex });

    const renders = await recordTick();

    expect(listOrigins(renders)).toEqual([
      "AircraftSentence",
      "StripStatus",
      ...AIRCRAFT_SOURCES,
      "source trail",
    ]);
    expect(renders.length).toBeLessThan(30);
  });

  it("renders only the live values of a spacecraft's sheet", async () => {
    await renderBusyApp();
    await moveCamera({ zoom: 0 });
    await advanceTime(1_000);
    await pressMarker({ noradId: 25544 });

    const renders = await recordTick();

    expect(listOrigins(renders)).toEqual([
      "CoordinateRow",
      "SpacecraftStats",
      "StripStatus",
      ...SPACECRAFT_SOURCES,
    ]);
    expect(renders.length).toBeLessThan(70);
  });

  it("renders the sky plot of the Overhead tab without its dome and compass labels", async () => {
    await renderBusyApp();
    await openTab("Overhead");

    const renders = await recordTick();

    // A row's sighting renders on the ticks that change its words.
    expect(listOrigins(renders).filter((name) => name !== "SightingButton")).toEqual([
      "OverheadSky",
    ]);
    expect(
      renders.map(({ name }) => name).filter((name) => /SkyDome|CompassLabel|Svg/.test(name)),
    ).toEqual([]);
  });

  it.each([
    ["Incidents", []],
    ["Space", ["Countdown"]],
    ["Settings", []],
  ])("on the %s tab renders %j", async (tabName, expectedOrigins) => {
    await renderBusyApp();
    await openTab(tabName);

    expect(listOrigins(await recordTick())).toEqual(expectedOrigins);
  });
});

describe("hidden tabs", () => {
  async function renderAllTabs() {
    const services = await renderBusyApp();
    for (const tabName of TAB_NAMES) await openTab(tabName);
    return services;
  }

  /** Returns the tabs that render during a move of the user and a poll of every feed. */
  async function listRenderedTabs(services) {
    await advanceTime(1_000);
    const renders = await recordRenders(async () => {
      await act(async () => services.location.moveTo(NEARBY_COORDINATE));
      await skipTime(5 * MINUTE_MS);
      await advanceTime(2_000);
    });
    return TAB_NAMES.filter((tabName) => renders.some((render) => render.tabName === tabName));
  }

  it.each(["Map", "Settings"])("render nothing behind the %s tab", async (tabName) => {
    const services = await renderAllTabs();
    await openTab(tabName);

    expect(await listRenderedTabs(services)).toEqual([tabName]);
  });

  it("render nothing behind Search", async () => {
    const services = await renderAllTabs();
    await openTab("Map");
    await pressControl("Search");

    expect(await listRenderedTabs(services)).toEqual([]);
  });
});

describe("map sources", () => {
  it("of incidents are neither updated nor cached again for an unchanged feed", async () => {
    const { httpClient, fileStorage } = await renderBusyApp();
    const setItem = jest.spyOn(fileStorage, "setItem");

    const renders = await recordRenders(() => skipTime(5 * MINUTE_MS));

    expect(httpClient.listRequestedUrls(NSW_RFS_URL)).toHaveLength(2);
    expect(listUpdatedSourceIds(renders)).toEqual(["aircraft", "aircraftLabels"]);
    expect(setItem).not.toHaveBeenCalled();
  });

  it("other than the user's dot and ring are not updated for a new position", async () => {
    const { location } = await renderBusyApp();

    const renders = await recordRenders(() => act(async () => location.moveTo(NEARBY_COORDINATE)));

    expect(listUpdatedSourceIds(renders)).toEqual(["alertRing", "user"]);
  });

  it("are not updated for a small pan", async () => {
    await renderBusyApp();

    const renders = await recordRenders(() => moveCamera({ center: NEARBY_COORDINATE }));

    expect(listUpdatedSourceIds(renders)).toEqual([]);
  });

  it("are updated for a zoom only where they depend on the scale", async () => {
    await renderBusyApp();

    const renders = await recordRenders(() => moveCamera({ zoom: 9.5 }));

    expect(listUpdatedSourceIds(renders)).toEqual(["aircraft", "aircraftLabels", "incidentAreas"]);
  });
});
