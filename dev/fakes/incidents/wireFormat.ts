import type { Geometry, Polygon, Position } from "geojson";

import type { Coordinate } from "../../../src/models/geo";
import { HOUR_MS, type Timestamp } from "../../../src/models/time";

/** The fields that every record builder takes. */
export interface FakeRecord extends Coordinate {
  /** The time of the last update; defaults to the current time. */
  time?: Timestamp;
  /** A closed ring of `[lon, lat]` positions. */
  ring?: Position[];
  /** Wire-format fields that replace the generated ones. */
  properties?: Record<string, unknown>;
}

export function createFeatureCollectionBody(features: readonly unknown[]): string {
  return JSON.stringify({ type: "FeatureCollection", features });
}

export function createFeature(geometry: Geometry | null, properties: object): object {
  return { type: "Feature", geometry, properties };
}

export function createPoint({ lat, lon }: Coordinate): Geometry {
  return { type: "Point", coordinates: [lon, lat] };
}

export function createPolygon(ring: Position[]): Polygon {
  return { type: "Polygon", coordinates: [ring] };
}

/** Returns an RSS document. `items` hold the XML inside each `item` element. */
export function createRssBody(items: readonly string[]): string {
  const itemsXml = items.map((item) => `<item>${item}</item>`).join("\n");
  return `<?xml version="1.0"?>\n<rss version="2.0"><channel><title>Simulated</title>\n${itemsXml}\n</channel></rss>`;
}

export function createXmlElement(name: string, text: string | number): string {
  return `<${name}>${String(text).replace(/&/g, "&amp;").replace(/</g, "&lt;")}</${name}>`;
}

/** Returns "2027-01-11T13:00:00", the wall-clock time at a UTC offset of `offsetHours`. */
export function formatWallClock(timestamp: Timestamp, offsetHours = 0): string {
  return new Date(timestamp + offsetHours * HOUR_MS).toISOString().slice(0, 19);
}

/** Returns "Mon, 11 Jan 2027 13:00:00", the wall-clock time at a UTC offset of `offsetHours`. */
export function formatNamedWallClock(timestamp: Timestamp, offsetHours: number): string {
  return new Date(timestamp + offsetHours * HOUR_MS).toUTCString().replace(" GMT", "");
}
