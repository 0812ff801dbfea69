import Papa from "papaparse";

import {
  findOperator,
  OPERATOR_BY_PREFIX,
  TYPE_BY_DESIGNATOR,
} from "../../src/feeds/aircraft/identity";
import { parseAircraftBody } from "../../src/feeds/aircraft/parseAircraftBody";
import { readCapture } from "../support/captures";

const MILITARY = "adsb-fi/military-2026-10-15.json";
const HEATHROW = "adsb-fi/point-v2-deprecated-heathrow-2026-10-15.json";
const JFK = "adsb-lol/point-jfk-2026-08-20.json";

const CAPTURES = [
  { path: MILITARY, recordCount: 186, unpositionedCount: 82, generatedAt: 1_792_057_096_001 },
  { path: HEATHROW, recordCount: 118, unpositionedCount: 0, generatedAt: 1_792_057_094_001 },
  { path: JFK, recordCount: 268, unpositionedCount: 0, generatedAt: 1_787_238_202_501 },
  {
    path: "adsb-fi/point-v3-lafayette-2026-11-24.json",
    recordCount: 5,
    unpositionedCount: 0,
    generatedAt: 1_795_544_192_001,
  },
  {
    path: "adsb-lol/point-lafayette-2026-11-24.json",
    recordCount: 5,
    unpositionedCount: 0,
    generatedAt: 1_795_544_192_500,
  },
  {
    path: "adsb-lol/point-portland-2026-11-17.json",
    recordCount: 46,
    unpositionedCount: 0,
    generatedAt: 1_794_876_048_009,
  },
];

// Operators that the reference lists under a former, legal or translated name. Model-labelled.
const REFERENCE_NAMES_BY_OPERATOR = {
  "Rex Airlines": ["Regional Express"],
  "PNG Air": ["Airlines PNG"],
  Aircalin: ["Air Caledonie International"],
  "Nauru Airlines": ["Our Airline"],
  "UPS Airlines": ["United Parcel Service"],
  "Farmingdale State College": ["Farmingdale State University"],
  "Jazz Aviation": ["Air Canada Jazz"],
  "Bearskin Airlines": ["Bearskin Lake Air Service"],
  "Avianca Cargo": ["TAMPA"],
  "LATAM Airlines": ["LATAM Chile"],
  "LATAM Brasil": ["TAM Brazilian Airlines"],
  "LATAM Perú": ["LAN Peru"],
  "LATAM Colombia": ["LAN Colombia"],
  "LATAM Ecuador": ["LAN Ecuador"],
  "LATAM Cargo": ["LAN Cargo"],
  Winair: ["Windward Islands Airways International"],
  "Lauda Europe": ["Lauda Air"],
  "TAP Air Portugal": ["TAP Portugal"],
  "Scandinavian Airlines": ["SAS"],
  "Norse Atlantic UK": ["Norse Atlantic Airways UK"],
  "UK air ambulance": ["UK HEMS"],
  "UK police air service": ["United Kingdom Home Office"],
  "UK Civil Aviation Authority": ["United Kingdom Civil Aviation Authority"],
  "Madagascar Airlines": ["Air Madagascar"],
  "LAM Mozambique Airlines": ["Linhas Aéreas de Moçambique"],
  "Cabo Verde Airlines": ["TACV"],
  "Tibet Airlines": ["Xizang Airlines"],
  "HK Express": ["Hong Kong Express Airways"],
  "Lion Air": ["Lion Mentari Airlines"],
  "US Navy": ["United States Navy"],
  "US Army": ["Priority Air Transport"],
  "Canadian Armed Forces": ["Canadian Forces"],
  "French Air Force": [
    "Commandement Du Transport Aerien Militaire Francais",
    "Force Aerienne Francaise",
  ],
  "French Navy": ["France Marine Nationale"],
  "French Army": ["Aviation Legere De L'Armee De Terre"],
  "Multinational MRTT Fleet": ["Multinational Multi-Role Tanker Transport Fleet"],
  "RAF Shawbury": ["Shawbury Flying Training Unit"],
  "RAF Cranwell": ["Cranwell Flying Training Unit"],
  "RAF Wittering": ["Wittering FTU"],
};

function parseCapture(path) {
  return parseAircraftBody(readCapture(path), path);
}

function listAllAircraft() {
  return CAPTURES.flatMap(({ path }) => parseCapture(path).records);
}

function readReferenceAirlines() {
  return Papa.parse(readCapture("vrs-standing-data/airlines.csv"), { header: true }).data;
}

function normalizeName(name) {
  return name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

function isSameOperator(operator, referenceName) {
  const [name, reference] = [operator, referenceName].map(normalizeName);
  return (
    name.includes(reference) ||
    reference.includes(name) ||
    REFERENCE_NAMES_BY_OPERATOR[operator]?.includes(referenceName)
  );
}

it.each(CAPTURES)(
  "loads $recordCount aircraft from $path",
  ({ path, recordCount, ...expected }) => {
    const { records, ...result } = parseCapture(path);

    expect(records).toHaveLength(recordCount);
    expect(result).toEqual({ ...expected, skippedCount: 0 });
  },
);

it("reads every field of a JFK departure", () => {
  expect(parseCapture(JFK).records.find(({ hex }) => hex === "a3ec93")).toEqual({
    hex: "a3ec93",
    callsign: "DAL2325",
    registration: "N352DN",
    typeCode: "A321",
    manufacturer: "Airbus",
    model: "A321",
    operator: "Delta Air Lines",
    silhouette: "narrow-body",
    lat: 40.580658,
    lon: -74.968445,
    altitudeFt: 18_950,
    groundSpeedKt: 366.5,
    verticalRateFpm: 640,
    headingDeg: 245.67,
    squawk: "1530",
    isMilitary: false,
    isEmergency: false,
    seenAt: 1_787_238_202_501,
  });
});

it("flags every aircraft of the military capture as military", () => {
  expect(parseCapture(MILITARY).records.filter(({ isMilitary }) => !isMilitary)).toEqual([]);
});

it("rejects the error body of airplanes.live", () => {
  expect(() => parseCapture("airplanes-live/error-403-2026-11-24.json")).toThrow(
    'Expected an "ac"',
  );
});

it("names at least 95% of the civil callsigns that have the form of an airline's", () => {
  const callsigns = listAllAircraft()
    .filter(({ isMilitary, callsign }) => !isMilitary && /^[A-Z]{3}\d/.test(callsign))
    .map(({ callsign }) => callsign);

  const namedCallsigns = callsigns.filter((callsign) => findOperator(callsign, false));

  expect(namedCallsigns.length / callsigns.length).toBeGreaterThanOrEqual(0.95);
});

it("names at least 90% of the typed aircraft from the table alone", () => {
  const typeCodes = listAllAircraft().flatMap(({ typeCode }) => typeCode ?? []);

  const namedCodes = typeCodes.filter((typeCode) => TYPE_BY_DESIGNATOR.has(typeCode));

  expect(namedCodes.length / typeCodes.length).toBeGreaterThanOrEqual(0.9);
});

it("names no operator that the reference contradicts", () => {
  const airlines = readReferenceAirlines();

  const conflicts = [...OPERATOR_BY_PREFIX].filter(([prefix, operator]) => {
    const names = airlines.filter(({ ICAO }) => ICAO === prefix).map(({ Name }) => Name);
    return names.length > 0 && !names.some((name) => isSameOperator(operator, name));
  });

  expect(conflicts).toEqual([]);
});
