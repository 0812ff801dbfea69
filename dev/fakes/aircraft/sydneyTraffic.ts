// Invented traffic on plausible routes, with Sydney Airport landing to the south.
import type { AircraftRecord } from "./aircraftBody";
import {
  createOrbitFlight,
  createParkedFlight,
  createRouteFlight,
  parseIdentity,
  type Flight,
  type Waypoint,
} from "./flights";

const FINAL_16R: Waypoint[] = [
  [-33.72, 151.119, 4_000, 200],
  [-33.83, 151.146, 1_950, 160],
  [-33.929, 151.1716, 0, 135],
  [-33.955, 151.178, 0, 20],
];
const FINAL_16L: Waypoint[] = [
  [-33.71, 151.128, 4_600, 200],
  [-33.9496, 151.1883, 0, 130],
  [-33.968, 151.193, 0, 20],
];
const TAKEOFF_16R: Waypoint[] = [
  [-33.93, 151.1718, 0, 20],
  [-33.95, 151.177, 0, 160],
  [-34.06, 151.205, 4_000, 240],
];

const NORTH_ARRIVAL: Waypoint[] = [
  [-32.7, 151.25, 24_000, 400],
  [-33.4, 151.06, 8_000, 270],
  ...FINAL_16R,
];
const SOUTH_ARRIVAL: Waypoint[] = [
  [-34.7, 150.3, 24_000, 400],
  [-34.0, 150.88, 9_000, 280],
  [-33.7, 150.98, 5_500, 230],
  [-33.66, 151.07, 4_700, 210],
  ...FINAL_16R,
];
const EAST_ARRIVAL: Waypoint[] = [
  [-34.1, 152.6, 24_000, 410],
  [-33.85, 151.45, 8_000, 260],
  [-33.66, 151.27, 6_000, 230],
  [-33.65, 151.16, 5_200, 210],
  ...FINAL_16L,
];
const SOUTH_DEPARTURE: Waypoint[] = [
  ...TAKEOFF_16R,
  [-34.3, 151.0, 12_000, 320],
  [-35.2, 149.9, 33_000, 450],
];
const EAST_DEPARTURE: Waypoint[] = [
  ...TAKEOFF_16R,
  [-34.1, 151.45, 9_000, 290],
  [-33.8, 153.0, 31_000, 480],
];
const WEST_DEPARTURE: Waypoint[] = [
  ...TAKEOFF_16R,
  [-34.08, 151.0, 8_000, 270],
  [-33.3, 149.6, 28_000, 440],
];
const REGIONAL_ARRIVAL: Waypoint[] = [
  [-33.35, 149.8, 17_000, 270],
  [-33.6, 150.95, 6_000, 230],
  ...FINAL_16L,
];
const NORTHBOUND_AIRWAY: Waypoint[] = [
  [-35.3, 150.0, 37_000, 470],
  [-32.4, 151.6, 37_000, 470],
];
const WESTBOUND_AIRWAY: Waypoint[] = [
  [-34.3, 153.0, 38_000, 440],
  [-33.5, 149.3, 38_000, 440],
];
const SOUTHBOUND_AIRWAY: Waypoint[] = [
  [-32.4, 151.9, 36_000, 450],
  [-35.3, 150.5, 36_000, 450],
];
const REGIONAL_DEPARTURE: Waypoint[] = [
  ...TAKEOFF_16R,
  [-34.0, 151.36, 6_000, 220],
  [-33.0, 151.7, 18_000, 280],
];
const COASTAL_ROUTE: Waypoint[] = [
  [-33.55, 151.37, 1_500, 105],
  [-33.83, 151.31, 500, 100],
  [-34.08, 151.24, 500, 100],
  [-34.45, 150.95, 2_500, 105],
];
const BANKSTOWN_DEPARTURE: Waypoint[] = [
  [-33.924, 150.988, 0, 65],
  [-33.87, 150.92, 1_500, 100],
  [-33.5, 150.3, 6_500, 140],
];

/** Each row is "hex callsign registration type" and the start as a fraction of the route. */
function createRouteFlights(route: Waypoint[], rows: Record<string, number>): Flight[] {
  return Object.entries(rows).map(([identity, startFraction]) =>
    createRouteFlight(parseIdentity(identity), route, startFraction),
  );
}

export function parseMilitaryIdentity(identity: string): AircraftRecord {
  return { ...parseIdentity(identity), dbFlags: 1 };
}

/** The aircraft that squawks 7700 in the `emergency` scenario. */
export const EMERGENCY_HEX = "7c6db8";

