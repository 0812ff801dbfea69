// Victoria and Queensland give each re-issue of a warning a new id, and one fire can have many
// warnings at once. A warning's key is `<event>|<area>`, with `#<id>` added if that is in use.
import { containsPoint } from "../../lib/geo/area";
import { getDistanceKm } from "../../lib/geo/sphere";
import { getSeverityRank, type Incident } from "../../models/incident";
import { findInteriorPoint } from "./parsing/polygons";

const AREA_SEPARATOR = "|";
const ID_SEPARATOR = "#";

function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

/** Returns a `sourceKey` that ignores case, punctuation and the order of the listed places. */
export function createWarningKey(eventName: string, areaText: string): string {
  const placeNames = areaText
    .split(/,| and /i)
    .map(normalizeName)
    .filter(Boolean);
  return `${normalizeName(eventName)}${AREA_SEPARATOR}${placeNames.sort().join(",")}`;
}

function isWarning({ notificationKey }: Incident): boolean {
  return notificationKey.includes(AREA_SEPARATOR);
}

function hasSameKeyUpTo(separator: string, first: Incident, second: Incident): boolean {
  return first.notificationKey.split(separator)[0] === second.notificationKey.split(separator)[0];
}

function namesSameArea(warning: Incident, withdrawn: Incident): boolean {
  return hasSameKeyUpTo(ID_SEPARATOR, warning, withdrawn);
}

/** Matches a reworded area. In doubt, as on a rise in level, the warning counts as a new one. */
function coversSameArea(warning: Incident, withdrawn: Incident): boolean {
  return (
    hasSameKeyUpTo(AREA_SEPARATOR, warning, withdrawn) &&
    getSeverityRank(warning.severity) <= getSeverityRank(withdrawn.severity) &&
    warning.geometry !== undefined &&
    withdrawn.geometry !== undefined &&
    containsPoint(withdrawn.geometry, findInteriorPoint(warning.geometry)) &&
    containsPoint(warning.geometry, findInteriorPoint(withdrawn.geometry))
  );
}

/** Returns the key of each of `warnings` that is still listed or replaces a withdrawn one, by id. */
function findInheritedKeys(
  warnings: readonly Incident[],
  previousWarnings: readonly Incident[],
): Map<string, string> {
  const listedIds = new Set(warnings.map(({ id }) => id));
  const keysById = new Map<string, string>();
  const withdrawnWarnings = new Set<Incident>();
  for (const previous of previousWarnings) {
    if (listedIds.has(previous.id)) keysById.set(previous.id, previous.notificationKey);
    else withdrawnWarnings.add(previous);
  }
  for (const isReissue of [namesSameArea, coversSameArea]) {
    for (const warning of warnings.filter(({ id }) => !keysById.has(id))) {
      const [predecessor] = [...withdrawnWarnings]
        .filter((withdrawn) => isReissue(warning, withdrawn))
        .sort((first, second) => getDistanceKm(warning, first) - getDistanceKm(warning, second));
      if (!predecessor) continue;
      keysById.set(warning.id, predecessor.notificationKey);
      withdrawnWarnings.delete(predecessor);
    }
  }
  return keysById;
}

/**
 * Gives each re-issued warning the key of the warning that it replaces. No two listed warnings
 * share a key, so that the notification of one cannot suppress that of another.
 */
export function assignReissueKeys(
  incidents: readonly Incident[],
  previousIncidents: readonly Incident[],
): Incident[] {
  const keysById = findInheritedKeys(
    incidents.filter(isWarning),
    previousIncidents.filter(isWarning),
  );
  const usedKeys = new Set(keysById.values());
  return incidents.map((incident) => {
    if (!isWarning(incident)) return incident;
    const { id, notificationKey: ownKey } = incident;
    const notificationKey =
      keysById.get(id) ?? (usedKeys.has(ownKey) ? `${ownKey}${ID_SEPARATOR}${id}` : ownKey);
    usedKeys.add(notificationKey);
    return { ...incident, notificationKey };
  });
}
