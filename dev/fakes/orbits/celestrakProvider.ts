import Papa from "papaparse";

import { ommSchema, type OmmRecord } from "../../../src/lib/orbit/omm";
import type { FakeProvider, FakeRequest } from "../FakeProvider";
import { createBrightRecords, createGpsRecords, createStarlinkRecords } from "./satellites";
import { createStationRecords } from "./stations";

const URL_PATTERN = /^https:\/\/celestrak\.org\/NORAD\/elements\/gp\.php\?GROUP=(.+)&FORMAT=(.+)$/;

function createRecords(group: string, request: FakeRequest): OmmRecord[] | undefined {
  const { scenarioId, startedAt } = request;
  if (scenarioId === "empty") return [];
  switch (group) {
    case "stations":
      return createStationRecords(startedAt);
    case "visual":
      return createBrightRecords(startedAt);
    case "gps-ops":
      return createGpsRecords(startedAt);
    case "starlink":
      return createStarlinkRecords(startedAt, scenarioId === "high-load" ? 11_000 : 3_000);
    default:
      return undefined;
  }
}

export function formatOmmCsv(records: OmmRecord[]): string {
  const fields = Object.keys(records[0] ?? ommSchema.shape);
  return `${Papa.unparse({ fields, data: records })}\r\n`;
}

export const respondAsCelestrak: FakeProvider = (request) => {
  const [, group, format] = URL_PATTERN.exec(request.url) ?? [];
  if (group === undefined) return undefined;
  const records = createRecords(group, request);
  if (!records) return `Invalid query: "GROUP=${group}"`;
  return format === "csv" ? formatOmmCsv(records) : JSON.stringify(records);
};
