import { execFileSync } from "node:child_process";
import path from "node:path";

import { INCIDENT_FEEDS } from "../../src/feeds/incidents/registry";
import { containsCoordinate } from "../../src/lib/geo/bounds";
import { createFeed } from "../feeds/incidents/feedHarness";
import { readCapture } from "../support/captures";
import { CAPTURES, loadCapture } from "./incidentCaptures";

function countBySeverity(incidents) {
  const counts = {};
  incidents.forEach(({ severity }) => (counts[severity] = (counts[severity] ?? 0) + 1));
  return counts;
}

function loadInTimeZone(timeZone) {
  const scriptPath = path.join(__dirname, "printIncidentCaptures.ts");
  const options = { env: { ...process.env, TZ: timeZone }, maxBuffer: 2 ** 26 };
  return JSON.parse(execFileSync(process.execPath, ["--import", "tsx", scriptPath], options));
}

it.each([
  ["usgs-2.5", { info: 22, advice: 21, watch: 9 }],
  ["usgs-all", { info: 163, advice: 23, watch: 5 }],
  ["gdacs-selection", { advice: 6, warning: 3 }],
  ["gdacs-orange-red", { emergency: 2 }],
  ["gdacs-30-days", { advice: 274 }],
  ["eonet-open", { info: 6, advice: 11 }],
  ["eonet-all", { info: 19, advice: 37 }],
  ["act-advice", { advice: 3 }],
  ["act-ambulance-and-test", {}],
  ["act-legacy", { info: 9 }],
  ["nsw-quiet", { info: 15, advice: 7 }],
  ["nsw-fire-season", { info: 10, advice: 56, watch: 2 }],
  ["vic-1034", { info: 275, advice: 26, watch: 18, warning: 1, emergency: 23 }],
  ["vic-1055", { info: 269, advice: 25, watch: 20, warning: 1, emergency: 22 }],
  ["vic-quiet", { info: 6, advice: 5 }],
  ["qld", { info: 41, advice: 2 }],
  ["wa", { info: 73, advice: 7 }],
  ["nws-empty", {}],
  ["nws-july", { info: 17, advice: 126, watch: 12, warning: 62, emergency: 2 }],
  ["nws-december", { info: 13, advice: 26, watch: 2, warning: 20, emergency: 1 }],
  ["nws-zones", { info: 1, advice: 3, watch: 1, warning: 1 }],
  ["nws-history", { info: 3, advice: 2 }],
  ["uk-ea", { watch: 12, warning: 3 }],
  ["geonet-2019", { advice: 2, watch: 1 }],
  ["geonet-2026", { advice: 1, watch: 1 }],
])("loads %s completely, with the levels %j", async (name, expectedCounts) => {
  const result = await loadCapture(name);

  expect(countBySeverity(result.records)).toEqual(expectedCounts);
  expect(result).toMatchObject({ skippedCount: 0, partialErrors: [], unresolvedIds: [] });
});

// prettier-ignore
it.each([
  ["usgs-2.5", "usgs:hv75005267", 19.169, -155.483, "2026-07-21T03:15:09.092Z"],
  ["gdacs-selection", "gdacs:EQ-1571782", 10.303, -86.049, "2026-10-15T18:34:46.000Z"],
  ["eonet-open", "eonet:EONET_21374", 45.336, -120.243, "2026-07-16T08:04:00.000Z"],
  ["act-advice", "act-esa:warning-46", -35.663, 148.872, "2026-01-04T07:28:30.000Z"],
  ["act-legacy", "act-esa:042292-24092013", -35.319, 149.145, "2013-09-24T00:08:47.000Z"],
  ["nsw-quiet", "nsw-rfs:684405", -32.26, 150.73, "2026-11-05T21:09:00.000Z"],
  ["nsw-fire-season", "nsw-rfs:373488", -36.735, 149.436, "2020-01-24T04:38:00.000Z"],
  ["vic-1034", "vic-emv:39415", -36.708, 141.961, "2026-01-09T09:31:16.000Z"],
  ["qld", "qld-fire:WARN-13196", -25.054, 151.663, "2026-11-06T01:41:53.000Z"],
  ["wa", "wa-dfes:6aec15815d73d091544fe038", -18.09, 127.792, "2026-11-06T02:26:22.000Z"],
  ["nws-december", "nws:KDLH.WS.W.0008", 47.681, -91.822, "2024-12-08T21:00:00.000Z"],
  ["uk-ea", "uk-ea:033FWF3WATERHEAD-2026-10-23T13:10:00", 52.631, -2.119, "2026-10-23T12:10:00.000Z"],
  ["geonet-2019", "geonet:quake-2019p545576", -43.555, 172.622, "2019-07-21T20:43:22.303Z"],
])("reads the position and time in %s of %s", async (name, id, lat, lon, updatedText) => {
  const { records } = await loadCapture(name);

  expect(records.find((incident) => incident.id === id)).toMatchObject({
    lat: expect.closeTo(lat, 2),
    lon: expect.closeTo(lon, 2),
    updatedAt: Date.parse(updatedText),
  });
});

