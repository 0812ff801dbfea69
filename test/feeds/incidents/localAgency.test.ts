import { isServedByLocalAgency } from "../../../src/feeds/incidents/coverage";

it.each([
  ["Sydney", -33.87, 151.21],
  ["Mildura", -34.19, 142.16],
  ["Kununurra", -15.77, 128.74],
  ["Seattle", 47.61, -122.33],
  ["Detroit", 42.35, -83.06],
  ["Buffalo", 42.89, -78.87],
  ["San Diego", 32.72, -117.16],
  ["El Paso", 31.79, -106.44],
  ["Miami", 25.76, -80.19],
  ["Juneau", 58.3, -134.42],
  ["San Juan", 18.47, -66.11],
  ["Bristol", 51.45, -2.59],
  ["Chester", 53.19, -2.89],
  ["Carlisle", 54.89, -2.93],
  ["Dover", 51.13, 1.31],
  ["Wellington", -41.29, 174.78],
])("finds a local agency for %s", (name, lat, lon) => {
  expect(isServedByLocalAgency({ lat, lon })).toBe(true);
});

it.each([
  ["Toronto", 43.65, -79.38],
  ["Vancouver", 49.28, -123.12],
  ["Montreal", 45.5, -73.57],
  ["Whitehorse", 60.72, -135.05],
  ["Tijuana", 32.51, -117.04],
  ["Monterrey", 25.69, -100.32],
  ["Nassau", 25.04, -77.35],
  ["Cardiff", 51.48, -3.18],
  ["Edinburgh", 55.95, -3.19],
  ["Dublin", 53.35, -6.26],
  ["Calais", 50.95, 1.86],
  ["Mount Gambier", -37.83, 140.78],
  ["Adelaide", -34.93, 138.6],
  ["Port Moresby", -9.44, 147.18],
  ["Berlin", 52.52, 13.4],
])("finds no local agency for %s", (name, lat, lon) => {
  expect(isServedByLocalAgency({ lat, lon })).toBe(false);
});
