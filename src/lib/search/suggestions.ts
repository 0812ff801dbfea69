import type { Aircraft } from "../../models/aircraft";
import type { Coordinate } from "../../models/geo";
import type { Incident } from "../../models/incident";
import type { Spacecraft } from "../../models/spacecraft";
import { findNearestIncident } from "../incidents/proximity";
import { listStations } from "../orbit/catalog";
import { findClosestAircraft } from "../sky/overhead";
import { listSpacecraftResults, type SearchResult } from "./searchResults";

interface SuggestionInput {
  aircraftList: readonly Aircraft[];
  incidents: readonly Incident[];
  catalog: readonly Spacecraft[];
  position: Coordinate | undefined;
}

/** Returns the closest aircraft, the nearest incident and the space stations, where each is known. */
export function listSuggestions(input: SuggestionInput): SearchResult[] {
  const { aircraftList, incidents, catalog, position } = input;
  const aircraft = position && findClosestAircraft(aircraftList, position)?.aircraft;
  const incident = position && findNearestIncident(incidents, position)?.incident;
  const suggestions: SearchResult[] = [];
  if (aircraft) suggestions.push({ kind: "aircraft", aircraft });
  if (incident) suggestions.push({ kind: "incident", incident });
  return suggestions.concat(listSpacecraftResults(listStations(catalog)));
}