export const SYDNEY_FLIGHTS: readonly Flight[] = [
  // QFA12 passes within 1 km of the simulated user about 90 s into the simulation.
  ...createRouteFlights(NORTH_ARRIVAL, {
    "7c6b2d QFA12 VH-OQA A388": 0.8,
    "7c6d91 VOZ938 VH-YIR B738": 0.63,
    "780a2b CPA101 B-KQF B77W": 0.42,
    "7c7a3c QFA521 VH-VZR B738": 0.22,
    "76cdb2 SIA231 9V-SHB A359": 0.04,
  }),
  ...createRouteFlights(SOUTH_ARRIVAL, {
    "7c6c55 JST506 VH-VFN A320": 0.93,
    "7c6db8 QFA432 VH-VXA B738": 0.58,
    "7c7ab2 VOZ833 VH-YWA B738": 0.4,
    "7c146a QFA642 VH-EBO A332": 0.24,
    "7c78e1 QLK1428 VH-X4B BCS3": 0.08,
  }),
  ...createRouteFlights(EAST_ARRIVAL, {
    "c8273b ANZ103 ZK-NZE B789": 0.78,
    "c88091 FJI911 DQ-FAI A359": 0.5,
    "a2e7c4 UAL863 N2846U B77W": 0.3,
    "e80452 LAN809 CC-BGK B789": 0.1,
  }),
  ...createRouteFlights(REGIONAL_ARRIVAL, {
    "7c80f5 RXA6473 VH-ZRN SF34": 0.67,
    "7c5305 QLK43D VH-QOF DH8D": 0.42,
    "7c0f84 AM223 VH-NAO B350": 0.15,
  }),
  ...createRouteFlights(SOUTH_DEPARTURE, {
    "7c6de3 QFA445 VH-VYE B738": 0.07,
    "7c4ef2 JST517 VH-OFE A21N": 0.28,
    "7c6a3e VOZ846 VH-8IA B38M": 0.52,
    "7c2f1b - VH-LZP GLEX": 0.78,
  }),
  ...createRouteFlights(EAST_DEPARTURE, {
    "7c806a QFA143 VH-ZNG B789": 0.2,
    "a67f21 DAL40 N516DN A359": 0.48,
    "a4d8c9 UPS35 N612UP B748": 0.76,
  }),
  ...createRouteFlights(WEST_DEPARTURE, {
    "8963e4 UAE415 A6-EUF A388": 0.33,
    "06a1c2 QTR909 A7-BEK B77W": 0.6,
    "7c39d7 VHLPJ VH-LPJ C525": 0.82,
  }),
  ...createRouteFlights(NORTHBOUND_AIRWAY, {
    "7c6ca7 JST562 VH-VGT A320": 0.45,
    "7c77f4 QFA616 VH-XZA B738": 0.7,
    "7c7181 UTY7712 VH-UYB E190": 0.16,
  }),
  ...createRouteFlights(WESTBOUND_AIRWAY, {
    "c827f1 ANZ175 ZK-NZK B789": 0.42,
    "7c1b44 VHFGJ VH-FGJ PC24": 0.12,
  }),
  ...createRouteFlights(COASTAL_ROUTE, {
    "7c25a9 HPR VH-HPR SR22": 0.3,
    "7c5c30 SWB VH-SWB C208": 0.08,
    "7c3412 KXW VH-KXW C182": 0.66,
  }),
  ...createRouteFlights(SOUTHBOUND_AIRWAY, {
    "7c6d27 VOZ1218 VH-VUZ B738": 0.38,
    "7c6ce0 JST567 VH-VWU A321": 0.6,
    "78a1c4 CES737 B-32CP A359": 0.15,
  }),
  ...createRouteFlights(REGIONAL_DEPARTURE, {
    "7c80e8 RXA6954 VH-ZRC SF34": 0.3,
    "7c3924 QLK108D VH-LQG DH8D": 0.62,
    "7c1c9e FD214 VH-FVE PC12": 0.8,
  }),
  ...createRouteFlights(BANKSTOWN_DEPARTURE, {
    "7c7c58 YTF VH-YTF DA40": 0.14,
    "7c2e09 JMV VH-JMV BE58": 0.5,
  }),

  // Training circuits at Bankstown and Camden.
  createOrbitFlight(parseIdentity("7c5a71 SFA VH-SFA P28A"), [-33.915, 150.99, 1_000, 85], 2.2),
  createOrbitFlight(
    parseIdentity("7c0c3d CKP VH-CKP C172"),
    [-33.935, 150.975, 1_100, 90],
    2.6,
    200,
  ),
  createOrbitFlight(parseIdentity("7c47e2 OWN VH-OWN C152"), [-34.03, 150.69, 1_300, 80], 2.4, 90),
  createOrbitFlight(parseIdentity("7c1f6b GCM VH-GCM AS21"), [-34.1, 150.62, 4_200, 50], 0.7),

  createOrbitFlight(
    parseIdentity("7c6178 RSCU201 VH-TJK A139"),
    [-33.8, 151.0, 1_400, 110],
    6,
    120,
  ),
  createOrbitFlight(
    { ...parseIdentity("7c4e21 POL32 VH-PHW B429"), ownOp: "NSW Police Force" },
    [-33.9, 151.08, 1_200, 70],
    1.5,
  ),
  createOrbitFlight(parseIdentity("7c2b9e HBR VH-HBR R44"), [-33.85, 151.24, 800, 80], 2.5, 250),

  // Richmond and the training area off Williamtown.
  createOrbitFlight(
    parseMilitaryIdentity("7cf83a TROJ21 A97-448 C30J"),
    [-33.6, 150.78, 2_500, 190],
    7,
  ),
  createOrbitFlight(
    parseMilitaryIdentity("7cf86c ASY312 A41-209 C17"),
    [-33.45, 150.6, 11_000, 280],
    16,
    140,
  ),
  createOrbitFlight(
    parseMilitaryIdentity("7cfa52 VIPR11 A35-017 F35"),
    [-33.2, 152.2, 24_000, 460],
    24,
    220,
  ),
  createOrbitFlight(
    parseMilitaryIdentity("7cf9b1 TIGR07 N48-012 H60"),
    [-34.9, 150.7, 1_500, 120],
    9,
  ),

  createParkedFlight(
    parseIdentity("7c4926 QFA1 VH-OQG A388"),
    { lat: -33.9368, lon: 151.1662 },
    78,
  ),
  createParkedFlight(
    parseIdentity("7c6c96 JST768 VH-VQG A320"),
    { lat: -33.9352, lon: 151.1801 },
    348,
  ),
  createParkedFlight(
    parseIdentity("7c80d2 RXA6117 VH-ZLS SF34"),
    { lat: -33.9373, lon: 151.1846 },
    168,
  ),
  createParkedFlight(
    { hex: "7cf7c3", flight: "SAFETY2 ", type: "adsb_icao_nt", category: "C2" },
    { lat: -33.944, lon: 151.179 },
    0,
  ),
];
