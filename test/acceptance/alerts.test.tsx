import { act, screen } from "@testing-library/react-native";

import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { createUsgsBody } from "../../dev/fakes/incidents/usgs";
import { createVicEmvBody } from "../../dev/fakes/incidents/vicEmv";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { USGS_URL } from "../../src/feeds/incidents/usgsSource";
import { VIC_EMV_URL } from "../../src/feeds/incidents/vicEmvSource";
import { runBackgroundAlertCheck } from "../../src/polling/runBackgroundAlertCheck";
import {
  publishAndPoll,
  renderWithBaseline,
  tapNotification,
  waitForCheck,
} from "../support/alertFlows";
import {
  getPointNorth,
  HOME,
  listNotifiedIds,
  POLL_INTERVAL_MS,
  runBackgroundCheck,
} from "../support/alerts";
import { createTestServices, recreateServices } from "../support/createTestServices";
import { installFakeClock, openTab, renderApp, setAppState } from "../support/renderApp";

installFakeClock();

const QUAKE_TITLE = "M 3.1 - 5 km N of Wattle Gully";
const QUAKE_TARGET = { kind: "incident", incidentId: "usgs:us1" };

function createQuakeBody(distanceKm) {
  return createUsgsBody([{ id: "us1", ...getPointNorth(distanceKm) }]);
}

function getSheetTitle(title) {
  return screen.getByRole("heading", { name: title });
}

describe("in the foreground", () => {
  it("check 6: a quake 12 km away sends one notification", async () => {
    const services = await renderWithBaseline();

    await publishAndPoll(services, USGS_URL, createQuakeBody(12));
    await publishAndPoll(services, USGS_URL, createQuakeBody(12));

    expect(services.notifier.notifications).toEqual([
      {
        title: QUAKE_TITLE,
        body: "Magnitude 3.1 · 12 km north of you · USGS",
        incidentId: "usgs:us1",
        channel: "ordinary",
      },
    ]);
  });

  it("check 6: tapping the notification opens that incident's detail", async () => {
    const services = await renderWithBaseline();
    await publishAndPoll(services, USGS_URL, createQuakeBody(12));
    await openTab("Settings");

    await tapNotification(services, QUAKE_TARGET);

    expect(screen.getByLabelText("Map tab")).toBeSelected();
    expect(getSheetTitle(QUAKE_TITLE)).toBeOnTheScreen();
  });

  it("check 7: a quake 40 km away sends no notification", async () => {
    const services = await renderWithBaseline();

    await publishAndPoll(services, USGS_URL, createQuakeBody(40));

    expect(screen.getByText(QUAKE_TITLE)).toBeOnTheScreen();
    expect(services.notifier).toMatchObject({ notifications: [], summaries: [] });
  });

  it("sends nothing for what the first fetch lists", async () => {
    const services = await renderWithBaseline({}, ({ httpClient }) =>
      httpClient.setResponse(USGS_URL, createQuakeBody(12)),
    );

    await publishAndPoll(services, USGS_URL, createQuakeBody(12));

    expect(listNotifiedIds(services)).toEqual([]);
  });

  it("notifies for a feed that is hidden on the map", async () => {
    const services = await renderWithBaseline({ layers: { usgs: false } });

    await publishAndPoll(services, USGS_URL, createQuakeBody(12));

    expect(listNotifiedIds(services)).toEqual(["usgs:us1"]);
  });

  it("delivers a waiting alert when notifications are allowed in system settings", async () => {
    const services = await renderWithBaseline();
    services.notifier.permission = "denied";
    await publishAndPoll(services, USGS_URL, createQuakeBody(12));

    await setAppState("background");
    services.notifier.permission = "granted";
    await setAppState("active");

    expect(listNotifiedIds(services)).toEqual(["usgs:us1"]);
  });

  it("notifies when the user moves into the range of a serious incident", async () => {
    const services = await renderWithBaseline();
    const fire = { id: 1, level: "Watch and Act", ...getPointNorth(60) };
    await publishAndPoll(services, NSW_RFS_URL, createNswRfsBody([fire]));

    await act(async () => services.location.moveTo(getPointNorth(40)));
    await waitForCheck();

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });
});

