import { createRandom } from "../../../dev/fakes/random";
import { FakeHttpClient } from "../../../dev/fakes/FakeHttpClient";
import { createNswRfsBody, createNswRfsFeature } from "../../../dev/fakes/incidents/nswRfs";
import { createFeatureCollectionBody } from "../../../dev/fakes/incidents/wireFormat";
import { FeedError } from "../../../src/feeds/FeedError";
import { INCIDENT_FEEDS } from "../../../src/feeds/incidents/registry";
import { containsCoordinate } from "../../../src/lib/geo/bounds";
import { incidentSchema } from "../../../src/lib/incidents/incidentSchema";
import { FEED_IDS } from "../../../src/models/incident";
import { SYDNEY } from "../../support/factories";
import { createFeed } from "./feedHarness";

const MUTATION_COUNT = 150;
const JSON_REPLACEMENTS = [
  "null",
  '""',
  "0",
  "-1e9",
  "1e999",
  "[]",
  "{}",
  "true",
  '"constructor"',
  '"31/02/2027 13:61"',
  '"javascript:alert(1)"',
  "[[[]]]",
  "200",
];
const JSON_VALUE_PATTERN = /(?<=[:,[])("(?:[^"\\]|\\.)*"(?!:)|-?[\d.]+(?=[,\]}]))/g;
const XML_VALUE_PATTERN = /(?<=>)[^<>\n]+(?=<)|-?\d+/g;

/** Answers each request with the `default` scenario's body after `transform`. */
function transformBodies(transform) {
  const provider = new FakeHttpClient("default");
  return async (url) => transform(await provider.getText({ url }));
}

function mutateBody(body, random) {
  const mutationRate = random() * 0.3;
  return body.replace(body.startsWith("<") ? XML_VALUE_PATTERN : JSON_VALUE_PATTERN, (value) =>
    random() < mutationRate
      ? JSON_REPLACEMENTS[Math.floor(random() * JSON_REPLACEMENTS.length)]
      : value,
  );
}

