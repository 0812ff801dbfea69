import fc from "fast-check";

import { findMatches, MATCH_RANKS, parseQuery } from "../../../src/lib/search/findMatches";
import { findSearchGroups } from "../../../src/lib/search/searchGroups";
import { createSearchEntry } from "../../../src/lib/search/searchIndex";
import {
  listAircraftResults,
  listIncidentResults,
  listSpacecraftResults,
} from "../../../src/lib/search/searchResults";
import { createAircraft, createIncident } from "../../support/factories";

const ISS = { noradId: 25544, name: "ISS", fullName: "International Space Station" };
const QFA12 = {
  callsign: "QFA12",
  registration: "VH-OQA",
  hex: "7c6b2d",
  typeCode: "A388",
  manufacturer: "Airbus",
  model: "A380-800",
  operator: "Qantas",
};

function indexAircraft(...overridesList) {
  return listAircraftResults(overridesList.map(createAircraft)).map(createSearchEntry);
}

function findCallsigns(overridesList, text) {
  const { results } = findMatches(indexAircraft(...overridesList), parseQuery(text));
  return results.map(({ aircraft }) => aircraft.callsign);
}

function findTitles(overridesList, text) {
  const incidents = overridesList.map((overrides) =>
    createIncident({ category: "other", levelLabel: "", ...overrides }),
  );
  const index = listIncidentResults(incidents).map(createSearchEntry);
  return findMatches(index, parseQuery(text)).results.map(({ incident }) => incident.title);
}

describe("matching", () => {
  it.each(["qfa 12", "vh oqa", "vhoqa", "OQA", "7C6B2D", "a388", "380", "airbus", "a380 qantas"])(
    "finds an aircraft by %j",
    (text) => {
      expect(findCallsigns([QFA12], text)).toEqual(["QFA12"]);
    },
  );

  it.each([
    ["a word that the record lacks", "qantas boeing"],
    ["a short number that only starts another field", "qfa 7"],
    ["text that spans two fields", "qfa12vh"],
    ["regular expression syntax", "q.*2"],
  ])("does not match %s", (_description, text) => {
    expect(findCallsigns([QFA12], text)).toEqual([]);
  });

  it.each([
    ["Bushfire near Blue Mountains", "bush fire"],
    ["Bushfire near Blue Mountains", "bluemountains"],
    ["Bushfire near Blue Mountains", "mountains fire"],
    ["Taupō volcano", "taupo"],
    ["Sao Paulo flood", "São"],
    ["Σεισμός στην Κρήτη", "ΣΕΙΣΜΟΣ"],
    ["鹿児島県桜島の噴火", "桜島"],
  ])("finds %j by %j", (title, text) => {
    expect(findTitles([{ title }], text)).toEqual([title]);
  });

  it("does not match a short query across two words", () => {
    expect(findTitles([{ title: "This storm" }], "iss")).toEqual([]);
  });

  it("finds an incident by its category and level", () => {
    const incident = { title: "Wattle Gully", category: "fire", levelLabel: "Watch and Act" };

    expect(findTitles([incident], "fire watch")).toEqual(["Wattle Gully"]);
  });

  it.each(["iss", "25544", "space station"])("finds a spacecraft by %j", (text) => {
    const index = listSpacecraftResults([ISS]).map(createSearchEntry);

    expect(findMatches(index, parseQuery(text)).results).toEqual([
      { kind: "spacecraft", spacecraft: ISS },
    ]);
  });

  it.each(["", "  ", "-?!"])("parses %j as no query", (text) => {
    expect(parseQuery(text)).toBeUndefined();
  });
});

describe("ranking", () => {
  it("lists an exact identifier, a field prefix, a word prefix and a substring in that order", () => {
    const aircraftList = [
      { callsign: "AAA1", operator: "Flystar" },
      { callsign: "BBB2", operator: "Air Star" },
      { callsign: "CCC3", operator: "Starlux" },
      { callsign: "STAR" },
    ];

    expect(findCallsigns(aircraftList, "star")).toEqual(["STAR", "CCC3", "BBB2", "AAA1"]);
  });

  it("lists aircraft of equal rank by name", () => {
    const aircraftList = [{ callsign: "QFA9" }, { callsign: "QFA12" }, { callsign: "QFA1" }];

    expect(findCallsigns(aircraftList, "qfa")).toEqual(["QFA1", "QFA12", "QFA9"]);
  });

  it("lists incidents of equal rank by descending severity", () => {
    const incidents = [
      { title: "Fire A", severity: "advice" },
      { title: "Fire B", severity: "emergency" },
    ];

    expect(findTitles(incidents, "fire")).toEqual(["Fire B", "Fire A"]);
  });

  it("lists the group with the best match first", () => {
    const indexes = {
      aircraft: indexAircraft({ operator: "Swiss" }),
      incident: [],
      spacecraft: listSpacecraftResults([ISS]).map(createSearchEntry),
    };

    const groups = findSearchGroups(indexes, parseQuery("iss"));

    expect(groups.map(({ kind }) => kind)).toEqual(["spacecraft", "aircraft"]);
  });
});

describe("properties", () => {
  const wordsArbitrary = fc.array(fc.stringMatching(/^[a-z0-9]{1,8}$/), {
    minLength: 1,
    maxLength: 5,
  });

  it("matches an identifier exactly under any case, accents, spaces and hyphens", () => {
    const characterArbitrary = fc.record({
      character: fc.stringMatching(/^[A-Z0-9]$/),
      isLowerCase: fc.boolean(),
      suffix: fc.constantFrom("", " ", "-", "\u0301"),
    });
    fc.assert(
      fc.property(fc.array(characterArbitrary, { minLength: 1, maxLength: 8 }), (characters) => {
        const registration = characters.map(({ character }) => character).join("");
        const text = characters
          .map(({ character, isLowerCase, suffix }) =>
            isLowerCase ? character.toLowerCase() + suffix : character + suffix,
          )
          .join("");

        const { bestRank } = findMatches(indexAircraft({ registration }), parseQuery(text));

        expect(bestRank).toBe(MATCH_RANKS.identifier);
      }),
    );
  });

  it("finds a title by any of its words in any order", () => {
    const inputArbitrary = wordsArbitrary.chain((words) =>
      fc.tuple(fc.constant(words.join(" ")), fc.shuffledSubarray(words, { minLength: 1 })),
    );
    fc.assert(
      fc.property(inputArbitrary, ([title, queryWords]) => {
        expect(findTitles([{ title }], queryWords.join(" "))).toEqual([title]);
      }),
    );
  });

  it("finds a title after each keystroke of typing it", () => {
    fc.assert(
      fc.property(wordsArbitrary, fc.integer({ min: 1, max: 44 }), (words, typedLength) => {
        const title = words.join(" ");

        expect(findTitles([{ title }], title.slice(0, typedLength))).toEqual([title]);
      }),
    );
  });

  it("never finds a title that lacks a word of the query", () => {
    const textArbitrary = fc.stringMatching(/^[abc][abc ]{0,9}$/);
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (title, text) => {
        fc.pre(text.split(" ").some((word) => !title.replaceAll(" ", "").includes(word)));

        expect(findTitles([{ title }], text)).toEqual([]);
      }),
    );
  });
});
