import { act, fireEvent, screen } from "@testing-library/react-native";
import { sgp4 } from "satellite.js";

import { FeedError } from "../../src/feeds/FeedError";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/models/time";
import { TEST_START_AT } from "../support/factories";
import { createOmmRecord, createServicesWithStations, setElements } from "../support/orbits";
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

jest.mock("satellite.js", () => {
  const library = jest.requireActual("satellite.js");
  return { ...library, sgp4: jest.fn(library.sgp4) };
});

const VISIBLE_RISE_AT = Date.parse("2027-01-11T10:27:21Z");

installFakeClock();

async function openSpaceTab(services = createServicesWithStations()) {
  await renderApp(services);
  await openTab("Space");
  return services;
}

describe("passes", () => {
  it("counts down to the next visible pass each second", async () => {
    await openSpaceTab();

    await advanceTime(2_000);

    expect(screen.getByLabelText("Rises in 8h 27m 20s")).toBeOnTheScreen();
  });

  it("edge case 18: labels the midday pass Daylight and the evening pass Visible", async () => {
    await openSpaceTab();

    expect(screen.getByLabelText(/ISS · 5[01]° up · 7 min\. Daylight\./)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        /ISS · 21° up · 5 min\. Visible\. Rises in the west, sets in the north/,
      ),
    ).toBeOnTheScreen();
  });

  it("switches to the pass in progress when the countdown ends", async () => {
    jest.setSystemTime(VISIBLE_RISE_AT - 2_000);
    await openSpaceTab();

    await advanceTime(3_000);

    expect(screen.getByText("Passing now")).toBeOnTheScreen();
  });

  it("counts down to the next pass when none is visible", async () => {
    await openSpaceTab(
      createServicesWithStations([createOmmRecord({ inclinationDeg: 28, nodeDeg: 25 })]),
    );

    expect(screen.getByText("Next pass")).toBeOnTheScreen();
    expect(screen.getByText(/^None of these passes is visible/)).toBeOnTheScreen();
  });

  it("lists a docked craft under its station", async () => {
    await openSpaceTab(
      createServicesWithStations([
        createOmmRecord(),
        createOmmRecord({ noradId: 100456, name: "CREW DRAGON 16" }),
      ]),
    );

    expect(screen.getByLabelText("Crew Dragon 16, Docked to ISS")).toBeOnTheScreen();
  });

  it("opens a station's sheet from its row", async () => {
    await openSpaceTab();

    await pressControl("ISS, International Space Station");

    expect(screen.getByLabelText("NORAD id: 25544")).toBeOnTheScreen();
  });

  it("runs no SGP4 for a pass in progress once another tab is shown", async () => {
    jest.setSystemTime(VISIBLE_RISE_AT + MINUTE_MS);
    await openSpaceTab();
    await openTab("Settings");
    sgp4.mockClear();

    await advanceTime(5_000);

    expect(sgp4).not.toHaveBeenCalled();
  });
});

describe("states", () => {
  it("shows a skeleton during the first download", async () => {
    const services = createServicesWithStations();
    services.httpClient.setResponse("GROUP=stations", () => new Promise(() => undefined));

    await openSpaceTab(services);

    expect(screen.getByLabelText("Loading orbits")).toBeOnTheScreen();
  });

  it("gives the reason for an HTTP error and offers no retry", async () => {
    const services = createServicesWithStations();
    services.httpClient.setResponse("GROUP=stations", 503);

    await openSpaceTab(services);

    expect(
      screen.getByText(/^The service reported an error \(503\)\. Next try at/),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText("Try again")).toBeNull();
  });

  it("loads on Try again after a connection failure", async () => {
    const services = createServicesWithStations();
    services.httpClient.setResponse("GROUP=stations", () =>
      Promise.reject(new FeedError("network", "No route")),
    );
    await openSpaceTab(services);
    setElements(services, "stations", [createOmmRecord()]);

    await pressControl("Try again");
    await advanceTime(1_000);

    expect(screen.getByText("Next visible pass")).toBeOnTheScreen();
  });

  it("keeps the passes when offline", async () => {
    const services = await openSpaceTab();

    await act(async () => services.network.setOnline(false));

    expect(screen.getByText("You're offline. Using orbits saved just now.")).toBeOnTheScreen();
    expect(screen.getByText("Next visible pass")).toBeOnTheScreen();
  });

  it("explains a refused location and still lists the stations", async () => {
    const services = createServicesWithStations();
    services.location.permissions = { foreground: "denied", background: "denied" };

    await openSpaceTab(services);

    expect(screen.getByText(/tell you when a space station passes over/)).toBeOnTheScreen();
    expect(screen.getByLabelText("ISS, International Space Station")).toBeOnTheScreen();
  });

  it("says so when no station passes within 48 h", async () => {
    await openSpaceTab(createServicesWithStations([createOmmRecord({ inclinationDeg: 5 })]));

    expect(screen.getByText("No visible pass in 48 h")).toBeOnTheScreen();
  });

  it("turns the layer on from the layer-off state", async () => {
    await openSpaceTab(createServicesWithStations(undefined, { layers: { spacecraft: false } }));

    await pressControl("Turn on spacecraft");

    expect(screen.getByText("Next visible pass")).toBeOnTheScreen();
  });

  it("warns about elements older than 7 days", async () => {
    await openSpaceTab(
      createServicesWithStations([createOmmRecord({ epochAt: TEST_START_AT - 8 * DAY_MS })]),
    );

    expect(screen.getByText(/more than 7 days old/)).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  it("schedules a notification 10 minutes before the pass", async () => {
    const { notifier } = await openSpaceTab();

    await pressControl("Remind me");

    const [reminder] = notifier.reminders.values();
    expect(reminder).toMatchObject({
      noradId: 25544,
      title: expect.stringMatching(/^ISS passes over at/),
    });
    expect(Math.abs(reminder.triggerAt - Date.parse("2027-01-11T10:17:21Z"))).toBeLessThan(2_000);
  });

  it("cancels the notification", async () => {
    const { notifier } = await openSpaceTab();
    await pressControl("Remind me");

    await pressControl("Cancel reminder");

    expect(notifier.reminders.size).toBe(0);
    expect(screen.getByLabelText("Remind me")).toBeOnTheScreen();
  });

  it("remembers a reminder after a relaunch whose new elements move the pass by 15 s", async () => {
    jest.setSystemTime(TEST_START_AT - 6 * HOUR_MS);
    const services = await openSpaceTab();
    const lastPassBell = screen.getAllByLabelText(/^Remind me: ISS/).at(-1);
    fireEvent.press(lastPassBell);
    await advanceTime(100);
    setElements(services, "stations", [createOmmRecord({ phaseDeg: 271 })]);
    jest.setSystemTime(TEST_START_AT + 7 * HOUR_MS);

    await relaunchApp(services);
    await openTab("Space");

    expect(services.httpClient.listRequestedUrls("GROUP=stations")).toHaveLength(2);
    expect(screen.getAllByLabelText(/^Cancel reminder: ISS/)).toHaveLength(1);
  });

  it("schedules nothing and offers settings when permission is refused", async () => {
    const { notifier, links } = await openSpaceTab();
    notifier.permission = "denied";

    await pressControl("Remind me");
    await pressControl("Open settings");

    expect(notifier.reminders.size).toBe(0);
    expect(links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("offers no reminder for a pass that starts within 10 minutes", async () => {
    jest.setSystemTime(VISIBLE_RISE_AT - 9 * MINUTE_MS);

    await openSpaceTab();

    expect(screen.getByLabelText("Starts within 10 min")).toBeDisabled();
  });
});
