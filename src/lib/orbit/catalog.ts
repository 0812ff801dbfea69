import type {
  CatalogEntry,
  ElementGroup,
  Spacecraft,
  SpacecraftGroup,
} from "../../models/spacecraft";
import { collapseWhitespace } from "../text";
import type { OmmRecord } from "./omm";
import { propagateOrbit } from "./propagation";
import { getLength } from "./vectors";

const STATION_NAMES: Record<number, Pick<CatalogEntry, "name" | "fullName">> = {
  25544: { name: "ISS", fullName: "International Space Station" },
  48274: { name: "Tiangong", fullName: "Chinese Space Station" },
};
const FULL_NAMES: Record<number, string> = { 20580: "Hubble Space Telescope" };
const MODULE_PATTERN = /^(ISS \(|CSS \(|POISK$)/i;
const DEBRIS_PATTERN = /\b(DEB|R\/B|MODULE)\b/i;
const VISITING_PATTERN =
  /SOYUZ|PROGRESS|DRAGON|CYGNUS|SHENZHOU|TIANZHOU|HTV|STARLINER|DREAM CHASER|MENGZHOU/i;
const MAX_DOCKED_DISTANCE_KM = 50;

const SPACECRAFT_GROUP_BY_ELEMENT_GROUP: Record<ElementGroup, SpacecraftGroup> = {
  stations: "visiting",
  visual: "bright",
  "gps-ops": "gps",
  starlink: "starlink",
};

/** Turns "SOYUZ-MS 29" into "Soyuz-MS 29". Words of up to three letters are abbreviations. */
function capitalizeWords(name: string): string {
  return name.replace(/[A-Z]{4,}/g, (word) => word.charAt(0) + word.slice(1).toLowerCase());
}

/** Returns the name and group of `omm`, or undefined for an object that the app does not show. */
export function classifyRecord(
  omm: OmmRecord,
  elementGroup: ElementGroup,
): Omit<CatalogEntry, "noradId"> | undefined {
  const stationNames = STATION_NAMES[omm.NORAD_CAT_ID];
  if (stationNames) return { ...stationNames, group: "station" };
  const name = collapseWhitespace(omm.OBJECT_NAME);
  if (MODULE_PATTERN.test(name)) return undefined;
  const group = SPACECRAFT_GROUP_BY_ELEMENT_GROUP[elementGroup];
  if (group !== "visiting") return { name, fullName: FULL_NAMES[omm.NORAD_CAT_ID], group };
  const isVisiting = VISITING_PATTERN.test(name) && !DEBRIS_PATTERN.test(name);
  return isVisiting ? { name: capitalizeWords(name), group } : undefined;
}

/** Compares at the newer epoch, because a docked craft can carry an older copy of the elements. */
function isDocked(craft: Spacecraft, station: Spacecraft): boolean {
  const comparedAt = Math.max(craft.epochAt, station.epochAt);
  const first = propagateOrbit(craft, comparedAt)?.positionKm;
  const second = propagateOrbit(station, comparedAt)?.positionKm;
  if (!first || !second) return false;
  const offsetKm = { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
  return getLength(offsetKm) <= MAX_DOCKED_DISTANCE_KM;
}

/** Keeps the first entry of each NORAD id, and links each docked craft to its station. */
export function createCoreCatalog(spacecraftList: readonly Spacecraft[]): Spacecraft[] {
  const spacecraftById = new Map<number, Spacecraft>();
  for (const spacecraft of spacecraftList) {
    if (!spacecraftById.has(spacecraft.noradId)) spacecraftById.set(spacecraft.noradId, spacecraft);
  }
  const catalog = [...spacecraftById.values()];
  const stations = listStations(catalog);
  return catalog.map((craft) =>
    craft.group === "visiting"
      ? { ...craft, dockedToId: stations.find((station) => isDocked(craft, station))?.noradId }
      : craft,
  );
}

export function listStations(catalog: readonly Spacecraft[]): Spacecraft[] {
  return catalog.filter(({ group }) => group === "station");
}

export function findSpacecraft(
  catalog: readonly Spacecraft[],
  noradId: number | undefined,
): Spacecraft | undefined {
  if (noradId === undefined) return undefined;
  return catalog.find((spacecraft) => spacecraft.noradId === noradId);
}
