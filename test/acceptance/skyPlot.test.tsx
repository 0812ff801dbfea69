import { act, screen } from "@testing-library/react-native";

import * as quantities from "../../src/lib/format/quantities";
import { createNearbyRecord, createServicesWithTraffic } from "../support/nearbyAircraft";
import { createOmmRecord, setElements } from "../support/orbits";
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

describe("during a pass of the ISS", () => {
  function createServicesDuringPass(settings = {}) {
    jest.setSystemTime(Date.parse("2027-01-11T02:22:00Z"));
    const services = createServicesWithTraffic([createNearbyRecord()], settings);
    setElements(services, "stations", [createOmmRecord()]);
    return services;
  }

  it("shows the station beside the aircraft", async () => {
    await renderPlot(createServicesDuringPass());

    expect(screen.getByLabelText("Sky plot: ISS. Look south-west, 51° up")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sky plot: QFA12/)).toBeOnTheScreen();
  });

  it("opens the sheet of the tapped station", async () => {
    await renderPlot(createServicesDuringPass());

    await pressControl(/^Sky plot: ISS/);

    expect(screen.getByLabelText(/25544/)).toBeOnTheScreen();
  });

  it("omits the station while the spacecraft layer is off", async () => {
    await renderPlot(createServicesDuringPass({ layers: { spacecraft: false } }));

    expect(screen.queryByLabelText(/^Sky plot: ISS/)).toBeNull();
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
    // The first viewport of the map causes an early poll, which does render the rows.
    await advanceTime(2_000);
    expect(formatAltitude).toHaveBeenCalled();
    formatAltitude.mockClear();

    act(() => services.location.turnTo(90));
    await advanceTime(3_000);

    expect(formatAltitude).not.toHaveBeenCalled();
  });
});
