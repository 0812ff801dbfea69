import { act, screen } from "@testing-library/react-native";

import * as quantities from "../../src/lib/format/quantities";
import { createNearbyRecord, createServicesWithTraffic } from "../support/nearbyAircraft";
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressControl,
  renderApp,
  setAppState,
} from "../support/renderApp";

installFakeClock();
afterEach(() => jest.restoreAllMocks());

async function renderPlot(services = createServicesWithTraffic([createNearbyRecord()])) {
  await renderApp(services);
  await openTab("Overhead");
  return services;
}

describe("markers", () => {
  it("opens the sheet of a tapped aircraft", async () => {
    await renderPlot();

    await pressControl("Sky plot: QFA12. Look north-east, 35° up");

    expect(screen.getByLabelText("Registration: VH-OQA")).toBeOnTheScreen();
  });

  it("omits an aircraft below the horizon, whose row says so", async () => {
    const record = createNearbyRecord({ distanceKm: 90, alt_baro: 500 });

    await renderPlot(createServicesWithTraffic([record], { overheadRadiusKm: 100 }));

    expect(screen.getByText("Below the horizon, to the north-east")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Sky plot: QFA12/)).toBeNull();
  });
});

describe("compass", () => {
  it("has north up without a compass", async () => {
    await renderPlot();

    expect(screen.getByLabelText("Sky plot, north up")).toBeOnTheScreen();
  });

  it("turns with the phone", async () => {
    const services = await renderPlot();

    act(() => services.location.turnTo(90));

    expect(screen.getByLabelText("Sky plot, facing east")).toBeOnTheScreen();
  });

  it("stops the sensor on another tab", async () => {
    const services = await renderPlot();
    expect(services.location.headingListeners.size).toBe(1);

    await openTab("Settings");

    expect(services.location.headingListeners.size).toBe(0);
  });

  it("stops the sensor in the background", async () => {
    const services = await renderPlot();

    await setAppState("background");

    expect(services.location.headingListeners.size).toBe(0);
  });

  it("renders no row for a turn or a clock tick", async () => {
    // Each render of a row formats its altitude.
    const formatAltitude = jest.spyOn(quantities, "formatAltitude");
    const services = await renderPlot();
    expect(formatAltitude).toHaveBeenCalled();
    formatAltitude.mockClear();

    act(() => services.location.turnTo(90));
    await advanceTime(3_000);

    expect(formatAltitude).not.toHaveBeenCalled();
  });
});
