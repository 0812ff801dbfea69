import { describeWeather } from "../../src/lib/format/weather";
import { readCapture } from "../support/captures";
import { createTestServices } from "../support/createTestServices";
import { SYDNEY, TEST_START_AT } from "../support/factories";

it.each([
  ["current-copenhagen-2026-10-31.json", "Overcast, 12°C, wind 10 km/h from the north"],
  ["forecast-many-variables-2026-10-03.json", "Partly cloudy, 18°C, wind 4 km/h from the west"],
])("reads %s as %s", async (fileName, expectedDescription) => {
  const { feeds, httpClient } = createTestServices();
  httpClient.setResponse("open-meteo", readCapture(`open-meteo/${fileName}`));

  const weather = await feeds.weather.fetch({ point: SYDNEY, nowMs: TEST_START_AT });

  expect(describeWeather(weather, "metric")).toBe(expectedDescription);
});
