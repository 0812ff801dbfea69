import { z } from "zod";

import { mapInBatches } from "../../../lib/batches";
import { getDistanceKm } from "../../../lib/geo/sphere";
import type { Incident, Severity } from "../../../models/incident";
import type { FeedDependencies } from "../../FeedSource";
import {
  ACCURACY_LABEL,
  buildIncident,
  replaceOutline,
  type IncidentDraft,
} from "../buildIncident";
import { createIncidentSource, type FeedPartResult } from "../createIncidentSource";
import type { IncidentQuery, IncidentSource } from "../IncidentSource";
import { LOOKUP_TIMEOUT_MS } from "../lookups";
import { createOutlineCache } from "../outlineCache";
import {
  featureCollectionSchema,
  numberSchema,
  objectSchema,
  paragraphsSchema,
  readObject,
  readText,
  requiredTextSchema,
  textSchema,
} from "../parsing/fields";
import { joinGeometries, readShape } from "../parsing/geometry";
import { joinText } from "../parsing/text";
import { LONDON_ZONE, parseTime } from "../parsing/times";
import { fetchJson, mapRecords } from "../records";
import {
  createFloodAreaCenters,
  createFloodAreaUrl,
  itemsBodySchema,
  UK_EA_BASE_URL,
} from "./floodAreaCenters";

export const UK_EA_URL = `${UK_EA_BASE_URL}/floods`;

/** Areas follow long rivers and coasts, so one can be near although its centre is this far. */
const OUTLINE_RADIUS_KM = 75;
const OUTLINE_TOLERANCE_DEG = 0.001;
const AREA_CODE_LABEL = "Flood area code";

const NO_LONGER_IN_FORCE_LEVEL = 4;
const SEVERITY_BY_LEVEL = new Map<number | undefined, Severity>([
  [1, "emergency"],
  [2, "warning"],
  [3, "watch"],
]);

const warningSchema = z.object({
  floodAreaID: requiredTextSchema,
  description: textSchema,
  message: paragraphsSchema,
  severity: textSchema,
  severityLevel: numberSchema,
  isTidal: z.unknown().optional(),
  eaAreaName: textSchema,
  floodArea: objectSchema,
  timeMessageChanged: textSchema,
  timeSeverityChanged: textSchema,
});

interface FloodWarning {
  areaCode: string;
  draft: IncidentDraft;
}

function mapWarning(record: unknown): FloodWarning | undefined {
  const warning = warningSchema.parse(record);
  if (warning.severityLevel === NO_LONGER_IN_FORCE_LEVEL) return undefined;
  const { floodAreaID: areaCode, floodArea } = warning;
  const levelLabel = warning.severity || "Flood notice";
  const draft: IncidentDraft = {
    // The code names the area, not the flood. The time distinguishes a later flood there.
    sourceId: `${areaCode}-${warning.timeSeverityChanged}`,
    title: joinText([levelLabel, warning.description], ": "),
    category: "flood",
    severity: SEVERITY_BY_LEVEL.get(warning.severityLevel) ?? "advice",
    levelLabel,
    status: levelLabel,
    description: warning.message,
    extra: {
      Area: warning.description,
      County: readText(floodArea.county),
      "River or sea": readText(floodArea.riverOrSea),
      Tidal: warning.isTidal === true ? "Yes" : "No",
      "Agency area": warning.eaAreaName,
      [AREA_CODE_LABEL]: areaCode,
      [ACCURACY_LABEL]: "Approximate: the centre of the flood area",
    },
    officialUrl: `https://check-for-flooding.service.gov.uk/target-area/${encodeURIComponent(areaCode)}`,
    startedAt: parseTime(warning.timeSeverityChanged, LONDON_ZONE),
    updatedAt: parseTime(warning.timeMessageChanged, LONDON_ZONE),
  };
  return { areaCode, draft };
}

function getAreaCode(incident: Incident): string {
  return incident.extra[AREA_CODE_LABEL] ?? "";
}

/** Returns the codes of the areas whose outline matters to a watched location, nearest first. */
function listNearbyCodes(incidents: Incident[], { watchedLocations }: IncidentQuery): string[] {
  return incidents
    .map((incident) => ({
      code: getAreaCode(incident),
      distanceKm: Math.min(...watchedLocations.map((origin) => getDistanceKm(origin, incident))),
    }))
    .filter(({ distanceKm }) => distanceKm <= OUTLINE_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ code }) => code);
}

export function createUkEaSource(dependencies: FeedDependencies): IncidentSource {
  const { httpClient, fileStorage } = dependencies;
  const centers = createFloodAreaCenters(dependencies);
  const outlines = createOutlineCache({
    storage: fileStorage,
    storageKey: "uk-ea.outlines",
    toleranceDeg: OUTLINE_TOLERANCE_DEG,
    async fetchOutline(code) {
      const endpoint = { url: `${createFloodAreaUrl(code)}/polygon`, timeoutMs: LOOKUP_TIMEOUT_MS };
      const { features } = await fetchJson(httpClient, endpoint, featureCollectionSchema);
      return joinGeometries(features.map((item) => readShape(readObject(item).geometry).geometry));
    },
  });

  function addCachedOutline(incident: Incident): Incident {
    const outline = outlines.get(getAreaCode(incident));
    return outline ? replaceOutline(incident, outline) : incident;
  }

  async function load(query: IncidentQuery): Promise<FeedPartResult> {
    const { items } = await fetchJson(httpClient, { url: UK_EA_URL }, itemsBodySchema);
    const { records: warnings, skippedCount } = await mapRecords(items, mapWarning, UK_EA_URL);
    const centerErrors = await centers.load(warnings.map(({ areaCode }) => areaCode));
    const incidents: Incident[] = [];
    const unresolvedIds: string[] = [];
    await mapInBatches(warnings, ({ areaCode, draft }) => {
      const point = centers.get(areaCode);
      if (point) incidents.push(buildIncident("uk-ea", { ...draft, point }, query.nowMs));
      else unresolvedIds.push(`uk-ea:${draft.sourceId}`);
    });
    // A failed outline leaves the warning at its centre, so the list is still complete.
    await outlines.load(listNearbyCodes(incidents, query));
    const records = await mapInBatches(incidents, addCachedOutline);
    const partialErrors = unresolvedIds.length > 0 ? centerErrors : [];
    return { records, skippedCount, unresolvedIds, partialErrors };
  }

  return {
    ...createIncidentSource({ load }),
    async resolveOutline(incident) {
      if (incident.geometry) return incident;
      await outlines.load([getAreaCode(incident)]);
      return addCachedOutline(incident);
    },
  };
}
