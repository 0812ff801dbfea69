import { act, screen } from "@testing-library/react-native";

import { createOpenMeteoBody } from "../../dev/fakes/weather/openMeteoProvider";
import { createTestServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import { moveCamera } from "../support/mapControls";
import { advanceTime, installFakeClock, pressControl, renderApp } from "../support/renderApp";

installFakeClock();

const DUBBO = { lat: -32.24, lon: 148.6 };

async function showWeather({ settings = {}, response = createOpenMeteoBody() } = {}) {
  const services = createTestServices({ settings });
  services.httpClient.setResponse("open-meteo", response);
  await renderApp(services);
  return services;
}

async function goOfflineFor(services, durationMs) {
  act(() => services.network.setOnline(false));
  jest.setSystemTime(TEST_START_AT + durationMs);
  await advanceTime(1_000);
}

function getChip() {
  return screen.getByLabelText(/^Weather: /);
}

it.each([
  ["metric", /^24°C18 km\/h NEPartly cloudyOpen-Meteo$/],
  ["imperial", /^76°F10 kt NEPartly cloudyOpen-Meteo$/],
])("shows the weather and its credit in %s units", async (units, expectedText) => {
  await showWeather({ settings: { units } });

  expect(getChip()).toHaveTextContent(expectedText);
});

it("describes the weather to a screen reader", async () => {
  await showWeather();

  expect(getChip()).toHaveAccessibleName(
    "Weather: Partly cloudy, 24°C, wind 18 km/h from the north-east. Data by Open-Meteo",
  );
});

it("turns the wind arrow with the map", async () => {
  await showWeather();

  await moveCamera({ bearingDeg: 30 });

  expect(screen.getByTestId("wind-arrow")).toHaveStyle({ transform: [{ rotate: "15deg" }] });
});

it("opens Open-Meteo's page from the credit", async () => {
  const services = await showWeather();

  await pressControl(/^Weather: /);

  expect(services.links.openWebPage).toHaveBeenCalledWith("https://open-meteo.com/");
});

it("shows nothing while the layer is off", async () => {
  await showWeather({ settings: { layers: { weather: false } } });

  expect(screen.queryByLabelText(/^Weather: /)).toBeNull();
});

it("shows a dash after a failure", async () => {
  await showWeather({ response: 503 });

  expect(getChip()).toHaveTextContent(/^—Unavailable/);
});

it("recovers a minute after a failure", async () => {
  const services = await showWeather({ response: 503 });
  services.httpClient.setResponse("open-meteo", createOpenMeteoBody());

  await advanceTime(61_000);

  expect(getChip()).toHaveTextContent(/^24°C/);
});

it("does not show the previous point's weather while the new point's loads", async () => {
  const services = await showWeather();
  services.httpClient.setResponse("open-meteo", () => new Promise(() => undefined));

  await moveCamera({ center: DUBBO });

  expect(getChip()).toHaveTextContent(/^—Updating/);
});

it("shows the weather of the new map centre after a pan", async () => {
  const services = await showWeather();
  services.httpClient.setResponse(
    "latitude=-32.2&longitude=148.6",
    createOpenMeteoBody({ temperature_2m: 38 }),
  );

  await moveCamera({ center: DUBBO });
  await advanceTime(3_000);

  expect(getChip()).toHaveTextContent(/^38°C/);
});

it("keeps the weather, with its age, while offline", async () => {
  const services = await showWeather();

  await goOfflineFor(services, 26 * 60_000);

  expect(getChip()).toHaveTextContent(/^24°C.*2[56] min ago/);
});

it("drops weather that is more than an hour old", async () => {
  const services = await showWeather();

  await goOfflineFor(services, 62 * 60_000);

  expect(getChip()).toHaveTextContent(/^—Offline/);
});