describe.each(Object.keys(CAPTURES))("%s", (name) => {
  it("has every marker inside the feed's regions", async () => {
    const { regions = [[-180, -90, 180, 90]] } = INCIDENT_FEEDS[CAPTURES[name].feedId];
    const { records } = await loadCapture(name);

    const outliers = records.filter(
      (item) => !regions.some((box) => containsCoordinate(box, item)),
    );

    expect(outliers.map(({ title, lat, lon }) => [title, lat, lon])).toEqual([]);
  });

  it("shows no markup, missing value or officer's address", async () => {
    const texts = (await loadCapture(name)).records.flatMap(
      ({ title, status, description, extra }) => [
        title,
        status,
        description,
        ...Object.values(extra),
      ],
    );

    expect(
      texts.filter((text) =>
        /<\/?[a-z]+[ >]|&[a-z]+;|\b(undefined|null|NaN)\b|officer@/i.test(text),
      ),
    ).toEqual([]);
  });

  it("returns the previous array on a second poll", async () => {
    const { records } = await loadCapture(name);

    expect((await loadCapture(name, { previousIncidents: records })).records).toBe(records);
  });
});

it("gives the same incidents in UTC, Sydney and Los Angeles", () => {
  const results = ["UTC", "Australia/Sydney", "America/Los_Angeles"].map(loadInTimeZone);

  expect(results.map(({ offsetMinutes }) => offsetMinutes)).toEqual([0, -600, 480]);
  expect(results[1].incidents).toEqual(results[0].incidents);
  expect(results[2].incidents).toEqual(results[0].incidents);
});

describe("Victoria on 2026-01-09", () => {
  it("outlines all 23 Emergency Warnings, each with its own key", async () => {
    const { records } = await loadCapture("vic-1034");

    const warnings = records.filter(
      ({ levelLabel, geometry }) => levelLabel === "Emergency Warning" && geometry,
    );

    expect(new Set(warnings.map(({ notificationKey }) => notificationKey)).size).toBe(23);
  });

  it.each([
    ["an Emergency Warning", "39325", "39462"],
    ["an Advice", "39178", "39464"],
    ["a downgraded warning", "39326", "39459"],
  ])("keeps the key of %s that is re-issued 21 minutes later", async (_name, firstId, secondId) => {
    const first = await loadCapture("vic-1034");
    const second = await loadCapture("vic-1055", { previousIncidents: first.records });

    const getKey = ({ records }, sourceId) =>
      records.find(({ id }) => id === `vic-emv:${sourceId}`).notificationKey;

    expect(getKey(second, secondId)).toBe(getKey(first, firstId));
  });
});

it("rejects Victoria's HTML error page", async () => {
  const poll = createFeed("vic-emv").poll(readCapture("vic-emv/error-502-2022-10-13.html"));

  await expect(poll).rejects.toMatchObject({ kind: "invalid-body" });
});

it("outlines an alert by a real NWS zone", async () => {
  const zones = ["https://api.weather.gov/zones/forecast/UTZ101"];
  const features = [{ properties: { id: "A", event: "Wind Advisory", affectedZones: zones } }];

  const { records } = await createFeed("nws").poll({
    "/alerts": JSON.stringify({ features }),
    "/zones": readCapture("nws/zone-forecast-UTZ101.json"),
  });

  expect(containsCoordinate([-114.1, 40, -112, 42.1], records[0])).toBe(true);
});
