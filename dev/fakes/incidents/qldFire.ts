import { QLD_FIRE_URL } from "../../../src/feeds/incidents/qldFireSource";
import { createArea, createIncidentProvider } from "./simulation";
import {
  createFeature,
  createFeatureCollectionBody,
  createPoint,
  createPolygon,
  formatWallClock,
  type FakeRecord,
} from "./wireFormat";

export interface QueenslandRecord extends FakeRecord {
  /** A warning's id starts with "WARN-". */
  id: string;
  level?: string;
  area?: string;
  action?: string;
}

export function createQldFireFeature(record: QueenslandRecord): object {
  const { id, ring, area = "Wattle Gully", action = "Stay Informed" } = record;
  const isWarning = id.startsWith("WARN-");
  return createFeature(ring ? createPolygon(ring) : createPoint(record), {
    UniqueID: id,
    WarningTitle: `${isWarning ? action.toUpperCase() : "Information"} - ${area}`,
    WarningLevel: record.level ?? (isWarning ? "Advice" : "Information"),
    WarningText: `A fire is burning near ${area}.\r\n\r\nSmoke may affect people and roads nearby.`,
    WarningArea: area,
    Latitude: record.lat,
    Longitude: record.lon,
    GroupedType: "FIRE VEGETATION",
    ItemDateTimeLocal_ISO: `${formatWallClock(record.time ?? Date.now(), 10)}+10:00`,
    ...(isWarning
      ? { CallToAction: action }
      : { CurrentStatus: "Going", Locality: area.toUpperCase(), VehiclesOnScene: 2 }),
    ...record.properties,
  });
}

export function createQldFireBody(records: readonly QueenslandRecord[]): string {
  return createFeatureCollectionBody(records.map(createQldFireFeature));
}

// prettier-ignore
export const respondAsQldFire = createIncidentProvider<QueenslandRecord>({
  url: QLD_FIRE_URL,
  createBody: createQldFireBody,
  listRecords: (minutesAgo) => [
    { id: "WARN-90001", area: "Currawong Downs and surrounding areas", time: minutesAgo(48), ...createArea({ lat: -26.9, lon: 151.6 }, 5) },
    { id: "QF9-27-900002", area: "Ironbark Flat", lat: -23.6, lon: 148.3, time: minutesAgo(300) },
    { id: "QF9-27-900003", area: "Marram Creek", lat: -27.6, lon: 152.6, time: minutesAgo(180), properties: { GroupedType: "FIRE PERMITTED BURN" } },
  ],
});
