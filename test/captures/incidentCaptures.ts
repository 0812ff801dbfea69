import { FeedError } from "../../src/feeds/FeedError";
import { FakeHttpClient } from "../../dev/fakes/FakeHttpClient";
import { MemoryStorage } from "../../dev/fakes/MemoryStorage";
import { createRssBody } from "../../dev/fakes/incidents/wireFormat";
import { createIncidentSources } from "../../src/feeds/incidents/registry";
import { readCapture } from "../support/captures";

const NO_FEATURES = '{"features":[]}';
const NWS_RECORDED_AT = "2026-07-15T19:30:00Z";

function readJson(relativePath) {
  return JSON.parse(readCapture(relativePath));
}

/** Answers each GDACS request with its page of `features`, or with status 204 past the end. */
function serveGdacsPages(features) {
  return (url) => {
    const query = new URL(url).searchParams;
    const pageEnd = Number(query.get("pageNumber")) * 100;
    const page = features
      .filter(({ properties }) => properties.eventtype === query.get("eventlist"))
      .slice(pageEnd - 100, pageEnd);
    if (page.length === 0)
      throw new FeedError("http-status", `GET ${url} returned status 204`, 204);
    return JSON.stringify({ features: page });
  };
}

function fillTimeTemplates(body) {
  return body.replace(/date:now ([+-]\d+) seconds/g, (_template, seconds) =>
    new Date(Date.parse(NWS_RECORDED_AT) + seconds * 1000).toISOString(),
  );
}

function serveZones(url) {
  const zone = readJson("nws/zones-by-key-2026-09-14.json")[url.split("/zones/")[1]];
  return JSON.stringify(zone ?? {});
}

function createPlainCapture(relativePath) {
  return {
    feedId: relativePath.split("/")[0],
    responses: () => ({ "": readCapture(relativePath) }),
  };
}

function createActCapture(incidentsBody, warningsPath) {
  return {
    feedId: "act-esa",
    responses: () => ({ ".xml": incidentsBody(), "incidents/feed": readCapture(warningsPath) }),
  };
}

/** By name: the feed, its responses by URL substring and, where it matters, the time. */
export const CAPTURES = {
  "usgs-2.5": createPlainCapture("usgs/2.5_day-2026-07-21.json"),
  "usgs-all": createPlainCapture("usgs/all_day-2026-07-20.json"),
  "gdacs-selection": createPlainCapture("gdacs/search-selection-2026-10-15.json"),
  "gdacs-orange-red": createPlainCapture("gdacs/search-orange-red-2026-10-25.json"),
  "gdacs-30-days": {
    feedId: "gdacs",
    responses: () => {
      const { items } = readJson("gdacs/search-30-days-wrapped-2026-11-08.json");
      // The date range that the adapter requests.
      return {
        "": serveGdacsPages(items.filter((item) => item.properties.todate >= "2026-10-25")),
      };
    },
  },
  "eonet-open": createPlainCapture("eonet/open-7-days-2026-07-20.json"),
  "eonet-all": {
    feedId: "eonet",
    responses: () => ({
      "": JSON.stringify({ events: readJson("eonet/all-30-days-wrapped-2026-10-10.json").items }),
    }),
  },
  "act-advice": createActCapture(
    () => createRssBody([]),
    "act-esa/website-feed-2026-01-04-bushfire-advice.json",
  ),
  "act-ambulance-and-test": createActCapture(
    () => readCapture("act-esa/currentincidents-2026-11-06.xml"),
    "act-esa/website-feed-2026-09-20-test-warning.json",
  ),
  "act-legacy": createActCapture(
    () => readCapture("act-esa/currentincidents-2013-09-25-legacy.xml"),
    "act-esa/website-feed-2026-09-20-test-warning.json",
  ),
  "nsw-quiet": createPlainCapture("nsw-rfs/majorIncidents-2026-11-06.json"),
  "nsw-fire-season": createPlainCapture("nsw-rfs/majorIncidents-2020-01-24.json"),
  "vic-1034": createPlainCapture("vic-emv/events-2026-01-09T1034Z.json"),
  "vic-1055": createPlainCapture("vic-emv/events-2026-01-09T1055Z.json"),
  "vic-quiet": createPlainCapture("vic-emv/events-2026-09-07.json"),
  qld: createPlainCapture("qld-fire/bushfireAlert-2026-11-06.json"),
  wa: {
    feedId: "wa-dfes",
    responses: () => ({
      "rss/incidents": readCapture("wa-dfes/rss-incidents-2026-11-06.xml"),
      "rss/warnings": readCapture("wa-dfes/rss-warnings-2026-11-06.xml"),
    }),
  },
  "nws-empty": createPlainCapture("nws/active-empty.json"),
  "nws-july": {
    feedId: "nws",
    responses: () => ({
      "/alerts": fillTimeTemplates(readCapture("nws/active-templated-2026-07-15.json")),
    }),
  },
  "nws-december": {
    feedId: "nws",
    responses: () => ({
      "/alerts": `{"features":${readCapture("nws/active-features-2024-12-08.json")}}`,
    }),
  },
  "nws-zones": {
    feedId: "nws",
    responses: () => ({
      "/alerts": readCapture("nws/active-trimmed-2026-09-14.json"),
      "/zones": serveZones,
    }),
  },
  "nws-history": createPlainCapture("nws/history-puerto-rico-2026-10-09.json"),
  "uk-ea": {
    feedId: "uk-ea",
    responses: () => ({
      "/floods": readCapture("uk-ea/floods-2026-10-23.json"),
      "/floodAreas": readCapture("uk-ea/flood-areas-2026-10-23.json"),
    }),
  },
  "geonet-2019": {
    feedId: "geonet",
    now: "2019-07-22T12:00:00Z",
    responses: () => ({
      "/quake": readCapture("geonet/quake-mmi4-2019-07-23.json"),
      "/volcano": readCapture("geonet/volcano-val-2019.json"),
    }),
  },
  "geonet-2026": {
    feedId: "geonet",
    responses: () => ({
      "/quake": NO_FEATURES,
      "/volcano": JSON.stringify(
        readJson("geonet/volcano-val-wrapped-2026-10-13.json").feeds["geonet-val"].raw,
      ),
    }),
  },
};

export function loadCapture(name, query = {}) {
  const { feedId, responses, now = "2027-01-11T02:00:00Z" } = CAPTURES[name];
  const httpClient = new FakeHttpClient();
  for (const [urlSubstring, response] of Object.entries(responses())) {
    httpClient.setResponse(urlSubstring, response);
  }
  const storage = new MemoryStorage();
  return createIncidentSources({ httpClient, storage, fileStorage: storage })[feedId].fetch({
    nowMs: Date.parse(now),
    previousIncidents: [],
    watchedLocations: [],
    ...query,
  });
}
