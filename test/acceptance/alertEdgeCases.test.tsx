import { screen } from "@testing-library/react-native";

import { createGeonetQuakesBody } from "../../dev/fakes/incidents/geonet";
import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { createNwsBody, createNwsZoneBody } from "../../dev/fakes/incidents/nws";
import { createUsgsBody } from "../../dev/fakes/incidents/usgs";
import { createVicEmvBody } from "../../dev/fakes/incidents/vicEmv";
import { GEONET_QUAKES_URL } from "../../src/feeds/incidents/geonetSource";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { NWS_URL } from "../../src/feeds/incidents/nws/nwsSource";
import { USGS_URL } from "../../src/feeds/incidents/usgsSource";
import { VIC_EMV_URL } from "../../src/feeds/incidents/vicEmvSource";
import { getDestination } from "../../src/lib/geo/sphere";
import { HOUR_MS } from "../../src/models/time";
import {
  openAlertsScreen,
  publishAndPoll,
  renderWithBaseline,
  tapNotification,
  waitForCheck,
} from "../support/alertFlows";
import {
  ALBURY,
  createBandRing,
  getPointNorth,
  listNotifiedIds,
  runBackgroundCheck,
} from "../support/alerts";
import { createTestServices, recreateServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import { installFakeClock, renderApp } from "../support/renderApp";

installFakeClock();

const SALT_LAKE_CITY = { lat: 40.66, lon: -111.92 };
const WELLINGTON = { lat: -41.29, lon: 174.78 };
const ZONE_PATH = "/zones/fire/UTZ901";

function renderAt(position) {
  return renderWithBaseline({}, ({ location }) => location.moveTo(position));
}

function listBodies({ notifier }) {
  return notifier.notifications.map(({ body }) => body);
}

function publishFire(services, overrides) {
  return publishAndPoll(
    services,
    NSW_RFS_URL,
    createNswRfsBody([{ id: 1, ...getPointNorth(40), ...overrides }]),
  );
}

it.each([
  ["with", "NEW.KSLC.WI.Y.0001", "CON.KSLC.WI.Y.0001"],
  ["without", undefined, undefined],
])(
  "edge case 8: an NWS update %s a VTEC code does not notify again",
  async (_name, vtec, updatedVtec) => {
    const services = await renderAt(SALT_LAKE_CITY);
    const advisory = { event: "Wind Advisory", ring: createBandRing(-5, 5, SALT_LAKE_CITY) };
    const update = { id: "B", vtec: updatedVtec, messageType: "Update", references: ["A"] };

    await publishAndPoll(services, NWS_URL, createNwsBody([{ ...advisory, id: "A", vtec }]));
    await publishAndPoll(services, NWS_URL, createNwsBody([{ ...advisory, ...update }]));

    expect(services.notifier.notifications).toHaveLength(1);
  },
);

describe("edge case 9: one earthquake with several ids", () => {
  async function renderWithRenamedQuake() {
    const services = await renderWithBaseline();
    const quake = { ...getPointNorth(12), time: TEST_START_AT };
    await publishAndPoll(services, USGS_URL, createUsgsBody([{ ...quake, id: "us1" }]));
    const renamedQuake = { ...quake, id: "ci2", ids: ["us1", "ci2"], magnitude: 3.3 };
    await publishAndPoll(services, USGS_URL, createUsgsBody([renamedQuake]));
    return services;
  }

  it("notifies once when its id changes", async () => {
    expect(listNotifiedIds(await renderWithRenamedQuake())).toEqual(["usgs:us1"]);
  });

  it("opens the current report from the earlier notification", async () => {
    const services = await renderWithRenamedQuake();

    await tapNotification(services, { kind: "incident", incidentId: "usgs:us1" });

    expect(screen.getByRole("heading", { name: /^M 3\.3/ })).toBeOnTheScreen();
  });

  it("notifies once when GeoNet and then USGS report it", async () => {
    const services = await renderAt(WELLINGTON);
    const geonetQuake = { id: "2027p1", ...getPointNorth(12, WELLINGTON), time: TEST_START_AT };
    const usgsQuake = { id: "us1", ...getPointNorth(18, WELLINGTON), time: TEST_START_AT + 2_000 };

    await publishAndPoll(services, GEONET_QUAKES_URL, createGeonetQuakesBody([geonetQuake]));
    await publishAndPoll(services, USGS_URL, createUsgsBody([usgsQuake]));

    expect(listNotifiedIds(services)).toEqual(["geonet:quake-2027p1"]);
  });
});

it.each([
  ["its zone", createNwsZoneBody(createBandRing(-5, 5, SALT_LAKE_CITY))],
  ["its counties when the zone request fails", 503],
])(
  "edge case 10: a warning without geometry notifies once from %s",
  async (_name, zoneResponse) => {
    const services = await renderAt(SALT_LAKE_CITY);
    services.httpClient.setResponse(ZONE_PATH, zoneResponse);
    const body = createNwsBody([{ id: "A", vtec: "NEW.KSLC.FW.W.0001" }]);

    await publishAndPoll(services, NWS_URL, body);
    await publishAndPoll(services, NWS_URL, body);

    expect(listBodies(services)).toEqual([
      expect.stringMatching(/ · You are inside this area · NWS$/),
    ]);
  },
);

describe("edge case 11: a fire is measured from its edge", () => {
  it("notifies with the distance to the edge, not to the origin", async () => {
    const services = await renderWithBaseline();

    await publishFire(services, { ring: createBandRing(3, 45) });

    expect(listBodies(services)).toEqual(["Advice · 3.0 km north of you · NSW RFS"]);
  });

  it("notifies once when a known fire's edge moves from 30 km to 10 km", async () => {
    const services = await renderWithBaseline();

    for (const edgeKm of [30, 10, 9]) {
      await publishFire(services, { level: "Watch and Act", ring: createBandRing(edgeKm, 45) });
    }

    expect(listBodies(services)).toEqual(["Watch and Act · 10 km north of you · NSW RFS"]);
  });

  it("notifies a user in Albury of a Victorian fire 8 km away", async () => {
    const services = await renderAt(ALBURY);
    const fire = { id: "ESTA:1", ...getDestination(ALBURY, 180, 8) };

    await publishAndPoll(services, VIC_EMV_URL, createVicEmvBody([fire]));

    expect(listNotifiedIds(services)).toEqual(["vic-emv:ESTA:1"]);
  });

  it("notifies once when a known fire rises from Advice to Emergency Warning", async () => {
    const body = createNswRfsBody([{ id: 1, ...getPointNorth(5) }]);
    const services = await renderWithBaseline({}, ({ httpClient }) =>
      httpClient.setResponse(NSW_RFS_URL, body),
    );

    await publishFire(services, { level: "Emergency Warning", ...getPointNorth(5) });
    await publishFire(services, { level: "Emergency Warning", ...getPointNorth(5) });

    expect(listBodies(services)).toEqual([
      "Upgraded: Emergency Warning · 5.0 km north of you · NSW RFS",
    ]);
  });
});

describe("edge case 12: background checks stopped 9 hours ago", () => {
  async function launchAfterNineHours(prepare) {
    const services = createTestServices({ settings: { alertsOn: true } });
    await runBackgroundCheck(services, 0);
    jest.setSystemTime(Date.now() + 9 * HOUR_MS + 60_000);
    prepare?.(services);
    await renderApp(recreateServices(services));
    await waitForCheck();
    return services;
  }

  it("notifies at the next launch instead of taking a new baseline", async () => {
    const body = createNswRfsBody([{ id: 1, ...getPointNorth(5) }]);

    const services = await launchAfterNineHours(({ httpClient }) =>
      httpClient.setResponse(NSW_RFS_URL, body),
    );

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });

  it("still reports the gap after the launch has completed a check", async () => {
    await launchAfterNineHours();

    await openAlertsScreen();

    expect(screen.getByText(/^Nothing was checked for 9 h/)).toBeOnTheScreen();
  });

  it("shows the time of the last check and the limitation", async () => {
    await launchAfterNineHours(({ network }) => network.setOnline(false));

    await openAlertsScreen();

    expect(screen.getByText("Last checked 9 h ago")).toBeOnTheScreen();
    expect(screen.getByText(/Swiping Skyvane away can stop checks/)).toBeOnTheScreen();
  });
});
