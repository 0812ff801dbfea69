import { SILHOUETTES, type Silhouette } from "../../models/aircraft";
import { AIRLINE_ROWS, MILITARY_OPERATOR_ROWS } from "./tables/airlinePrefixes";
import { TYPE_ROWS_BY_SILHOUETTE } from "./tables/typeDesignators";

export interface AircraftType {
  manufacturer?: string;
  model?: string;
  silhouette?: Silhouette;
}

function splitAtFirstSpace(text: string): [head: string, tail: string] {
  const spaceIndex = text.indexOf(" ");
  return spaceIndex < 0 ? [text, ""] : [text.slice(0, spaceIndex), text.slice(spaceIndex + 1)];
}

function createTypeTable(): Map<string, Required<AircraftType>> {
  const table = new Map<string, Required<AircraftType>>();
  for (const silhouette of SILHOUETTES) {
    for (const row of TYPE_ROWS_BY_SILHOUETTE[silhouette].trim().split("\n")) {
      const [manufacturer = "", ...entries] = row.split("|");
      for (const [typeCode, model] of entries.map(splitAtFirstSpace)) {
        table.set(typeCode, { manufacturer, model, silhouette });
      }
    }
  }
  return table;
}

function createOperatorTable(rows: string): ReadonlyMap<string, string> {
  return new Map(rows.trim().split(/[|\n]/).map(splitAtFirstSpace));
}

export const TYPE_BY_DESIGNATOR: ReadonlyMap<string, Required<AircraftType>> = createTypeTable();

const MILITARY_OPERATOR_BY_PREFIX = createOperatorTable(MILITARY_OPERATOR_ROWS);

export const OPERATOR_BY_PREFIX = createOperatorTable(AIRLINE_ROWS + MILITARY_OPERATOR_ROWS);

// Longest first, so that "Airbus Helicopters" matches before "Airbus".
const MANUFACTURERS = [
  ...new Set([...TYPE_BY_DESIGNATOR.values()].map(({ manufacturer }) => manufacturer)),
  "Agusta Westland",
  "De Havilland",
]
  .sort((first, second) => second.length - first.length)
  .map((name) => ({ name, prefix: `${name.toUpperCase()} ` }));

/** Splits a provider's `desc`, such as "CESSNA 172 Skyhawk", after the manufacturer. */
export function parseTypeDescription(description: string): AircraftType {
  const upperCaseDescription = description.toUpperCase();
  const known = MANUFACTURERS.find(({ prefix }) => upperCaseDescription.startsWith(prefix));
  if (known) return { manufacturer: known.name, model: description.slice(known.prefix.length) };
  const [manufacturer, model] = splitAtFirstSpace(description);
  return model === "" ? { model: description } : { manufacturer, model };
}

/**
 * Returns the operator of a callsign that is a three-letter prefix followed by a digit.
 * A military aircraft never matches an airline: the tactical callsign RAM21 is not Royal Air Maroc.
 */
export function findOperator(callsign: string, isMilitary: boolean): string | undefined {
  const fourthCharacter = callsign.charAt(3);
  if (fourthCharacter < "0" || fourthCharacter > "9") return undefined;
  const table = isMilitary ? MILITARY_OPERATOR_BY_PREFIX : OPERATOR_BY_PREFIX;
  return table.get(callsign.slice(0, 3));
}
