import Papa from "papaparse";
import { z } from "zod";

import { mapInBatches, splitIntoChunks } from "../../lib/batches";
import { classifyRecord } from "../../lib/orbit/catalog";
import { createSpacecraft, ommSchema } from "../../lib/orbit/omm";
import type { ElementGroup, Spacecraft } from "../../models/spacecraft";
import { FeedError } from "../FeedError";
import type { FeedResult } from "../FeedSource";
import { parseJsonBody } from "../parseJsonBody";

const CSV_BATCH_SIZE = 150;
const TEXT_FIELDS = ["OBJECT_NAME", "OBJECT_ID", "EPOCH"];

/** Receives the completed fraction, from 0 to 1. */
type ProgressListener = (parsedFraction: number) => void;

/** Starlink is 1.7 MB as CSV and 4.6 MB as JSON, and CSV can be parsed in batches. */
function getFormat(group: ElementGroup): "csv" | "json" {
  return group === "starlink" ? "csv" : "json";
}

export function getElementsUrl(group: ElementGroup): string {
  return `https://celestrak.org/NORAD/elements/gp.php?GROUP=${group}&FORMAT=${getFormat(group)}`;
}

function parseCsvRows(header: string, lines: readonly string[]): Papa.ParseResult<unknown> {
  return Papa.parse([header, ...lines].join("\n"), {
    header: true,
    delimiter: ",",
    newline: "\n",
    skipEmptyLines: "greedy",
    transformHeader: (field) => field.trim(),
    transform: (value, field) =>
      TEXT_FIELDS.includes(String(field)) ? value.trim() : parseFloat(value),
  });
}

/** Passes the rows of `body` to `onRows`, in batches that yield to the event loop. */
async function readCsvInBatches(
  body: string,
  url: string,
  onRows: (rows: unknown[], parsedFraction: number) => void,
): Promise<void> {
  const lines = body.trim().split("\n");
  const header = lines.shift() ?? "";
  if (!header.includes("NORAD_CAT_ID")) {
    throw new FeedError(
      "invalid-body",
      `Expected an OMM header from ${url}, received "${header.slice(0, 80)}"`,
    );
  }
  if (parseCsvRows(header, lines.slice(-1)).errors.length > 0) {
    throw new FeedError("invalid-body", `The last CSV row from ${url} is truncated`);
  }
  let parsedLineCount = 0;
  await mapInBatches(splitIntoChunks(lines, CSV_BATCH_SIZE), (chunk) => {
    parsedLineCount += chunk.length;
    onRows(parseCsvRows(header, chunk).data, parsedLineCount / lines.length);
  });
}

/** Parses a CelesTrak body and initialises SGP4 for each object that the app shows. */
export async function parseElements(
  group: ElementGroup,
  body: string,
  onProgress?: ProgressListener,
): Promise<FeedResult<Spacecraft>> {
  const url = getElementsUrl(group);
  const records: Spacecraft[] = [];
  let rowCount = 0;
  let skippedCount = 0;

  function addRows(rows: unknown[], parsedFraction: number): void {
    rowCount += rows.length;
    for (const row of rows) {
      const { data: omm } = ommSchema.safeParse(row);
      const identity = omm && classifyRecord(omm, group);
      if (!omm) skippedCount += 1;
      else if (identity) records.push(createSpacecraft(omm, identity));
    }
    onProgress?.(parsedFraction);
  }

  if (getFormat(group) === "csv") await readCsvInBatches(body, url, addRows);
  else addRows(parseJsonBody(body, z.array(z.unknown()), url), 1);

  if (rowCount > 0 && skippedCount === rowCount) {
    throw new FeedError("invalid-body", `All ${rowCount} OMM records from ${url} are invalid`);
  }
  return { records, skippedCount };
}
