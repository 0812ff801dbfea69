import { act, screen } from "@testing-library/react-native";

import { SIMULATED_USER } from "../../dev/scenarios";
import { getDestination } from "../../src/lib/geo/sphere";
import { createTestServices } from "../support/createTestServices";
import {
  createNearbyRecord,
  createServicesWithTraffic,
  setTraffic,
} from "../support/nearbyAircraft";
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

installFakeClock();

const PARKED_RECORD = createNearbyRecord({
  hex: "7c0002",
  flight: "JST7",
  alt_baro: "ground",
  distanceKm: 1,
});

async function renderOverhead(services) {
  await renderApp(services);
  await openTab("Overhead");
}

function listRowNames() {
  return screen
    .queryAllByRole("button", { name: /^\w+, .* away/ })
    .map((row) => row.props.accessibilityLabel.split(",")[0]);
}

describe("the list", () => {
  it("check 2: lists an aircraft 1 km away before one 2 km away that was reported earlier", async () => {
    const fartherRecord = createNearbyRecord({ distanceKm: 2 });
    const services = createServicesWithTraffic([fartherRecord]);
    await renderApp(services);
    await advanceTime(2_000);
    setTraffic(services, [
      fartherRecord,
      createNearbyRecord({ hex: "7c0002", flight: "JST7", distanceKm: 1 }),
    ]);
    await advanceTime(10_000);

    await openTab("Overhead");

    expect(listRowNames()).toEqual(["JST7", "QFA12"]);
  });

  it("shows the type, distance, altitude, trend and direction in a row", async () => {
    await renderOverhead(createServicesWithTraffic([createNearbyRecord({ baro_rate: 1_200 })]));

    expect(
      screen.getByLabelText(
        /^QFA12, Airbus A380.*, 4.2 km away, altitude 2,941 m, climbing. Look north-east, 35° up$/,
      ),
    ).toBeOnTheScreen();
  });

  it("uses miles and feet with imperial units", async () => {
    await renderOverhead(createServicesWithTraffic([createNearbyRecord()], { units: "imperial" }));

    expect(screen.getByText("1 in the air within 16 mi")).toBeOnTheScreen();
    expect(screen.getByLabelText(/2.6 mi away, altitude 9,650 ft/)).toBeOnTheScreen();
  });

  it.each([
    ["Emergency", { squawk: "7700" }],
    ["Military", { dbFlags: 1 }],
  ])("marks a row with the %s badge", async (badgeText, overrides) => {
    await renderOverhead(createServicesWithTraffic([createNearbyRecord(overrides)]));

    expect(screen.getByText(badgeText)).toBeOnTheScreen();
  });

  it("counts down to the closest approach between polls", async () => {
    const record = createNearbyRecord({
      bearingDeg: 281.3,
      distanceKm: 4.08,
      track: 90,
      gs: 194.4,
    });
    await renderOverhead(createServicesWithTraffic([record]));
    expect(screen.getByText("Passes 0.8 km from you in about 40 s")).toBeOnTheScreen();

    await advanceTime(5_000);

    expect(screen.getByText("Passes 0.8 km from you in about 35 s")).toBeOnTheScreen();
  });

  it("measures from the new position when the user moves", async () => {
    const services = createServicesWithTraffic([createNearbyRecord()]);
    await renderOverhead(services);

    await act(async () => services.location.moveTo(getDestination(SIMULATED_USER, 45, 6.2)));

    expect(screen.getByLabelText(/2.0 km away.*Look south-west, 56° up/)).toBeOnTheScreen();
  });

  it("mounts only the first rows of 300", async () => {
    const records = Array.from({ length: 300 }, (_, index) =>
      createNearbyRecord({ hex: `7c0${index + 100}`, distanceKm: 1 + index / 20 }),
    );

    await renderOverhead(createServicesWithTraffic(records));

    expect(screen.getByText("300 in the air within 25 km")).toBeOnTheScreen();
    expect(listRowNames()).toHaveLength(10);
  });
});

