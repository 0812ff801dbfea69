import { mapInBatches } from "../../../lib/batches";
import { listIncidentsWithin } from "../../../lib/incidents/proximity";
import { ALERT_RADIUS_KM, type Incident } from "../../../models/incident";
import type { Timestamp } from "../../../models/time";
import type { FeedDependencies } from "../../FeedSource";
import {
  ACCURACY_LABEL,
  buildIncident,
  replaceOutline,
  type IncidentDraft,
} from "../buildIncident";
import { createIncidentSource, type FeedPartResult } from "../createIncidentSource";
import type { IncidentQuery, IncidentSource } from "../IncidentSource";
import type { OutlineCache } from "../outlineCache";
import { joinGeometries } from "../parsing/geometry";
import { findInteriorPoint } from "../parsing/polygons";
import { fetchFeatures } from "../records";
import { isKnownCounty, mergeCounties } from "./counties";
import { describeAlert } from "./describeAlert";
import { groupMessages, mapMessage, type NwsAlert } from "./messages";
import { createZoneCache, describeZones, listZoneKeys, NWS_BASE_URL, NWS_HEADERS } from "./zones";

// Any unknown parameter is refused, and the `point` filter would transmit the user's position.
export const NWS_URL = `${NWS_BASE_URL}/alerts/active?status=actual`;

/** An alert before its zones are known. */
interface PendingAlert {
  draft: IncidentDraft;
  /** Outlined by its own polygons and its counties; absent when it has neither. */
  incident: Incident | undefined;
  /** Empty when every message has its own polygon. */
  zoneKeys: string[];
  /** True when the county data cannot outline all of the alert. */
  hasUnknownCounty: boolean;
}

function preparePendingAlert(alert: NwsAlert, nowMs: Timestamp): PendingAlert {
  const zonedMessages = alert.filter(({ polygon }) => !polygon);
  const isZoned = zonedMessages.length > 0;
  const zoneKeys = isZoned ? [...new Set(alert.flatMap(({ landZoneKeys }) => landZoneKeys))] : [];
  const counties = mergeCounties(zonedMessages.flatMap(({ countyCodes }) => countyCodes));
  const draft = describeAlert(alert);
  if (isZoned) {
    const accuracy = "Approximate: the warned area can differ from this outline";
    draft.extra = { ...draft.extra, ...describeZones(zoneKeys), [ACCURACY_LABEL]: accuracy };
  }
  const geometry = joinGeometries([...alert.map(({ polygon }) => polygon), counties]);
  return {
    draft,
    incident: geometry && buildIncident("nws", { ...draft, geometry }, nowMs),
    zoneKeys,
    hasUnknownCounty: zonedMessages.some(
      ({ countyCodes }) => countyCodes.length === 0 || !countyCodes.every(isKnownCounty),
    ),
  };
}

/** Returns the zones to fetch: first those near a watched location, then those without a county. */
function listNeededZoneKeys(pendingAlerts: PendingAlert[], query: IncidentQuery): string[] {
  const incidents = pendingAlerts.flatMap(({ incident }) => incident ?? []);
  const nearbyKeys = query.watchedLocations
    .flatMap((location) => listIncidentsWithin(incidents, location, ALERT_RADIUS_KM))
    .flatMap(({ incident }) => listZoneKeys(incident));
  const unlocatedKeys = pendingAlerts
    .filter(({ hasUnknownCounty }) => hasUnknownCounty)
    .flatMap(({ zoneKeys }) => zoneKeys);
  return [...nearbyKeys, ...unlocatedKeys];
}

/** Outlines `incident` by its zones if all of them are cached; a subset would understate it. */
function applyZones(incident: Incident, zones: OutlineCache): Incident {
  const zoneKeys = listZoneKeys(incident);
  const geometry = zoneKeys.every(zones.has) ? joinGeometries(zoneKeys.map(zones.get)) : undefined;
  return geometry
    ? { ...replaceOutline(incident, geometry), ...findInteriorPoint(geometry) }
    : incident;
}

function locateAlert(
  { draft, incident, zoneKeys }: PendingAlert,
  zones: OutlineCache,
  nowMs: Timestamp,
): Incident | undefined {
  if (incident) return applyZones(incident, zones);
  const geometry = joinGeometries(zoneKeys.map(zones.get));
  return geometry && applyZones(buildIncident("nws", { ...draft, geometry }, nowMs), zones);
}

/** NWS has no page per alert; this one lists the hazards at the marker. */
function addOfficialUrl(incident: Incident): Incident {
  const query = `lat=${incident.lat.toFixed(4)}&lon=${incident.lon.toFixed(4)}`;
  return { ...incident, officialUrl: `https://forecast.weather.gov/MapClick.php?${query}` };
}

/**
 * Keeps the key and the earliest start of each hazard. An update without a VTEC can change its
 * areas, and with them its id; it then continues the withdrawn incident that it references.
 */
function continueIncidents(
  incidents: Incident[],
  alerts: NwsAlert[],
  previousIncidents: readonly Incident[],
): Incident[] {
  const alertsById = new Map(alerts.map((alert) => [`nws:${alert[0].sourceId}`, alert]));
  const previousById = new Map(previousIncidents.map((previous) => [previous.id, previous]));
  const withdrawnIncidents = new Set(previousIncidents.filter(({ id }) => !alertsById.has(id)));
  return incidents.map((incident) => {
    const referencedIds = alertsById.get(incident.id)?.[0].referencedIds ?? [];
    const previous =
      previousById.get(incident.id) ??
      [...withdrawnIncidents].find(({ aliases }) =>
        aliases?.some((id) => referencedIds.includes(id)),
      );
    if (!previous) return incident;
    withdrawnIncidents.delete(previous);
    const startedAt =
      incident.startedAt && Math.min(incident.startedAt, previous.startedAt ?? Infinity);
    return { ...incident, notificationKey: previous.notificationKey, startedAt };
  });
}

export function createNwsSource(dependencies: FeedDependencies): IncidentSource {
  const zones = createZoneCache(dependencies);

  async function load(query: IncidentQuery): Promise<FeedPartResult> {
    const endpoint = { url: NWS_URL, headers: NWS_HEADERS };
    const messages = await fetchFeatures(dependencies.httpClient, endpoint, mapMessage);
    const alerts = groupMessages(messages.records);
    const pendingAlerts = await mapInBatches(alerts, (alert) =>
      preparePendingAlert(alert, query.nowMs),
    );
    const zoneErrors = await zones.load(listNeededZoneKeys(pendingAlerts, query));
    const incidents: Incident[] = [];
    const unresolvedIds: string[] = [];
    await mapInBatches(pendingAlerts, (pendingAlert) => {
      const incident = locateAlert(pendingAlert, zones, query.nowMs);
      if (incident) incidents.push(addOfficialUrl(incident));
      else unresolvedIds.push(`nws:${pendingAlert.draft.sourceId}`);
    });
    return {
      records: continueIncidents(incidents, alerts, query.previousIncidents),
      skippedCount: messages.skippedCount,
      unresolvedIds,
      // Where counties stand in for a failed zone, the list is still complete.
      partialErrors: unresolvedIds.length > 0 ? zoneErrors : [],
    };
  }

  return {
    ...createIncidentSource({ load }),
    async resolveOutline(incident) {
      if (incident.extra[ACCURACY_LABEL] === undefined) return incident;
      await zones.load(listZoneKeys(incident));
      const resolved = applyZones(incident, zones);
      return resolved === incident ? incident : addOfficialUrl(resolved);
    },
  };
}
