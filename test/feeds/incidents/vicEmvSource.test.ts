import fc from "fast-check";

import { createVicEmvBody } from "../../../dev/fakes/incidents/vicEmv";
import { createBoxRing } from "../../support/incidents";
import { createFeed, listKeysOverPolls, loadIncidents } from "./feedHarness";

const POSITION = { lat: -37.05, lon: 145.05 };
const WARNING = {
  id: 1,
  level: "Emergency Warning",
  location: "Alpha, Bravo",
  ring: createBoxRing(145, -37.1, 145.1, -37),
  ...POSITION,
};
const DISTANT_AREA = { lat: -37.05, lon: 145.25, ring: createBoxRing(145.2, -37.1, 145.3, -37) };

function loadRecords(...records) {
  return loadIncidents("vic-emv", createVicEmvBody(records));
}

/** Returns how many different keys one warning has over polls of `WARNING` with each of `changes`. */
async function countKeys(...changes) {
  const polls = [{}, ...changes].map((change, id) =>
    createVicEmvBody([{ ...WARNING, id, ...change }]),
  );
  return new Set(await listKeysOverPolls("vic-emv", polls)).size;
}

describe("mapping", () => {
  it("reads a warning in the agency's words", async () => {
    expect(await loadRecords({ ...WARNING, status: "Leave Immediately" })).toMatchObject([
      {
        id: "vic-emv:1",
        title: "Bushfire: Alpha, Bravo",
        severity: "emergency",
        levelLabel: "Emergency Warning",
        status: "Leave Immediately",
        description: expect.stringContaining("What you should do:\n\n• Check"),
        officialUrl: "https://emergency.vic.gov.au/respond/#!/warning/1/moreinfo",
      },
    ]);
  });

  it.each([
    ["Evacuate Now", "emergency"],
    ["Watch & Act", "watch"],
    ["Community Update", "info"],
    ["A new level", "advice"],
  ])("maps level %s to %s", async (level, severity) => {
    expect(await loadRecords({ ...WARNING, level })).toMatchObject([{ severity }]);
  });

  it("never stores the officer's address", async () => {
    const cap = { event: "Bushfire", contact: "officer@example.invalid" };

    expect(JSON.stringify(await loadRecords({ ...WARNING, properties: { cap } }))).not.toContain(
      "officer@",
    );
  });

  it.each([{ sourceOrg: "NSW/RFS" }, { sourceFeed: "cfa-fdrtfb" }, { sourceFeed: "bom-idv20600" }])(
    "drops a record with %j",
    async (properties) => {
      expect(await loadRecords({ id: 1, ...POSITION, properties })).toEqual([]);
    },
  );

  it.each([
    [{ status: "Going" }, false],
    [{ status: "Safe" }, true],
    [{ hazard: "Planned Burn" }, true],
    [{ hazard: "Tree Down" }, true],
  ])("sets isRoutine of a call-out with %j to %s", async (overrides, isRoutine) => {
    expect(await loadRecords({ id: 1, ...POSITION, ...overrides })).toMatchObject([{ isRoutine }]);
  });
});

describe("notificationKey", () => {
  it("edge case 8: survives a re-issue under a new id", async () => {
    expect(await countKeys({})).toBe(1);
  });

  it("survives a change of level", async () => {
    expect(await countKeys({ level: "Advice" }, { level: "Watch and Act" })).toBe(1);
  });

  it("ignores the order, case and punctuation of the places", async () => {
    expect(await countKeys({ location: "BRAVO and  Alpha.", ring: undefined })).toBe(1);
  });

  it("survives re-issues that reword the same area", async () => {
    expect(await countKeys({ location: "Alpha, Charlie" }, { location: "Alpha, Charlie" })).toBe(1);
  });

  it("is new when the same fire threatens another area", async () => {
    expect(await countKeys({ location: "Charlie", ...DISTANT_AREA })).toBe(2);
  });

  it("is new when another fire threatens the same area", async () => {
    expect(await countKeys({ incidentLocation: "Quoll Creek" })).toBe(2);
  });

  it("follows each of two warnings with the same wording through a re-issue", async () => {
    const feed = createFeed("vic-emv");
    const twin = { ...WARNING, id: 2, ...DISTANT_AREA };
    const first = await feed.poll(createVicEmvBody([WARNING, twin]));

    const second = await feed.poll(
      createVicEmvBody([
        { ...twin, id: 3 },
        { ...WARNING, id: 4 },
      ]),
    );

    expect(second.records.map(({ notificationKey }) => notificationKey)).toEqual([
      first.records[1].notificationKey,
      first.records[0].notificationKey,
    ]);
  });

  it("survives a re-issue of a Bureau of Meteorology warning for other districts", async () => {
    const properties = { sourceFeed: "bom-idv21037", category1: "Met", category2: "Weather" };
    const polls = ["Central", "Central, Mallee"].map((location, id) =>
      createVicEmvBody([{ id, location, ...POSITION, properties }]),
    );

    expect(new Set(await listKeysOverPolls("vic-emv", polls)).size).toBe(1);
  });

  it("is never shared by two listed warnings", async () => {
    const warnings = fc.uniqueArray(
      fc.record({
        id: fc.nat(8),
        level: fc.constantFrom("Advice", "Emergency Warning"),
        location: fc.constantFrom("Alpha", "Bravo", "Alpha, Bravo"),
      }),
      { selector: ({ id }) => id, maxLength: 5 },
    );
    await fc.assert(
      fc.asyncProperty(fc.array(warnings, { maxLength: 5 }), async (polls) => {
        const feed = createFeed("vic-emv");
        for (const listed of polls) {
          const { records } = await feed.poll(
            createVicEmvBody(listed.map((item) => ({ ...WARNING, ...item }))),
          );
          expect(new Set(records.map(({ notificationKey }) => notificationKey)).size).toBe(
            listed.length,
          );
        }
      }),
    );
  });
});