describe("filters", () => {
  it("adds an aircraft 40 km away when the radius becomes 50 km", async () => {
    await renderOverhead(createServicesWithTraffic([createNearbyRecord({ distanceKm: 40 })]));
    expect(listRowNames()).toEqual([]);

    await pressControl("50 km");

    expect(listRowNames()).toEqual(["QFA12"]);
  });

  it("keeps the radius after a relaunch", async () => {
    const services = createTestServices();
    await renderOverhead(services);
    await pressControl("5 km");

    await relaunchApp(services);
    await openTab("Overhead");

    expect(screen.getByRole("radio", { name: "5 km" })).toBeChecked();
  });

  it("edge case 3: describes a parked aircraft as on the ground, not overhead", async () => {
    await renderOverhead(createServicesWithTraffic([PARKED_RECORD]));

    expect(screen.getByText("0 in the air · 1 on the ground")).toBeOnTheScreen();
    expect(screen.getByText("On the ground, to the north-east")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Sky plot: JST7/)).toBeNull();
  });

  it("hides a parked aircraft with Airborne only", async () => {
    await renderOverhead(createServicesWithTraffic([PARKED_RECORD, createNearbyRecord()]));

    await pressControl("Airborne only");

    expect(listRowNames()).toEqual(["QFA12"]);
  });

  it("lists civil aircraft again after Show all in military-only mode", async () => {
    const militaryRecord = createNearbyRecord({
      hex: "7cf800",
      flight: "ASY1",
      dbFlags: 1,
      distanceKm: 9,
    });
    await renderOverhead(
      createServicesWithTraffic([militaryRecord, createNearbyRecord()], {
        layers: { militaryOnly: true },
      }),
    );
    expect(listRowNames()).toEqual(["ASY1"]);

    await pressControl("Show all");

    expect(listRowNames()).toEqual(["QFA12", "ASY1"]);
  });
});

describe("states", () => {
  it("check 12: explains a denied location and opens system settings", async () => {
    const services = createTestServices({ scenarioId: "location-denied" });
    await renderOverhead(services);
    expect(screen.getByText(/needs your location to list the aircraft near you/)).toBeOnTheScreen();

    await pressControl("Open settings");

    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("shows a skeleton until the first response", async () => {
    const services = createTestServices();
    services.httpClient.setResponse("adsb.fi", () => new Promise(() => undefined));

    await renderOverhead(services);

    expect(screen.getByLabelText("Loading aircraft")).toBeOnTheScreen();
  });

  it("offers the next radius for an empty sky", async () => {
    await renderOverhead(createTestServices());

    await pressControl("Widen to 50 km");

    expect(screen.getByText("Nothing in the air within 50 km")).toBeOnTheScreen();
  });

  it("offers the map for an empty sky at the widest radius", async () => {
    await renderOverhead(createTestServices({ settings: { overheadRadiusKm: 100 } }));

    await pressControl("Open the map");

    expect(screen.getByLabelText("Map tab")).toBeSelected();
  });

  it("names the military filter when it leaves no rows", async () => {
    await renderOverhead(createTestServices({ settings: { layers: { militaryOnly: true } } }));

    expect(screen.getByText("No military aircraft within 25 km")).toBeOnTheScreen();
  });

  it("turns the aircraft layer on from the list", async () => {
    await renderOverhead(
      createServicesWithTraffic([createNearbyRecord()], { layers: { aircraft: false } }),
    );

    await pressControl("Show aircraft");

    expect(listRowNames()).toEqual(["QFA12"]);
  });

  it("reports failing providers instead of an empty sky", async () => {
    const services = createTestServices();
    services.httpClient.setResponse("adsb.", 503);

    await renderOverhead(services);
    await advanceTime(3_000);

    expect(screen.getByText("Couldn't load aircraft")).toBeOnTheScreen();
    expect(screen.queryByText(/in the air/)).toBeNull();
  });

  it("keeps the rows and gives their age when the data is delayed", async () => {
    const services = createServicesWithTraffic([createNearbyRecord()]);
    await renderOverhead(services);
    services.httpClient.setResponse("adsb.fi", 503);
    services.httpClient.setResponse("adsb.lol", 503);

    await advanceTime(35_000);

    expect(screen.getByText("Data delayed. Last updated 35s ago.")).toBeOnTheScreen();
    expect(listRowNames()).toEqual(["QFA12"]);
  });

  it("reports being offline instead of an empty sky", async () => {
    const services = createTestServices();
    services.network.setOnline(false);

    await renderOverhead(services);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it("stops saying where to look after 50 s offline", async () => {
    const services = createServicesWithTraffic([createNearbyRecord()]);
    await renderOverhead(services);
    await act(async () => services.network.setOnline(false));

    await advanceTime(50_000);

    expect(screen.getByText("You're offline. Last updated 50s ago.")).toBeOnTheScreen();
    expect(screen.getByText("Last seen to the north-east")).toBeOnTheScreen();
  });
});