function isValidIncident(incident) {
  const positions = incident.geometry?.coordinates.flat(2) ?? [];
  const times = [incident.startedAt, incident.updatedAt].filter((time) => time !== undefined);
  return (
    incidentSchema.safeParse(incident).success &&
    incident.title !== "" &&
    !(incident.lat === 0 && incident.lon === 0) &&
    (incident.geometry === undefined) === (incident.bounds === undefined) &&
    positions.every(([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90) &&
    times.every((time) => time > 0 && time < Date.UTC(2100, 0)) &&
    /^https?:/.test(incident.officialUrl ?? "https:")
  );
}

describe.each(FEED_IDS)("%s", (feedId) => {
  it("reads every record of its simulated provider", async () => {
    const result = await createFeed(feedId, "default").poll();

    expect(result).toMatchObject({ skippedCount: 0, partialErrors: [], unresolvedIds: [] });
    expect(result.records.length).toBeGreaterThan(0);
  });

  it("returns no incidents for a valid body without records", async () => {
    expect(await createFeed(feedId).poll()).toMatchObject({ records: [], partialErrors: [] });
  });

  it.each([
    ["an HTML page", () => "<!doctype html><html><body>Checking your browser</body></html>"],
    ["an empty body", () => ""],
    ["a truncated body", (body) => body.slice(0, body.length * 0.7)],
    ["an error object", () => '{"title":"Unexpected Problem","status":500}'],
  ])("rejects %s", async (_name, transform) => {
    const poll = createFeed(feedId).poll(transformBodies(transform));

    await expect(poll).rejects.toMatchObject({ kind: "invalid-body" });
  });

  it("rejects with the status of a refused request", async () => {
    await expect(createFeed(feedId).poll(503)).rejects.toMatchObject({ status: 503 });
  });

  it("returns the previous array for an unchanged body, also after a relaunch", async () => {
    const feed = createFeed(feedId, "default");
    await feed.poll();
    feed.relaunch();
    const { previousIncidents } = feed;

    const { records } = await feed.poll({}, { nowMs: Date.now() + 300_000 });

    expect(records).toBe(previousIncidents);
  });

  it("reads a body with a byte order mark and CRLF line ends", async () => {
    const { records } = await createFeed(feedId, "default").poll();

    const result = await createFeed(feedId).poll(
      transformBodies((body) => `\uFEFF${body.replace(/\n/g, "\r\n")}\r\n`),
    );

    expect(result.records.map(({ title }) => title)).toEqual(records.map(({ title }) => title));
  });

  it("yields only valid incidents or a FeedError for mutated bodies", async () => {
    const random = createRandom(FEED_IDS.indexOf(feedId));
    const feed = createFeed(feedId);
    const respond = transformBodies((body) => mutateBody(body, random));
    const incidents = [];
    const errors = [];

    for (let index = 0; index < MUTATION_COUNT; index += 1) {
      await feed.poll(respond).then(
        ({ records, partialErrors }) => incidents.push(...records) + errors.push(...partialErrors),
        (error) => errors.push(error),
      );
    }

    expect(errors.filter((error) => !(error instanceof FeedError))).toEqual([]);
    expect(incidents.filter((incident) => !isValidIncident(incident))).toEqual([]);
    expect(incidents.length).toBeGreaterThan(MUTATION_COUNT / 2);
  });
});

describe("the record loop", () => {
  it("skips and counts a malformed record and loads the others", async () => {
    const features = [null, createNswRfsFeature({ id: 1, ...SYDNEY })];

    const result = await createFeed("nsw-rfs").poll(createFeatureCollectionBody(features));

    expect(result).toMatchObject({ records: [{ id: "nsw-rfs:1" }], skippedCount: 1 });
  });

  it("rejects when every record is malformed", async () => {
    const poll = createFeed("nsw-rfs").poll(createNswRfsBody([{ id: 1, lat: 0, lon: 0 }]));

    await expect(poll).rejects.toThrow('Record "1" has no valid point or polygon');
  });

  it("keeps the object of an unchanged incident when another one changes", async () => {
    const feed = createFeed("nsw-rfs");
    const fire = { id: 1, time: 1e12, ...SYDNEY };
    const first = await feed.poll(createNswRfsBody([fire, { ...fire, id: 2 }]));

    const second = await feed.poll(createNswRfsBody([fire, { ...fire, id: 2, sizeHa: 9 }]));

    expect(second.records[0]).toBe(first.records[0]);
    expect(second.records[1].extra.Size).toBe("9 ha");
  });

  it("keeps firstSeenAt when an incident changes", async () => {
    const feed = createFeed("nsw-rfs");
    await feed.poll(createNswRfsBody([{ id: 1, ...SYDNEY }]), { nowMs: 1_000 });

    const { records } = await feed.poll(createNswRfsBody([{ id: 1, sizeHa: 9, ...SYDNEY }]));

    expect(records[0].firstSeenAt).toBe(1_000);
  });

  it("keeps the more severe of two records that share an id", async () => {
    const fire = { id: 1, ...SYDNEY };
    const body = createNswRfsBody([fire, { ...fire, level: "Emergency Warning" }]);

    expect((await createFeed("nsw-rfs").poll(body)).records).toMatchObject([
      { severity: "emergency" },
    ]);
  });
});

describe("regions", () => {
  it.each([
    ["edge case 11: Albury", "vic-emv", { lat: -36.08, lon: 146.92 }],
    ["a point 24 km south of the ACT", "act-esa", { lat: -36.135, lon: 149.05 }],
    ["Attu Island", "nws", { lat: 52.9, lon: 173.1 }],
    ["the Chatham Islands", "geonet", { lat: -43.9, lon: -176.5 }],
  ])("%s is covered by %s", (_name, feedId, coordinate) => {
    const { regions } = INCIDENT_FEEDS[feedId];

    expect(regions.some((region) => containsCoordinate(region, coordinate))).toBe(true);
  });
});
