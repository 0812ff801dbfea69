import type { Aircraft } from "../../models/aircraft";
import type { Incident } from "../../models/incident";
import type { CatalogEntry } from "../../models/spacecraft";
import { getAircraftName } from "../aircraft/names";
import { sortMostSevereFirst } from "../incidents/ordering";
import { getTypeName } from "../sky/aircraftDetails";

export const SEARCH_KINDS = ["aircraft", "incident", "spacecraft"] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

export type SearchResult =
  | { kind: "aircraft"; aircraft: Aircraft }
  | { kind: "incident"; incident: Incident }
  | { kind: "spacecraft"; spacecraft: CatalogEntry };

export interface SearchFields {
  /** Values that name one record, such as a registration. An exact match on one ranks first. */
  identifiers: (string | undefined)[];
  labels: (string | undefined)[];
}

export function getSearchFields(result: SearchResult): SearchFields {
  switch (result.kind) {
    case "aircraft": {
      const { callsign, registration, hex, typeCode, operator } = result.aircraft;
      return {
        identifiers: [callsign, registration, hex],
        labels: [typeCode, getTypeName(result.aircraft), operator],
      };
    }
    case "incident": {
      const { title, category, levelLabel } = result.incident;
      return {
        identifiers: [],
        labels: [title, category === "other" ? undefined : category, levelLabel],
      };
    }
    case "spacecraft": {
      const { name, noradId, fullName } = result.spacecraft;
      return { identifiers: [name, String(noradId)], labels: [fullName] };
    }
  }
}

/** Returns a key that is unique within the result's kind. */
export function getResultKey(result: SearchResult): string {
  switch (result.kind) {
    case "aircraft":
      return result.aircraft.hex;
    case "incident":
      return result.incident.id;
    case "spacecraft":
      return String(result.spacecraft.noradId);
  }
}

/** Orders by name, so that rows do not move when a poll lists the aircraft in another order. */
export function listAircraftResults(aircraftList: readonly Aircraft[]): SearchResult[] {
  return aircraftList
    .map((aircraft) => ({ aircraft, sortKey: `${getAircraftName(aircraft)} ${aircraft.hex}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ aircraft }) => ({ kind: "aircraft", aircraft }));
}

/** Orders by severity, highest first. */
export function listIncidentResults(incidents: readonly Incident[]): SearchResult[] {
  return sortMostSevereFirst(incidents).map((incident) => ({ kind: "incident", incident }));
}

export function listSpacecraftResults(catalog: readonly CatalogEntry[]): SearchResult[] {
  return catalog.map((spacecraft) => ({ kind: "spacecraft", spacecraft }));
}
