import type { Position } from "geojson";

import { getDestination, RADIANS_PER_DEGREE } from "../../../src/lib/geo/sphere";
import type { BoundingBox, Coordinate } from "../../../src/models/geo";
import { MINUTE_MS, type Timestamp } from "../../../src/models/time";
import type { FakeProvider, FakeRequest } from "../FakeProvider";
import { createRandom, pickItem } from "../random";

const NAME_STARTS = "Wattle Currawong Ironbark Kestrel Marram Tallow Brindle Quoll".split(" ");
const NAME_ENDS = "Gully Ridge Hollow Crossing Flat Spur Reach Glen".split(" ");

/** Returns a time `minuteCount` before the simulation started, the same on every poll. */
export type MinutesAgo = (minuteCount: number) => Timestamp;

interface SimulatedFeed<T> {
  /** The start of the URLs to answer. */
  url: string;
  createBody(records: T[], request: FakeRequest): string;
  listRecords(minutesAgo: MinutesAgo, request: FakeRequest): T[];
  /** The records that the `high-load` scenario adds. */
  listHighLoadRecords?(minutesAgo: MinutesAgo): T[];
}

export function createIncidentProvider<T>(feed: SimulatedFeed<T>): FakeProvider {
  return (request) => {
    const { url, scenarioId, startedAt } = request;
    if (!url.startsWith(feed.url)) return undefined;
    if (scenarioId === "empty") return feed.createBody([], request);
    const minutesAgo: MinutesAgo = (minuteCount) => startedAt - minuteCount * MINUTE_MS;
    const addedRecords = scenarioId === "high-load" ? feed.listHighLoadRecords?.(minutesAgo) : [];
    const records = [...feed.listRecords(minutesAgo, request), ...(addedRecords ?? [])];
    return feed.createBody(records, request);
  };
}

interface ScatteredSite extends Coordinate {
  index: number;
  name: string;
}

/** Returns `count` sites with invented names inside `bounds`, the same on every call. */
export function scatterSites(count: number, bounds: BoundingBox): ScatteredSite[] {
  const [west, south, east, north] = bounds;
  const random = createRandom(count);
  return Array.from({ length: count }, (_, index) => ({
    index,
    name: `${pickItem(NAME_STARTS, random)} ${pickItem(NAME_ENDS, random)}`,
    lat: south + random() * (north - south),
    lon: west + random() * (east - west),
  }));
}

/** Returns a ragged closed ring, stretched from north-west to south-east like a wind-driven fire. */
export function createPerimeter(
  center: Coordinate,
  radiusKm: number,
  vertexCount = 120,
): Position[] {
  const random = createRandom(Math.round(Math.abs(center.lat * center.lon) * 100));
  const waves = [3, 4, 5, 7, 11, 17, 29].map((frequency) => ({ frequency, phase: random() * 7 }));
  const ring = Array.from({ length: vertexCount }, (_, index) => {
    const bearingDeg = (360 * index) / vertexCount;
    const angle = bearingDeg * RADIANS_PER_DEGREE;
    const scale = waves.reduce(
      (sum, { frequency, phase }) => sum + (0.33 / frequency) * Math.sin(frequency * angle + phase),
      1 - 0.3 * Math.sin(2 * angle),
    );
    const { lat, lon } = getDestination(center, bearingDeg, radiusKm * scale);
    return [lon, lat];
  });
  return [...ring, ...ring.slice(0, 1)];
}

/** Returns `center` with a perimeter around it, as the position fields of a record. */
export function createArea(
  center: Coordinate,
  radiusKm: number,
): Coordinate & { ring: Position[] } {
  return { lat: center.lat, lon: center.lon, ring: createPerimeter(center, radiusKm) };
}
