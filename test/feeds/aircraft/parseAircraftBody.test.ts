import fc from "fast-check";

import { createAircraftBody, createAircraftRecord } from "../../../dev/fakes/aircraft/aircraftBody";
import { parseAircraftBody } from "../../../src/feeds/aircraft/parseAircraftBody";
import { TEST_START_AT } from "../../support/factories";

const URL = "https://opendata.adsb.fi/api/v2/mil";

function parseRecords(records) {
  return parseAircraftBody(createAircraftBody(records, TEST_START_AT), URL);
}

function parseRecord(overrides) {
  return parseRecords([createAircraftRecord(overrides)]).records[0];
}

describe("fields", () => {
  it("maps a record to an aircraft", () => {
    expect(parseRecord({ lat: -33.9, lon: 151.2, squawk: "7700", seen_pos: 1.5 })).toEqual({
      hex: "7c6b2d",
      callsign: "QFA12",
      registration: "VH-OQA",
      typeCode: "A388",
      manufacturer: "Airbus",
      model: "A380-800",
      operator: "Qantas",
      silhouette: "four-engine",
      lat: -33.9,
      lon: 151.2,
      altitudeFt: 36_000,
      groundSpeedKt: 490,
      verticalRateFpm: 0,
      headingDeg: 87,
      squawk: "7700",
      isMilitary: false,
      isEmergency: true,
      seenAt: TEST_START_AT - 1_500,
    });
  });

  it.each([
    ["ground", "ground"],
    [0, 0],
    [undefined, undefined],
  ])("edge case 3: reads alt_baro %s as %s", (altitude, expected) => {
    expect(parseRecord({ alt_baro: altitude }).altitudeFt).toBe(expected);
  });

  it.each([
    ["        ", undefined],
    ["@@@@@@@@", undefined],
    ["00000000", undefined],
    ["PUMA20@@", "PUMA20"],
    [".N955JB ", "N955JB"],
    ["0123    ", "0123"],
  ])("reads the callsign %j as %j", (flight, expected) => {
    expect(parseRecord({ flight }).callsign).toBe(expected);
  });

  it.each([
    ["~2a01f3", "~2a01f3"],
    ["7C6B2D", "7c6b2d"],
  ])("reads the address %s as %s", (hex, expected) => {
    expect(parseRecord({ hex }).hex).toBe(expected);
  });

  it.each([
    ["0421", "0421"],
    ["7800", undefined],
    [7700, undefined],
  ])("reads the squawk %j as %j", (squawk, expected) => {
    expect(parseRecord({ squawk }).squawk).toBe(expected);
  });

  it.each([
    [1, true],
    [9, true],
    [8, false],
    [undefined, false],
  ])("reads dbFlags %s as isMilitary %s", (dbFlags, expected) => {
    expect(parseRecord({ dbFlags }).isMilitary).toBe(expected);
  });

  it("flags an emergency by the squawk, not by the emergency field", () => {
    expect(parseRecord({ squawk: "1200", emergency: "lifeguard" }).isEmergency).toBe(false);
  });

  it("uses geom_rate when baro_rate is absent", () => {
    expect(parseRecord({ baro_rate: undefined, geom_rate: -640 }).verticalRateFpm).toBe(-640);
  });

  it("uses true_heading when track is absent", () => {
    expect(parseRecord({ track: undefined, true_heading: 163, mag_heading: 150 }).headingDeg).toBe(
      163,
    );
  });
});

