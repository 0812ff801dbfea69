import { screen } from "@testing-library/react-native";

import { createUsgsBody } from "../../dev/fakes/incidents/usgs";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { USGS_URL } from "../../src/feeds/incidents/usgsSource";
import {
  openAlertsScreen,
  publishAndPoll,
  renderWithBaseline,
  tapNotification,
  waitForCheck,
} from "../support/alertFlows";
import { getPointNorth, listNotifiedIds } from "../support/alerts";
import { installFakeClock, pressControl, setAppState } from "../support/renderApp";

installFakeClock();

async function renderAlertsScreen(settings = {}, prepare = undefined) {
  const services = await renderWithBaseline(settings, prepare);
  await openAlertsScreen();
  return services;
}

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

describe("status", () => {
  it("shows working alerts with the last check, the position's age and the radius", async () => {
    await renderAlertsScreen();

    expectTexts("Alerts are on", "Last checked just now", "Position updated just now", "25 km");
  });

  it.each([
    [
      "Notifications are off",
      "Alerts can't reach you",
      ({ notifier }) => (notifier.permission = "denied"),
    ],
    [
      "Serious warnings are blocked",
      "Alerts can't reach you",
      ({ notifier }) => (notifier.blockedChannels = ["serious"]),
    ],
    [
      "No location to watch",
      "Alerts can't reach you",
      ({ location }) => (location.permissions = { foreground: "denied", background: "denied" }),
    ],
    [
      "Alerts won't follow you",
      "Alerts are limited",
      ({ location }) => (location.permissions = { foreground: "granted", background: "denied" }),
    ],
    [
      "Only while Skyvane is open",
      "Alerts are limited",
      ({ backgroundScheduler }) => (backgroundScheduler.isRestricted = true),
    ],
  ])("shows %j after that change in system settings", async (summary, heading, changeSettings) => {
    const services = await renderAlertsScreen();

    await setAppState("background");
    changeSettings(services);
    await setAppState("active");

    expectTexts(heading, summary);
  });

  it("names a local feed that fails", async () => {
    const services = await renderAlertsScreen();

    await publishAndPoll(services, NSW_RFS_URL, 503);

    expectTexts("Alerts are limited", "NSW RFS not updating");
  });

  it("says when no local agency covers the user", async () => {
    await renderAlertsScreen({}, ({ location }) => location.moveTo({ lat: 40.4, lon: -3.7 }));

    expectTexts("Alerts are limited", "No local agency");
  });

  it("says when the background task could not be registered", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);

    await renderAlertsScreen({}, ({ backgroundScheduler }) => {
      backgroundScheduler.register = () => Promise.reject(new Error("Restricted"));
    });

    expectTexts("Only while Skyvane is open");
    warn.mockRestore();
  });
});

describe("remedies", () => {
  it("opens system settings for refused notifications", async () => {
    const services = await renderAlertsScreen(
      {},
      ({ notifier }) => (notifier.permission = "denied"),
    );

    await pressControl("Open settings");

    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("prompts for background location while the system allows it", async () => {
    await renderAlertsScreen(
      {},
      ({ location }) => (location.permissions.background = "undetermined"),
    );

    await pressControl("Allow all the time");

    expectTexts("Alerts are on");
  });
});

describe("switches", () => {
  it("prompts for notifications and registers the task when alerts are turned on", async () => {
    const services = await renderAlertsScreen(
      { alertsOn: false },
      ({ notifier }) => (notifier.permission = "undetermined"),
    );

    await pressControl("Nearby alerts");
    await waitForCheck();

    expectTexts("Alerts are on");
    expect(services.backgroundScheduler.isRegistered).toBe(true);
  });

  it("unregisters the task when alerts are turned off", async () => {
    const services = await renderAlertsScreen();

    await pressControl("Nearby alerts");

    expectTexts("Alerts are off");
    expect(services.backgroundScheduler.isRegistered).toBe(false);
  });

  it("silences a feed that is switched off", async () => {
    const services = await renderAlertsScreen();

    await pressControl("USGS");
    await publishAndPoll(services, USGS_URL, createUsgsBody([{ id: "us1", ...getPointNorth(12) }]));

    expect(listNotifiedIds(services)).toEqual([]);
  });
});

describe("test alert", () => {
  it("is sent on the serious channel", async () => {
    const { notifier } = await renderAlertsScreen();

    await pressControl("Send a test alert");

    expect(notifier.summaries).toMatchObject([{ title: "Test alert", channel: "serious" }]);
  });

  it("explains why it cannot be shown", async () => {
    await renderAlertsScreen({}, ({ notifier }) => (notifier.permission = "denied"));

    await pressControl("Send a test alert");

    expectTexts("The test alert can't be shown. Allow notifications first.");
  });

  it("opens the Alerts screen when tapped", async () => {
    const services = await renderWithBaseline();

    await tapNotification(services, { kind: "alert-settings" });

    expectTexts("Alerts are on", "The test alert reached you.");
  });
});
