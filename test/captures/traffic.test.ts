// Measures an hour of requests from a fresh install. Real responses supply the bytes, both as
// captured and after gzip; headers and map tiles are not counted.
import { gzipSync } from "node:zlib";

import { HOUR_MS, MINUTE_MS } from "../../src/models/time";
import { runBackgroundCheck } from "../support/alerts";
import { readCapture } from "../support/captures";
import { createTestServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import { startRuntime } from "../support/startRuntime";
import { CAPTURES } from "./incidentCaptures";

const QUEENSLAND_HOST = "publiccontent-gis-psba-qld-gov-au.s3.amazonaws.com";

// With the saved locations, Canberra selects every agency.
const CANBERRA = { lat: -35.28, lon: 149.13 };
const SAVED_LOCATIONS = [
  { id: "1", name: "Brisbane", lat: -27.47, lon: 153.03 },
  { id: "2", name: "Perth", lat: -31.95, lon: 115.86 },
  { id: "3", name: "Salt Lake City", lat: 40.76, lon: -111.89 },
  { id: "4", name: "London", lat: 51.51, lon: -0.13 },
  { id: "5", name: "Wellington", lat: -41.29, lon: 174.78 },
];

/** By host, the name of its entry in `CAPTURES`. */
const ORDINARY_DAY = {
  "www.gdacs.org": "gdacs-30-days",
  "earthquake.usgs.gov": "usgs-2.5",
  "eonet.gsfc.nasa.gov": "eonet-open",
  "esa.act.gov.au": "act-ambulance-and-test",
  "www.rfs.nsw.gov.au": "nsw-quiet",
  "emergency.vic.gov.au": "vic-quiet",
  [QUEENSLAND_HOST]: "qld",
  "api.emergency.wa.gov.au": "wa",
  "api.weather.gov": "nws-july",
  "environment.data.gov.uk": "uk-ea",
  "api.geonet.org.nz": "geonet-2019",
};

const FIRE_SEASON = { "www.rfs.nsw.gov.au": "nsw-fire-season", "emergency.vic.gov.au": "vic-1034" };

const OTHER_CAPTURES = {
  "adsb.fi": "adsb-lol/point-jfk-2026-08-20.json",
  "open-meteo.com": "open-meteo/current-copenhagen-2026-10-31.json",
  "GROUP=stations": "celestrak/stations-2027-01-02.json",
  "GROUP=visual": "celestrak/visual-2026-10-29.json",
  "GROUP=gps-ops": "celestrak/gps-ops-2027-01-02.json",
};

/** Answers with captures, and returns the list of `{ host, body }` that it fills. */
function serveCaptures(httpClient, captureNamesByHost) {
  for (const [urlSubstring, capturePath] of Object.entries(OTHER_CAPTURES)) {
    httpClient.setResponse(urlSubstring, readCapture(capturePath));
  }
  for (const [host, name] of Object.entries(captureNamesByHost)) {
    const responses = Object.entries(CAPTURES[name].responses());
    httpClient.setResponse(host, (url) => {
      const response = responses.find(([urlSubstring]) => url.includes(urlSubstring))?.[1] ?? "";
      return typeof response === "string" ? response : response(url);
    });
  }
  const transfers = [];
  const getText = httpClient.getText.bind(httpClient);
  jest.spyOn(httpClient, "getText").mockImplementation(async (request) => {
    const body = await getText(request);
    // A flood area is looked up once and cached, and no capture has the size of one lookup.
    if (!request.url.includes("/floodAreas"))
      transfers.push({ host: new URL(request.url).host, body });
    return body;
  });
  return transfers;
}

/** Returns, by host: the request count, the megabytes, and the megabytes after gzip. */
function summarizeTransfers(transfers) {
  const hosts = new Set(transfers.map(({ host }) => host));
  const rows = [...hosts].map((host) => {
    const bodies = transfers.filter((item) => item.host === host).map(({ body }) => body);
    const sumMegabytes = (encode) =>
      Number((bodies.reduce((sum, body) => sum + encode(body).length, 0) / 1e6).toFixed(2));
    return [host, [bodies.length, sumMegabytes(Buffer.from), sumMegabytes(gzipSync)]];
  });
  return Object.fromEntries(rows);
}

function createServices(settings) {
  const services = createTestServices({ settings: { alertsOn: true, ...settings } });
  services.location.moveTo(CANBERRA);
  return services;
}

async function measureForegroundHour(captureNamesByHost, settings) {
  const services = createServices(settings);
  const transfers = serveCaptures(services.httpClient, captureNamesByHost);
  const { stores } = await startRuntime(services);
  stores.map.setState({ isVisible: true });
  await jest.advanceTimersByTimeAsync(HOUR_MS - 1);
  return summarizeTransfers(transfers);
}

async function measureBackgroundHour(captureNamesByHost, settings) {
  const services = createServices(settings);
  const transfers = serveCaptures(services.httpClient, captureNamesByHost);
  for (let checkIndex = 0; checkIndex < 4; checkIndex += 1) {
    await runBackgroundCheck(services, 15 * MINUTE_MS);
  }
  return summarizeTransfers(transfers);
}

beforeEach(() => jest.useFakeTimers({ now: TEST_START_AT }));
afterEach(() => jest.useRealTimers());

it("measures an hour in the foreground on an ordinary day", async () => {
  const traffic = await measureForegroundHour(ORDINARY_DAY, { savedLocations: SAVED_LOCATIONS });

  expect(traffic).toEqual({
    "opendata.adsb.fi": [360, 46.32, 7.43],
    "celestrak.org": [3, 0.09, 0.02],
    "api.open-meteo.com": [4, 0, 0],
    "www.gdacs.org": [156, 14.4, 0.99],
    "earthquake.usgs.gov": [12, 0.44, 0.07],
    "eonet.gsfc.nasa.gov": [12, 1, 0.08],
    "esa.act.gov.au": [24, 1.34, 0.13],
    "www.rfs.nsw.gov.au": [12, 0.35, 0.08],
    "emergency.vic.gov.au": [12, 0.93, 0.15],
    [QUEENSLAND_HOST]: [12, 1.35, 0.1],
    "api.emergency.wa.gov.au": [24, 1.77, 0.19],
    "api.weather.gov": [12, 19.1, 2.36],
    "environment.data.gov.uk": [12, 0.4, 0.06],
    "api.geonet.org.nz": [24, 0.52, 0.07],
  });
});

it("measures an hour in the background on an ordinary day", async () => {
  const traffic = await measureBackgroundHour(ORDINARY_DAY, { savedLocations: SAVED_LOCATIONS });

  expect(traffic).toEqual({
    "www.gdacs.org": [52, 4.8, 0.33],
    "earthquake.usgs.gov": [4, 0.15, 0.02],
    "eonet.gsfc.nasa.gov": [4, 0.33, 0.03],
    "esa.act.gov.au": [8, 0.45, 0.04],
    "www.rfs.nsw.gov.au": [4, 0.12, 0.03],
    "emergency.vic.gov.au": [4, 0.31, 0.05],
    [QUEENSLAND_HOST]: [4, 0.45, 0.03],
    "api.emergency.wa.gov.au": [8, 0.59, 0.06],
    "api.weather.gov": [4, 6.37, 0.79],
    "environment.data.gov.uk": [4, 0.13, 0.02],
    "api.geonet.org.nz": [8, 0.17, 0.02],
  });
});

it("measures an hour in the background in a fire season", async () => {
  const traffic = await measureBackgroundHour(FIRE_SEASON, { alertFeeds: ["nsw-rfs", "vic-emv"] });

  expect(traffic).toEqual({
    "www.rfs.nsw.gov.au": [4, 14.65, 1.15],
    "emergency.vic.gov.au": [4, 3.39, 0.53],
  });
});
