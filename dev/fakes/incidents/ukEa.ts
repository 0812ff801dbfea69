import type { Position } from "geojson";

import { LONDON_ZONE } from "../../../src/feeds/incidents/parsing/times";
import { createFloodAreaUrl } from "../../../src/feeds/incidents/ukEa/floodAreaCenters";
import { UK_EA_URL } from "../../../src/feeds/incidents/ukEa/ukEaSource";
import { HOUR_MS } from "../../../src/models/time";
import type { FakeProvider } from "../FakeProvider";
import { createIncidentProvider, createPerimeter } from "./simulation";
import {
  createFeature,
  createFeatureCollectionBody,
  createPolygon,
  formatWallClock,
  type FakeRecord,
} from "./wireFormat";

const LEVEL_NAMES = ["Severe flood warning", "Flood warning", "Flood alert", "No longer in force"];

export interface FloodWarning extends FakeRecord {
  code: string;
  name?: string;
  /** 1 is the most severe, and 4 is no longer in force. */
  level?: number;
}

const SIMULATED_WARNINGS: FloodWarning[] = [
  { code: "900FWF001", name: "River Marram at Tallowbridge", level: 2, lat: 52.19, lon: -2.23 },
  { code: "900WAF002", name: "Upper Brindle Beck", level: 3, lat: 54.02, lon: -1.35 },
];

function createItem(warning: FloodWarning): object {
  const { code, name = "River Marram", level = 3, time = Date.now() } = warning;
  const wallClock = formatWallClock(time, LONDON_ZONE(time + HOUR_MS) === time ? 1 : 0);
  return {
    floodAreaID: code,
    description: name,
    message: "River levels are rising after heavy rain. Avoid low-lying roads and footpaths.",
    severity: LEVEL_NAMES[level - 1],
    severityLevel: level,
    isTidal: false,
    floodArea: { notation: code, county: "Kestrelshire" },
    timeMessageChanged: wallClock,
    timeSeverityChanged: wallClock,
    ...warning.properties,
  };
}

export function createUkEaBody(warnings: readonly FloodWarning[]): string {
  return JSON.stringify({ items: warnings.map(createItem) });
}

/** Returns the centres of the areas of `warnings`: an object for one area, an array for several. */
export function createFloodAreasBody(warnings: readonly FloodWarning[]): string {
  const items = warnings.map(({ code, lat, lon }) => ({ notation: code, lat, long: lon }));
  return JSON.stringify({ items: items.length === 1 ? items[0] : items });
}

export function createFloodOutlineBody(ring: Position[]): string {
  return createFeatureCollectionBody([createFeature(createPolygon(ring), {})]);
}

export const respondAsUkEa = createIncidentProvider<FloodWarning>({
  url: UK_EA_URL,
  createBody: createUkEaBody,
  listRecords: (minutesAgo) =>
    SIMULATED_WARNINGS.map((warning) => ({ ...warning, time: minutesAgo(170) })),
});

export const respondAsFloodAreas: FakeProvider = ({ url }) => {
  const warning = SIMULATED_WARNINGS.find(({ code }) => url.startsWith(createFloodAreaUrl(code)));
  if (!warning) return undefined;
  return url.endsWith("/polygon")
    ? createFloodOutlineBody(createPerimeter(warning, 2))
    : createFloodAreasBody([warning]);
};
