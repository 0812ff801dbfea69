import { act, screen } from "@testing-library/react-native";

import { OVERLAY_COLORS } from "../../src/theme/colors";
import { listAircraftPaths, setAircraftFeed } from "../support/aircraftFeed";
import { createTestServices } from "../support/createTestServices";
import { listMapAircraft, moveCamera, pressMarker } from "../support/mapControls";
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

installFakeClock();

const CIVIL_AIRCRAFT = { hex: "7c0001" };
const MILITARY_AIRCRAFT = { hex: "7cf001", flight: "ASY312", dbFlags: 1 };

async function renderWithAircraft(overridesList) {
  const services = createTestServices();
  setAircraftFeed(services, overridesList);
  await renderApp(services);
  return services;
}

function listDrawnHexes() {
  return listMapAircraft().map(({ hex }) => hex);
}

describe("live data", () => {
  it("check 1: draws aircraft after a fresh install with location allowed", async () => {
    const services = createTestServices({ scenarioId: "first-run", settings: null });
    setAircraftFeed(services, [CIVIL_AIRCRAFT]);
    await renderApp(services);

    await pressControl("I understand");
    await pressControl("Turn on location");
    await pressControl("Not now");
    await advanceTime(3_000);

    expect(listDrawnHexes()).toEqual(["7c0001"]);
    expect(screen.getByText(/^Updated \ds ago$/)).toBeOnTheScreen();
  });

  it("check 1: never shows an age above 10 s while polls succeed", async () => {
    await renderWithAircraft([CIVIL_AIRCRAFT]);

    for (let second = 0; second < 25; second += 1) {
      await advanceTime(1_000);

      expect(screen.getByText(/^Updated (\d|10)s ago$/)).toBeOnTheScreen();
    }
  });

  it("check 4: leaves only military aircraft when military only is turned on", async () => {
    await renderWithAircraft([CIVIL_AIRCRAFT, MILITARY_AIRCRAFT]);
    await pressControl("Layers");

    await pressControl("Military only");

    expect(listDrawnHexes()).toEqual(["7cf001"]);
  });

  it("check 4: loads military aircraft worldwide", async () => {
    const services = await renderWithAircraft([CIVIL_AIRCRAFT]);
    setAircraftFeed(services, [{ ...MILITARY_AIRCRAFT, lat: 50, lon: 7 }], "/v2/mil");
    await pressControl("Layers");

    await pressControl("Military only");
    await advanceTime(2_000);

    expect(listDrawnHexes()).toEqual(["7cf001"]);
  });
});

describe("without data", () => {
  it("check 11: shows an amber Offline and keeps the markers 35 s into airplane mode", async () => {
    const services = await renderWithAircraft([CIVIL_AIRCRAFT]);

    act(() => services.network.setOnline(false));
    await advanceTime(35_000);

    expect(screen.getByText("Offline")).toHaveStyle({ color: OVERLAY_COLORS.caution });
    expect(listMapAircraft()).toMatchObject([{ hex: "7c0001", isFaded: true }]);
  });

  it("shows the last aircraft with their age after an offline relaunch", async () => {
    const services = await renderWithAircraft([CIVIL_AIRCRAFT]);
    act(() => services.network.setOnline(false));
    jest.setSystemTime(Date.now() + 3 * 3_600_000);

    await relaunchApp(services);

    expect(screen.getByText("Updated 3 h ago")).toBeOnTheScreen();
    expect(listDrawnHexes()).toEqual(["7c0001"]);
  });

  it("edge case 4: reports delayed data and keeps the markers when both providers return 403", async () => {
    const services = await renderWithAircraft([CIVIL_AIRCRAFT]);

    services.httpClient.setResponse("adsb.", 403);
    await advanceTime(70_000);

    expect(screen.getByText("Data delayed")).toBeOnTheScreen();
    expect(listDrawnHexes()).toEqual(["7c0001"]);
  });

  it("edge case 4: asks each provider once after it returns 403", async () => {
    const services = createTestServices();
    services.httpClient.setResponse("adsb.", 403);
    await renderApp(services);

    await advanceTime(70_000);

    expect(listAircraftPaths(services)).toHaveLength(2);
  });

  it("edge case 4: draws the fallback's aircraft when adsb.fi returns 403", async () => {
    const services = createTestServices();
    services.httpClient.setResponse("adsb.fi", 403);
    setAircraftFeed(services, [CIVIL_AIRCRAFT], "adsb.lol");

    await renderApp(services);
    await advanceTime(2_000);

    expect(listDrawnHexes()).toEqual(["7c0001"]);
  });
});

describe("across the antimeridian", () => {
  async function renderInFiji() {
    const services = createTestServices();
    services.location.moveTo({ lat: -16.8, lon: 179.95 });
    setAircraftFeed(services, [{ ...CIVIL_AIRCRAFT, lat: -16.8, lon: -179.95, gs: undefined }]);
    await renderApp(services);
    await moveCamera({ center: { lat: -17, lon: 180 }, zoom: 7 });
    await advanceTime(10_000);
    return services;
  }

  it("edge case 1: centres the query on 180°", async () => {
    const services = await renderInFiji();

    expect(listAircraftPaths(services).at(-1)).toMatch(/^lat\/-17\/lon\/-?180\/dist\/\d+$/);
  });

  it("edge case 1: draws the aircraft on the far side", async () => {
    await renderInFiji();

    expect(listMapAircraft()).toMatchObject([{ hex: "7c0001", lon: -179.95 }]);
  });

  it("edge case 1: lists the aircraft at 10.6 km, rounded to 11 km", async () => {
    await renderInFiji();

    await openTab("Overhead");

    expect(screen.getByRole("button", { name: /^QFA12, .*11 km away/ })).toBeOnTheScreen();
  });
});

describe("unusual records", () => {
  const STALE_AIRCRAFT = { hex: "7c0002", flight: "JST7", seen: 1, seen_pos: 75 };

  it("edge case 2: does not draw a 75 s old position with fresh messages", async () => {
    await renderWithAircraft([CIVIL_AIRCRAFT, STALE_AIRCRAFT]);

    expect(listDrawnHexes()).toEqual(["7c0001"]);
  });

  it("edge case 2: does not list a 75 s old position with fresh messages", async () => {
    await renderWithAircraft([CIVIL_AIRCRAFT, STALE_AIRCRAFT]);

    await openTab("Overhead");

    expect(screen.getAllByText("QFA12")).not.toEqual([]);
    expect(screen.queryByText("JST7")).toBeNull();
  });

  it.each([
    ["ground", "On ground"],
    [0, "0 m"],
    [undefined, "—"],
  ])("edge case 3: shows alt_baro %s as %s", async (altitude, expectedText) => {
    await renderWithAircraft([{ ...CIVIL_AIRCRAFT, alt_baro: altitude }]);

    await pressMarker({ hex: "7c0001" });

    expect(screen.getByLabelText(`Altitude: ${expectedText}`)).toBeOnTheScreen();
  });
});
