import type { Coordinate } from "../src/models/geo";

export const SCENARIO_DESCRIPTIONS = {
  default: "Sydney with traffic, incidents and spacecraft",
  "first-run": "A fresh install",
  emergency: "An aircraft squawks 7700",
  "nearby-incident": "A serious incident starts within 25 km",
  offline: "The network drops after the first poll",
  "feeds-failing": "Every provider returns an error",
  "location-denied": "Location permission is refused",
  empty: "Every provider answers with no records",
  "high-load": "1,500 aircraft, 3,000 incidents, 11,000 satellites",
} as const;

export type ScenarioId = keyof typeof SCENARIO_DESCRIPTIONS;

export const SCENARIO_IDS = Object.keys(SCENARIO_DESCRIPTIONS) as ScenarioId[];

/** Inner-west Sydney. The digits are distinctive, so that a test can search requests for them. */
export const SIMULATED_USER: Coordinate = { lat: -33.88731, lon: 151.15287 };