describe("taps", () => {
  async function createServicesWithBackgroundAlert() {
    const services = createTestServices({ settings: { alertsOn: true } });
    await runBackgroundCheck(services);
    services.httpClient.setResponse(USGS_URL, createQuakeBody(12));
    await runBackgroundCheck(services);
    return services;
  }

  it("check 6: a background notification opens its detail from a cold start", async () => {
    const services = await createServicesWithBackgroundAlert();
    services.notifier.launchTarget = QUAKE_TARGET;

    await renderApp(recreateServices(services));

    expect(getSheetTitle(QUAKE_TITLE)).toBeOnTheScreen();
  });

  it("opens the detail from a cold start before the incident cache has loaded", async () => {
    const services = await createServicesWithBackgroundAlert();
    const { fileStorage } = services;
    const getItem = fileStorage.getItem.bind(fileStorage);
    fileStorage.getItem = (key) =>
      key.startsWith("incidents.") ? new Promise(() => undefined) : getItem(key);
    services.notifier.launchTarget = QUAKE_TARGET;

    await renderApp(recreateServices(services));

    expect(getSheetTitle(QUAKE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText("No longer listed")).toBeNull();
  });

  it("opens the detail of what the background task found while the app was suspended", async () => {
    const services = await renderWithBaseline();
    await setAppState("background");
    services.httpClient.setResponse(USGS_URL, createQuakeBody(12));
    jest.setSystemTime(Date.now() + POLL_INTERVAL_MS);
    await act(async () => {
      void runBackgroundAlertCheck({ ...services });
      await jest.advanceTimersByTimeAsync(1_000);
    });

    await tapNotification(services, QUAKE_TARGET);
    await setAppState("active");
    await waitForCheck();

    expect(getSheetTitle(QUAKE_TITLE)).toBeOnTheScreen();
    expect(listNotifiedIds(services)).toEqual(["usgs:us1"]);
  });

  it("marks an incident that has ended as no longer listed", async () => {
    const services = await renderWithBaseline();
    await publishAndPoll(services, USGS_URL, createQuakeBody(12));
    await publishAndPoll(services, USGS_URL, createUsgsBody([]));

    await tapNotification(services, QUAKE_TARGET);

    expect(getSheetTitle(QUAKE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText("No longer listed")).toBeOnTheScreen();
  });

  it("opens the current issue of a warning that was re-issued", async () => {
    const services = await renderWithBaseline({ savedLocations: [HOME] });
    const warning = { level: "Emergency Warning", ...getPointNorth(3, HOME) };
    await publishAndPoll(services, VIC_EMV_URL, createVicEmvBody([{ ...warning, id: 1 }]));
    const reissue = { ...warning, id: 2, status: "Take Shelter Now" };
    await publishAndPoll(services, VIC_EMV_URL, createVicEmvBody([reissue]));

    await tapNotification(services, { kind: "incident", incidentId: "vic-emv:1" });

    expect(screen.getByLabelText("Status: Take Shelter Now")).toBeOnTheScreen();
  });

  it("opens the Incidents tab from a summary", async () => {
    const services = await renderWithBaseline();

    await tapNotification(services, { kind: "incident-list" });

    expect(screen.getByLabelText("Incidents tab")).toBeSelected();
  });

  it("opens a spacecraft's sheet from a pass reminder that launches the app", async () => {
    const services = createTestServices({ scenarioId: "default" });
    services.notifier.launchTarget = { kind: "spacecraft", noradId: 25544 };

    await renderApp(services);
    await waitForCheck();

    expect(screen.getByLabelText(/^NORAD id: 25544/i)).toBeOnTheScreen();
  });
});
