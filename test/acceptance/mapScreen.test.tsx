import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import * as emergencyNumbers from "../../src/lib/emergencyNumbers";
import { createTestServices } from "../support/createTestServices";
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressControl,
  renderApp,
  setAppState,
} from "../support/renderApp";

installFakeClock();

// Restoring every mock would also remove the native mocks, so only this spy is restored.
afterEach(() => emergencyNumbers.getEmergencyAdvice.mockRestore?.());

function readAgeSeconds() {
  return Number(/\d+/.exec(screen.getByText(/^Updated \d+s ago$/).props.children)[0]);
}

describe("live strip", () => {
  it("counts the seconds since the last aircraft poll", async () => {
    await renderApp(createTestServices());
    await advanceTime(3_000);
    const initialAgeSeconds = readAgeSeconds();

    await advanceTime(4_000);

    expect(readAgeSeconds() - initialAgeSeconds).toBe(4);
  });

  it("says that the aircraft layer is off", async () => {
    await renderApp(createTestServices({ settings: { layers: { aircraft: false } } }));

    expect(screen.getByText("Aircraft layer off")).toBeOnTheScreen();
  });

  it("reports no incident when every local feed is current and empty", async () => {
    await renderApp(createTestServices());

    await advanceTime(2_000);

    expect(screen.getByLabelText(/^Nearest incident: No incidents reported/)).toBeOnTheScreen();
  });

  it("names the local feed that failed instead of reporting no incident", async () => {
    const services = createTestServices();
    services.httpClient.setResponse("rfs.nsw.gov.au", 503);
    await renderApp(services);

    await advanceTime(2_000);

    expect(screen.getByLabelText(/^Nearest incident: .*NSW RFS not updating/)).toBeOnTheScreen();
  });

  it("opens the sheet of the nearest incident", async () => {
    await renderApp(createTestServices({ scenarioId: "default" }));
    await advanceTime(2_000);

    await pressControl(/^Nearest incident/);

    expect(screen.getByLabelText("Directions")).toBeOnTheScreen();
  });

  it("opens the sheet of the closest aircraft", async () => {
    await renderApp(createTestServices({ scenarioId: "default" }));

    await pressControl(/^Closest aircraft/);

    expect(screen.getByLabelText("Photos of this aircraft")).toBeOnTheScreen();
  });
});

describe("without a Mapbox token", () => {
  it("explains the missing map", async () => {
    await renderApp(createTestServices(), { mapboxToken: "" });

    expect(screen.getByText("No map in this build")).toBeOnTheScreen();
  });

  it("still finds the closest aircraft", async () => {
    await renderApp(createTestServices({ scenarioId: "default" }), { mapboxToken: "" });

    expect(screen.getByLabelText(/^Closest aircraft: .* km/)).toBeOnTheScreen();
  });
});

it("closes a sheet with Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderApp(createTestServices());
  await pressControl("Layers");

  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(screen.queryByLabelText("Military only")).not.toBeOnTheScreen();
});

it("sends no request while the app is in the background", async () => {
  const services = createTestServices();
  await renderApp(services);
  await advanceTime(3_000);
  await setAppState("background");
  services.httpClient.requests.length = 0;

  await advanceTime(400_000);

  expect(services.httpClient.requests).toEqual([]);
});

it("keeps the other tabs working when the map throws", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  function FailingSurface() {
    throw new Error("Renderer failure");
  }
  await renderApp({ ...createTestServices(), MapSurface: FailingSurface });
  expect(screen.getByText("The map stopped working")).toBeOnTheScreen();

  await openTab("Settings");

  expect(screen.getByLabelText("Spoken announcements")).toBeOnTheScreen();
});

it("keeps the map on screen when a detail sheet throws", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(emergencyNumbers, "getEmergencyAdvice").mockImplementation(() => {
    throw new Error("Sheet failure");
  });
  await renderApp(createTestServices({ scenarioId: "default" }));
  await advanceTime(2_000);

  await pressControl(/^Nearest incident/);

  expect(screen.getByText("Couldn't show those details.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Layers")).toBeOnTheScreen();
});
