import { getGeometryBounds } from "../../src/lib/geo/area";
import { getDestination } from "../../src/lib/geo/sphere";
import { SIMULATED_USER } from "../../dev/scenarios";
import { createIncident } from "./factories";

/** Returns the point `distanceKm` from the simulated user; due north by default. */
export function getPointFromUser(distanceKm, bearingDeg = 0) {
  return getDestination(SIMULATED_USER, bearingDeg, distanceKm);
}

export function createBoxRing(west, south, east, north) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Each argument is the list of rings of one polygon. */
export function createMultiPolygon(...polygons) {
  return { type: "MultiPolygon", coordinates: polygons };
}

export function createAreaIncident(ring, overrides = {}) {
  const geometry = createMultiPolygon([ring]);
  return createIncident({ geometry, bounds: getGeometryBounds(geometry), ...overrides });
}

export function createFeedResult(records, overrides = {}) {
  return { records, skippedCount: 0, partialErrors: [], unresolvedIds: [], ...overrides };
}

/** Replaces the source of `feedId` with one that returns `records`. Returns its `fetch` mock. */
export function stubIncidentFeed(services, feedId, records = []) {
  const fetch = jest.fn().mockResolvedValue(createFeedResult(records));
  services.feeds.incidents[feedId] = { fetch };
  return fetch;
}
