import { SIMULATED_USER } from "../../dev/scenarios";
import { createTestServices } from "../support/createTestServices";
import { advanceTime, installFakeClock, openTab, renderApp } from "../support/renderApp";

installFakeClock();

const SAVED_LOCATIONS = [
  { id: "1", name: "Parents", lat: 38.83614, lon: -104.82537 },
  { id: "2", name: "Cottage", lat: 52.16342, lon: -2.23479 },
];

const PROVIDER_HOST_PATTERN =
  /(^|\.)(adsb\.fi|adsb\.lol|celestrak\.org|open-meteo\.com|gdacs\.org|usgs\.gov|nasa\.gov|weather\.gov|geonet\.org\.nz|gov\.uk|gov\.au|amazonaws\.com)$/;

/** Returns every request of a session that visits each tab, with three watched locations. */
async function recordRequests() {
  const settings = { alertsOn: true, savedLocations: SAVED_LOCATIONS };
  const services = createTestServices({ scenarioId: "default", settings });
  await renderApp(services);
  for (const tabName of ["Map", "Overhead", "Incidents", "Space"]) {
    await openTab(tabName);
    await advanceTime(6_000);
  }
  return services.httpClient.requests;
}

function listDecimals(request) {
  return (decodeURIComponent(JSON.stringify(request)).match(/-?\d+\.\d+/g) ?? []).map(Number);
}

it("sends no coordinate within 0.01° of the user or a saved location", async () => {
  const privateValues = [SIMULATED_USER, ...SAVED_LOCATIONS].flatMap(({ lat, lon }) => [lat, lon]);

  const sentValues = (await recordRequests()).flatMap(listDecimals);

  expect(sentValues).toContain(151.2);
  expect(
    sentValues.filter((sent) => privateValues.some((value) => Math.abs(sent - value) < 0.01)),
  ).toEqual([]);
});

it("contacts only the data providers, over HTTPS", async () => {
  const urls = (await recordRequests()).map(({ url }) => new URL(url));

  const unexpectedUrls = urls.filter(
    ({ protocol, hostname }) => protocol !== "https:" || !PROVIDER_HOST_PATTERN.test(hostname),
  );
  expect(unexpectedUrls.map(String)).toEqual([]);
});
