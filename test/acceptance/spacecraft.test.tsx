import { screen } from "@testing-library/react-native";

import { formatOmmCsv } from "../../dev/fakes/orbits/celestrakProvider";
import { createStarlinkRecords } from "../../dev/fakes/orbits/satellites";
import { getDistanceKm } from "../../src/lib/geo/sphere";
import { DAY_MS, MINUTE_MS } from "../../src/models/time";
import { createTestServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import {
  getMapCamera,
  listMapSpacecraft,
  listMapStarlink,
  moveCamera,
  pressMarker,
} from "../support/mapControls";
import { createOmmRecord, createServicesWithStations } from "../support/orbits";
import {
  advanceTime,
  installFakeClock,
  pressControl,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

installFakeClock();

function createStarlinkServices(settings) {
  const services = createTestServices({ settings });
  services.httpClient.setResponse(
    "GROUP=starlink",
    formatOmmCsv(createStarlinkRecords(TEST_START_AT, 1_000)),
  );
  return services;
}

async function zoomTo(zoom) {
  await moveCamera({ zoom });
  await advanceTime(2_000);
}

async function openSheet(services, noradId = 25544) {
  await renderApp(services);
  await zoomTo(0);
  await pressMarker({ noradId });
}

describe("the globe", () => {
  it("check 9: shows the space station moving after zooming out fully", async () => {
    await renderApp(createServicesWithStations());
    await zoomTo(0);
    const [earlier] = listMapSpacecraft();

    await advanceTime(1_000);

    const [later] = listMapSpacecraft();
    expect(later.noradId).toBe(25544);
    expect(getDistanceKm(earlier, later)).toBeCloseTo(7, 0);
  });

  it("check 9: shows an altitude of about 400 km and the next pass after a tap", async () => {
    await openSheet(createServicesWithStations());

    expect(screen.getByLabelText("Altitude: 415 km")).toBeOnTheScreen();
    expect(
      screen.getByText(/^Next pass .*\d:\d\d [ap]m, rises in the north-west$/),
    ).toBeOnTheScreen();
  });

  it("edge case 14: draws a craft with a six-digit id and shows the whole id", async () => {
    await openSheet(
      createServicesWithStations([createOmmRecord({ noradId: 100123, name: "CREW DRAGON 16" })]),
      100123,
    );

    expect(screen.getByLabelText("NORAD id: 100123")).toBeOnTheScreen();
  });
});

describe("Starlink", () => {
  it("check 10: shows clustered satellites once enabled", async () => {
    await renderApp(createStarlinkServices());
    await zoomTo(0);

    await pressControl("Layers");
    await pressControl("Starlink");
    await advanceTime(2_000);

    expect(listMapStarlink().filter(({ count }) => count > 1).length).toBeGreaterThan(100);
    expect(screen.getByText("1,000 satellites")).toBeOnTheScreen();
  });

  it("check 10: stays enabled after a relaunch", async () => {
    const services = createStarlinkServices();
    await renderApp(services);
    await pressControl("Layers");
    await pressControl("Starlink");

    await relaunchApp(services);
    await zoomTo(0);
    await pressControl("Layers");

    expect(screen.getByLabelText("Starlink")).toBeChecked();
    expect(listMapStarlink().length).toBeGreaterThan(100);
  });

  it("opens the sheet of a single satellite when zoomed in", async () => {
    await renderApp(createStarlinkServices({ layers: { starlink: true } }));
    await zoomTo(4);
    const [{ noradId }] = listMapStarlink();

    await pressMarker({ noradId });

    expect(screen.getByLabelText(`NORAD id: ${noradId}`)).toBeOnTheScreen();
  });

  it("says in Layers why a refused download left it unloaded", async () => {
    const services = createServicesWithStations();
    services.httpClient.setResponse("GROUP=starlink", 403);
    await renderApp(services);
    await pressControl("Layers");

    await pressControl("Starlink");

    expect(
      screen.getByText(/^Not loaded\. The service reported an error \(403\)\. Next try at/),
    ).toBeOnTheScreen();
  });
});

describe("the spacecraft sheet", () => {
  it("edge case 17: shows a pass that is under way as in progress", async () => {
    jest.setSystemTime(TEST_START_AT + 21 * MINUTE_MS);

    await openSheet(createServicesWithStations());

    expect(screen.getByText(/^Passing over you now, sets in the south-east/)).toBeOnTheScreen();
  });

  it("says so when there is no pass within 48 h", async () => {
    await openSheet(createServicesWithStations([createOmmRecord({ inclinationDeg: 5 })]));

    expect(screen.getByText("No visible pass in 48 h")).toBeOnTheScreen();
  });

  it("warns about elements older than 7 days", async () => {
    await openSheet(
      createServicesWithStations([createOmmRecord({ epochAt: TEST_START_AT - 8 * DAY_MS })]),
    );

    expect(screen.getByText(/more than 7 days old/)).toBeOnTheScreen();
  });

  it("asks for the location instead of claiming that there is no pass", async () => {
    const services = createServicesWithStations();
    services.location.permissions = { foreground: "denied", background: "denied" };

    await openSheet(services);

    expect(
      screen.getByText("Skyvane needs your location to find the next pass."),
    ).toBeOnTheScreen();
    expect(screen.queryByText("No visible pass in 48 h")).toBeNull();
  });

  it("keeps the camera on the station after Follow", async () => {
    await openSheet(createServicesWithStations());

    await pressControl("Follow");
    await advanceTime(10_000);

    expect(getDistanceKm(getMapCamera().center, listMapSpacecraft()[0])).toBeLessThan(10);
  });
});
