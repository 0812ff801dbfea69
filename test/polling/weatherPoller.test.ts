import { SIMULATED_USER } from "../../dev/scenarios";
import { getBoundsAround } from "../../src/lib/geo/bounds";
import { getDestination } from "../../src/lib/geo/sphere";
import { createTestServices, recreateServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import { startRuntime } from "../support/startRuntime";

const DUBBO = { lat: -32.24, lon: 148.6 };

beforeEach(() => jest.useFakeTimers({ now: TEST_START_AT }));
afterEach(() => jest.useRealTimers());

function moveMap(stores, center) {
  stores.map.setState({ viewport: { center, zoom: 9, bounds: getBoundsAround(center, 30) } });
}

/** Starts the runtime and shows the map at `center`; `null` leaves it without a viewport. */
async function showMap(services, center = DUBBO) {
  const { stores } = await startRuntime(services);
  if (center) moveMap(stores, center);
  stores.map.setState({ isVisible: true });
  await jest.advanceTimersByTimeAsync(0);
  return stores;
}

function countRequests({ httpClient }) {
  return httpClient.listRequestedUrls("open-meteo").length;
}

it("fetches the weather at the map centre", async () => {
  const stores = await showMap(createTestServices());

  expect(stores.weather.getState().weather).toMatchObject(DUBBO);
});

it("fetches the weather at the user's position when there is no viewport", async () => {
  const stores = await showMap(createTestServices(), null);

  expect(stores.weather.getState().weather).toMatchObject(SIMULATED_USER);
});

it("requests nothing without a viewport or a position", async () => {
  const services = createTestServices({ scenarioId: "location-denied" });

  await showMap(services, null);

  expect(countRequests(services)).toBe(0);
});

it.each([
  [19, 1],
  [21, 2],
])("after a move of %i km has made %i requests", async (distanceKm, expectedCount) => {
  const services = createTestServices();
  const stores = await showMap(services);

  moveMap(stores, getDestination(DUBBO, 0, distanceKm));
  await jest.advanceTimersByTimeAsync(3_000);

  expect(countRequests(services)).toBe(expectedCount);
});

it.each([
  [899, 1],
  [900, 2],
])("after %i s has made %i requests", async (elapsedSeconds, expectedCount) => {
  const services = createTestServices();
  await showMap(services);

  await jest.advanceTimersByTimeAsync(elapsedSeconds * 1_000);

  expect(countRequests(services)).toBe(expectedCount);
});

it.each([
  ["a spacecraft", 7.6, 1],
  ["an aircraft", 0.25, 2],
])(
  "while following %s at %d km/s for 100 s makes %i requests",
  async (_target, speedKmPerSecond, expectedCount) => {
    const services = createTestServices();
    const stores = await showMap(services);

    for (let second = 2; second <= 100; second += 2) {
      moveMap(stores, getDestination(DUBBO, 90, second * speedKmPerSecond));
      await jest.advanceTimersByTimeAsync(2_000);
    }

    expect(countRequests(services)).toBe(expectedCount);
  },
);

it("requests nothing while the layer is off", async () => {
  const services = createTestServices({ settings: { layers: { weather: false } } });

  await showMap(services);

  expect(countRequests(services)).toBe(0);
});

it("requests nothing while the map is hidden", async () => {
  const services = createTestServices();

  await startRuntime(services);

  expect(countRequests(services)).toBe(0);
});

it("requests nothing while offline", async () => {
  const services = createTestServices();
  services.network.setOnline(false);

  await showMap(services);

  expect(countRequests(services)).toBe(0);
});

it.each([
  [59, 1],
  [60, 2],
])("%i s after a failure has made %i requests", async (elapsedSeconds, expectedCount) => {
  const services = createTestServices();
  services.httpClient.setResponse("open-meteo", 429);
  await showMap(services);

  await jest.advanceTimersByTimeAsync(elapsedSeconds * 1_000);

  expect(countRequests(services)).toBe(expectedCount);
});

it("reuses recent weather after a relaunch", async () => {
  const services = createTestServices();
  await showMap(services);

  await showMap(recreateServices(services));

  expect(countRequests(services)).toBe(1);
});

it("stores only the rounded position", async () => {
  const services = createTestServices();

  await showMap(services, null);

  const { data } = JSON.parse(services.storage.items.get("weather"));
  expect(data).toMatchObject({ lat: -33.9, lon: 151.2 });
});
