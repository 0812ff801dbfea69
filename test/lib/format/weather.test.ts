import { describeWeather, formatTemperature, formatWind } from "../../../src/lib/format/weather";

it.each([
  [24.3, "metric", "24°C"],
  [24.3, "imperial", "76°F"],
  [-12.6, "metric", "−13°C"],
  [-0.2, "metric", "0°C"],
  [undefined, "metric", "—"],
])("formats %s °C in %s units as %s", (tempC, units, expectedText) => {
  expect(formatTemperature(tempC, units)).toBe(expectedText);
});

it.each([
  [{ windKmh: 18.2, windDirDeg: 45 }, "metric", "18 km/h NE"],
  [{ windKmh: 18.2, windDirDeg: 360 }, "imperial", "10 kt N"],
  [{ windKmh: 0 }, "metric", "0 km/h"],
  [{ windDirDeg: 45 }, "metric", "—"],
])("formats the wind %j in %s units as %s", (weather, units, expectedText) => {
  expect(formatWind(weather, units)).toBe(expectedText);
});

it("describes code 0 as clear", () => {
  expect(describeWeather({ conditionCode: 0, tempC: 5 }, "metric")).toBe("Clear, 5°C");
});

it("omits an unknown code from the description", () => {
  expect(describeWeather({ conditionCode: 42, tempC: 5 }, "metric")).toBe("5°C");
});
