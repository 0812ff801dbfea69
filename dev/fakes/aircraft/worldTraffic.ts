import { getDestination, roundCoordinate } from "../../../src/lib/geo/sphere";
import type { Coordinate } from "../../../src/models/geo";
import { createRandom, pickItem } from "../random";
import { createOrbitFlight, parseIdentity, type Flight, type Waypoint } from "./flights";
import { parseMilitaryIdentity } from "./sydneyTraffic";

const CELL_SIZE_DEG = 4;
const CELL_COLUMN_COUNT = 360 / CELL_SIZE_DEG;
const FLIGHTS_PER_CELL = 96;
// Generated addresses start above every address of the named flights.
const CELL_HEX_BASE = 0xf00000;
const HIGH_LOAD_HEX_BASE = 0xf80000;

const AIRLINE_PREFIXES = ["QFA", "UAE", "BAW", "DLH", "UAL", "DAL", "SIA", "AFR", "KLM", "ANA"];
const AIRLINER_TYPES = ["B738", "A320", "A21N", "B38M", "B789", "A359", "B77W", "A388", "E190"];

const MILITARY_ORBITS: Record<string, Waypoint> = {
  "ae1234 RCH417 03-3119 C17": [50.2, 7.4, 31_000, 440],
  "ae04c5 QID71 58-0100 K35R": [53.6, 2.1, 24_000, 390],
  "43c6f3 RRR2741 ZM409 A400": [51.6, -2.4, 17_000, 320],
  "4d03c1 NATO05 LX-N90446 E3TF": [52.4, 20.3, 30_000, 380],
  "3f6a1d GAF891 10-27 A319": [48.9, 11.2, 35_000, 430],
  "ae6851 TRDNT3 169331 P8": [35.4, 18.6, 21_000, 340],
  "ae5d92 PAT204 10-00259 BE20": [38.6, -77.9, 16_000, 250],
  "ae2f0b C6012 6012 H60": [32.6, -117.4, 900, 115],
  "c2b571 CFC2540 130610 C30J": [44.6, -77.2, 19_000, 300],
  "87cc42 JF601 07-3604 B762": [35.9, 138.2, 28_000, 410],
  "c87f05 KIW764 NZ7012 C30J": [-37.4, 174.2, 14_000, 290],
  "7cf8d4 DRGN40 A39-004 A332": [-14.2, 132.0, 26_000, 400],
};

export const WORLD_FLIGHTS: readonly Flight[] = [
  ...Object.entries(MILITARY_ORBITS).map(([identity, center]) =>
    createOrbitFlight(parseMilitaryIdentity(identity), center, center[3] / 6),
  ),
  // Mode S without a position: counted by the military layer, never plotted.
  ...["ae0811 RCH902 00-0171 C17", "43c41a SHF514 ZH898 H47", "3b77a2 CTM1302 F-RBAF A400"].map(
    (identity) => () => ({ ...parseMilitaryIdentity(identity), type: "mode_s", alt_baro: 22_000 }),
  ),
  createOrbitFlight(
    { ...parseIdentity("4ca8d7 EIN52K EI-DVM A320"), squawk: "7600" },
    [53.3, -5.4, 7_000, 230],
    9,
  ),
];

function generateFlights(
  firstAddress: number,
  count: number,
  center: Coordinate,
  spreadKm: number,
): Flight[] {
  const random = createRandom(firstAddress);
  return Array.from({ length: count }, (_item, index) => {
    const hex = (firstAddress + index).toString(16);
    const callsign = `${pickItem(AIRLINE_PREFIXES, random)}${100 + Math.floor(random() * 8_900)}`;
    const registration = `N${100 + Math.floor(random() * 900)}SV`;
    const identity = parseIdentity(
      `${hex} ${callsign} ${registration} ${pickItem(AIRLINER_TYPES, random)}`,
    );
    const { lat, lon } = getDestination(center, random() * 360, Math.sqrt(random()) * spreadKm);
    const altitudeFt = 3_000 + Math.floor(random() * 38) * 1_000;
    const speedKt = Math.round(210 + altitudeFt / 140);
    return createOrbitFlight(
      identity,
      [lat, lon, altitudeFt, speedKt],
      spreadKm * (0.2 + random() * 0.3),
      random() * 360,
    );
  });
}

/** Returns the flights of one grid cell. Addresses encode the cell, so that lookups find them. */
function generateCellFlights(cellIndex: number): Flight[] {
  const lat = Math.floor(cellIndex / CELL_COLUMN_COUNT) * CELL_SIZE_DEG - 88;
  const lon = (cellIndex % CELL_COLUMN_COUNT) * CELL_SIZE_DEG - 180;
  const firstAddress = CELL_HEX_BASE + cellIndex * FLIGHTS_PER_CELL;
  return generateFlights(firstAddress, FLIGHTS_PER_CELL, { lat, lon }, 240);
}

/** Returns the same flights for each query near `center`, so that they persist while panning. */
export function generateFlightsNear(center: Coordinate): Flight[] {
  const { lat, lon } = roundCoordinate(center, CELL_SIZE_DEG);
  const row = Math.round((lat + 88) / CELL_SIZE_DEG);
  const column = Math.round((lon + 180) / CELL_SIZE_DEG) + CELL_COLUMN_COUNT;
  return [row - 1, row, row + 1]
    .filter((cellRow) => cellRow >= 0 && cellRow <= 44)
    .flatMap((cellRow) =>
      [column - 1, column, column + 1].flatMap((cellColumn) =>
        generateCellFlights(cellRow * CELL_COLUMN_COUNT + (cellColumn % CELL_COLUMN_COUNT)),
      ),
    );
}

/** Returns the flights of the cell that generated `hex`, if any. */
export function generateFlightsWithHex(hex: string): Flight[] {
  const address = parseInt(hex, 16);
  return address >= CELL_HEX_BASE && address < HIGH_LOAD_HEX_BASE
    ? generateCellFlights(Math.floor((address - CELL_HEX_BASE) / FLIGHTS_PER_CELL))
    : [];
}

export function generateHighLoadFlights(count: number, center: Coordinate): Flight[] {
  return generateFlights(HIGH_LOAD_HEX_BASE, count, center, 120);
}