describe("identity", () => {
  it("splits the description of an unknown type after a multi-word manufacturer", () => {
    const aircraft = parseRecord({ t: "ZZZZ", desc: "AIRBUS HELICOPTERS Racer" });

    expect(aircraft).toMatchObject({ manufacturer: "Airbus Helicopters", model: "Racer" });
  });

  it("splits a description with an unknown manufacturer after its first word", () => {
    const aircraft = parseRecord({ t: undefined, desc: "ACME Sky Runner" });

    expect(aircraft).toMatchObject({ manufacturer: "ACME", model: "Sky Runner" });
  });

  it("takes the silhouette of an unknown type from the category", () => {
    expect(parseRecord({ t: "ZZZZ", category: "A7" }).silhouette).toBe("helicopter");
  });

  it("prefers the airline to the registered owner", () => {
    expect(parseRecord({ flight: "DAL40", ownOp: "BANK OF UTAH" }).operator).toBe(
      "Delta Air Lines",
    );
  });

  it("names the owner when the callsign has no digit after its prefix", () => {
    expect(parseRecord({ flight: "DALEK", ownOp: "Acme Aero" }).operator).toBe("Acme Aero");
  });

  it("does not name a miscode note as the owner", () => {
    expect(parseRecord({ flight: undefined, ownOp: "Miscode - VARIOUS" }).operator).toBeUndefined();
  });

  it("does not name an airline for a military aircraft's tactical callsign", () => {
    expect(parseRecord({ flight: "RAM21", dbFlags: 1 }).operator).toBeUndefined();
  });
});

describe("filtering", () => {
  it.each([
    { category: "C2" },
    { t: "TWR", category: "A0" },
    { squawk: "7777", t: undefined },
    { alt_baro: "ground", type: "adsb_icao_nt" },
  ])("leaves out the ground transmitter %j without counting it as malformed", (overrides) => {
    const result = parseRecords([createAircraftRecord(overrides)]);

    expect(result).toMatchObject({ records: [], skippedCount: 0, unpositionedCount: 0 });
  });

  it("counts an aircraft with only an expired position as unpositioned", () => {
    const lastPosition = { lat: 50, lon: 8, seen_pos: 300 };

    const result = parseRecords([
      createAircraftRecord({ lat: undefined, lon: undefined, lastPosition }),
    ]);

    expect(result).toMatchObject({ records: [], unpositionedCount: 1 });
  });

  it.each([
    null,
    { hex: "7c6b2z", lat: 1, lon: 1 },
    { hex: "7c0001", lat: 91, lon: 1 },
    { hex: "7c0001", lat: "1", lon: 1 },
  ])("skips the malformed record %j and keeps the others", (record) => {
    const result = parseRecords([record, createAircraftRecord()]);

    expect(result).toMatchObject({ records: [{ hex: "7c6b2d" }], skippedCount: 1 });
  });

  it("never returns an invalid coordinate or time, whatever one field holds", () => {
    const fieldName = fc.constantFrom(
      ...Object.keys(createAircraftRecord()),
      "desc",
      "ownOp",
      "category",
      "dbFlags",
    );
    fc.assert(
      fc.property(fieldName, fc.jsonValue(), (name, value) => {
        const { records } = parseRecords([
          createAircraftRecord({ [name]: value }),
          createAircraftRecord(),
        ]);

        for (const { lat, lon, seenAt } of records) {
          expect(Math.abs(lat)).toBeLessThanOrEqual(90);
          expect(Math.abs(lon)).toBeLessThanOrEqual(180);
          expect(Number.isSafeInteger(seenAt)).toBe(true);
        }
      }),
      { examples: [["seen_pos", 1e308]] },
    );
  });
});

describe("envelope", () => {
  it("reads the deprecated envelope, whose time is in seconds", () => {
    const body = JSON.stringify({ now: 1_792_057_094.001, aircraft: [createAircraftRecord()] });

    expect(parseAircraftBody(body, URL).records[0].seenAt).toBe(1_792_057_094_001);
  });

  it("accepts an empty list", () => {
    expect(parseRecords([]).records).toEqual([]);
  });

  it.each([
    ["an empty body", ""],
    ["an HTML page", "<html>Bad gateway</html>"],
    ["a truncated body", '{"ac":[{"hex":"7c6b'],
    ["an object without a list", '{"error":"Please contact us"}'],
    ["an empty list with an error message", '{"ac":[],"msg":"Backend unavailable"}'],
    ["a list of only malformed records", '{"ac":[{"id":1},{"id":2}]}'],
  ])("rejects %s", (_description, body) => {
    expect(() => parseAircraftBody(body, URL)).toThrow(
      expect.objectContaining({ kind: "invalid-body" }),
    );
  });
});
