import { createOpenMeteoBody } from "../../dev/fakes/weather/openMeteoProvider";
import { createTestServices } from "../support/createTestServices";
import { SYDNEY, TEST_START_AT } from "../support/factories";

function fetchWeather(response) {
  const { feeds, httpClient } = createTestServices();
  httpClient.setResponse("open-meteo", response);
  return feeds.weather.fetch({ point: SYDNEY, nowMs: TEST_START_AT });
}

it("maps the current conditions to the requested point", async () => {
  const weather = await fetchWeather(createOpenMeteoBody({ is_day: 0 }));

  expect(weather).toEqual({
    ...SYDNEY,
    tempC: 24.3,
    windKmh: 18.2,
    windDirDeg: 45,
    conditionCode: 2,
    isDay: false,
    fetchedAt: TEST_START_AT,
  });
});

it.each([
  [{ lat: -33.88731, lon: 151.15287 }, "latitude=-33.9&longitude=151.2&"],
  [{ lat: -16.8, lon: 181.26 }, "latitude=-16.8&longitude=-178.7&"],
  [{ lat: -0.01, lon: 0.33 }, "latitude=0&longitude=0.3&"],
])("requests %j as %s", async (point, expectedParameters) => {
  const { feeds, httpClient } = createTestServices();

  await feeds.weather.fetch({ point, nowMs: TEST_START_AT });

  expect(httpClient.listRequestedUrls()).toEqual([expect.stringContaining(expectedParameters)]);
});

it("keeps values of zero", async () => {
  const body = createOpenMeteoBody({ temperature_2m: 0, wind_speed_10m: 0, weather_code: 0 });

  expect(await fetchWeather(body)).toMatchObject({ tempC: 0, windKmh: 0, conditionCode: 0 });
});

it("leaves a null value undefined and keeps the others", async () => {
  const body = createOpenMeteoBody({ temperature_2m: null });

  expect(await fetchWeather(body)).toMatchObject({ tempC: undefined, windKmh: 18.2 });
});

it.each([
  ["an empty body", ""],
  ["an HTML page", "<html>Sign in to this network</html>"],
  ["a truncated body", createOpenMeteoBody().slice(0, -20)],
  ["an error object", '{"error":true,"reason":"Overloaded"}'],
  ["a body without values", '{"current":{"temperature_2m":null}}'],
])("rejects %s", async (_description, body) => {
  await expect(fetchWeather(body)).rejects.toMatchObject({ kind: "invalid-body" });
});
