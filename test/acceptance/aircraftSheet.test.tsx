import { act, screen } from "@testing-library/react-native";

import { getMapCamera, moveCamera, pressMarker } from "../support/mapControls";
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
  renderApp,
  setAppState,
} from "../support/renderApp";

installFakeClock();

async function openSheet(overrides = {}, settings = {}) {
  const services = createServicesWithTraffic([createNearbyRecord(overrides)], settings);
  await renderApp(services);
  await openTab("Overhead");
  await pressControl(/^QFA12, .* away/);
  return services;
}

function expectFields(labels) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe("opening", () => {
  it("opens over the map from a row", async () => {
    await openSheet();

    expect(screen.getByLabelText("Map tab")).toBeSelected();
    expect(screen.getByText("Look north-east, 35° up · 4.2 km away")).toBeOnTheScreen();
  });

  it("centres the map on the aircraft of the row", async () => {
    await openSheet({ lat: -33.8, lon: 151.05 });

    expect(getMapCamera().center).toEqual({ lat: -33.8, lon: 151.05 });
  });

  it("opens from a map marker", async () => {
    await renderApp(createServicesWithTraffic([createNearbyRecord()]));

    await pressMarker({ hex: "7c6b2d" });

    expectFields(["Registration: VH-OQA"]);
  });

  it("closes with its close button", async () => {
    await openSheet();

    await pressControl("Close");

    expect(screen.queryByLabelText("Photos of this aircraft")).toBeNull();
  });
});

describe("fields", () => {
  it("shows every field of the aircraft", async () => {
    await openSheet({ gs: 250, baro_rate: 1_200 });

    expectFields([
      "Callsign: QFA12",
      "ICAO hex: 7C6B2D",
      "Registration: VH-OQA",
      "Type code: A388",
      "Manufacturer: Airbus",
      "Model: A380-800",
      "Operator: Qantas",
      "Altitude: 2,941 m",
      "Ground speed: 463 km/h",
      "Climb rate: +366 m/min",
      "Heading: 87° E",
      "Squawk: 3021",
    ]);
  });

  it("uses feet and knots with imperial units", async () => {
    await openSheet({ gs: 250, baro_rate: -640 }, { units: "imperial" });

    expectFields(["Altitude: 9,650 ft", "Ground speed: 250 kt", "Climb rate: −640 ft/min"]);
  });

  it("shows a dash for each missing field", async () => {
    const missing = undefined;
    await openSheet({
      r: missing,
      t: missing,
      alt_baro: missing,
      baro_rate: missing,
      track: missing,
      squawk: missing,
    });

    expectFields(
      ["Registration", "Model", "Altitude", "Ground speed", "Climb rate", "Heading", "Squawk"].map(
        (label) => `${label}: —`,
      ),
    );
  });

  it.each([
    ["ground", "On ground"],
    [0, "0 m"],
  ])("edge case 3: shows the altitude %s as %s", async (altitude, expected) => {
    await openSheet({ alt_baro: altitude });

    expectFields([`Altitude: ${expected}`]);
  });

  it("shows the emergency badge and the meaning of squawk 7600", async () => {
    await openSheet({ squawk: "7600" });

    expect(screen.getByText("Emergency")).toBeOnTheScreen();
    expectFields(["Squawk: 7600 · Radio failure"]);
  });

  it("shows the closest approach of an approaching aircraft", async () => {
    await openSheet({ bearingDeg: 281.3, distanceKm: 4.08, track: 90, gs: 194.4 });

    expect(screen.getByText("Passes 0.8 km from you in about 40 s")).toBeOnTheScreen();
  });
});

describe("live data", () => {
  it("shows the altitude of the next poll", async () => {
    const services = await openSheet({ alt_baro: 5_000 }, { units: "imperial" });
    setTraffic(services, [createNearbyRecord({ alt_baro: 6_000 })]);

    await advanceTime(10_000);

    expectFields(["Altitude: 6,000 ft"]);
  });

  it("graphs the altitudes seen so far", async () => {
    const services = await openSheet({ alt_baro: 5_000 }, { units: "imperial" });
    setTraffic(services, [createNearbyRecord({ alt_baro: 6_000 })]);

    await advanceTime(10_000);

    expectFields([/^Altitude graph: Between 5,000 ft and 6,000 ft over/]);
  });

  it("keeps the last values, with their age, when the signal is lost", async () => {
    const services = await openSheet();
    setTraffic(services, []);

    await advanceTime(75_000);

    expect(screen.getByText("Signal lost")).toBeOnTheScreen();
    expect(screen.getByText(/These values are from 1 min ago/)).toBeOnTheScreen();
    expect(screen.getByText("Last seen to the north-east · 4.2 km away")).toBeOnTheScreen();
    expectFields(["Altitude: 2,941 m"]);
  });

  it("is live again when the signal returns", async () => {
    const services = await openSheet();
    setTraffic(services, []);
    await advanceTime(75_000);
    setTraffic(services, [createNearbyRecord()]);

    await advanceTime(10_000);

    expect(screen.queryByText("Signal lost")).toBeNull();
  });

  it("asks for the location instead of saying where to look once it is revoked", async () => {
    const services = await openSheet();
    await setAppState("background");
    services.location.permissions = { foreground: "denied", background: "denied" };

    await setAppState("active");

    expect(
      screen.getByText("Skyvane needs your location to tell you where to look."),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Look north-east/)).toBeNull();
  });
});

describe("actions", () => {
  it("check 5: opens a photo search for the registration", async () => {
    const services = await openSheet();

    await pressControl("Photos of this aircraft");

    expect(services.links.openWebPage).toHaveBeenCalledWith(
      "https://www.planespotters.net/photos/reg/VH-OQA",
    );
  });

  it("disables photos offline and gives the reason", async () => {
    const services = await openSheet();

    await act(async () => services.network.setOnline(false));

    expect(screen.getByLabelText("Photos of this aircraft")).toBeDisabled();
    expect(screen.getByText(/Photos need a connection/)).toBeOnTheScreen();
  });

  it("turns Follow on and off", async () => {
    await openSheet();

    await pressControl("Follow");
    expect(screen.getByLabelText("Follow")).toBeSelected();
    await pressControl("Follow");

    expect(screen.getByLabelText("Follow")).not.toBeSelected();
  });

  it("moves the map with a followed aircraft", async () => {
    const services = await openSheet();
    await pressControl("Follow");
    setTraffic(services, [createNearbyRecord({ lat: -33.85, lon: 151.2 })]);

    await advanceTime(11_000);

    expect(getMapCamera().center).toEqual({ lat: -33.85, lon: 151.2 });
  });

  it("stops following when the user pans", async () => {
    await openSheet();
    await pressControl("Follow");

    await moveCamera({ center: { lat: -34, lon: 151 } });

    expect(screen.getByLabelText("Follow")).not.toBeSelected();
  });

  it("links the credit to adsb.fi", async () => {
    const services = await openSheet();

    await pressControl(/receivers of adsb.fi/);

    expect(services.links.openWebPage).toHaveBeenCalledWith("https://adsb.fi");
  });
});
