import { readFileSync, statSync } from "node:fs";
import { z } from "zod";

import { parseAircraftBody } from "../../src/feeds/aircraft/parseAircraftBody";
import { FeedError } from "../../src/feeds/FeedError";
import { readObject } from "../../src/feeds/incidents/parsing/fields";
import { createIncidentSources } from "../../src/feeds/incidents/registry";
import { parseJsonBody } from "../../src/feeds/parseJsonBody";
import { ommSchema } from "../../src/lib/orbit/omm";
import { FEED_IDS } from "../../src/models/incident";
import { MAX_BODY_BYTE_COUNT } from "../../src/services/axiosHttpClient";
import { FakeHttpClient } from "../fakes/FakeHttpClient";
import { MemoryStorage } from "../fakes/MemoryStorage";
import {
  getErrorMessage,
  readCoordinateOptions,
  readNumberOption,
  type CommandResult,
  type Options,
} from "./command";
import { summarizePasses } from "./summarizePasses";

function readBody(filePath: string): string {
  if (statSync(filePath).size > MAX_BODY_BYTE_COUNT) {
    throw new FeedError("oversized-body", `${filePath} exceeds ${MAX_BODY_BYTE_COUNT} bytes`);
  }
  return readFileSync(filePath, "utf8");
}

function describeSkipped(skippedCount: number): string[] {
  return skippedCount > 0 ? [`Malformed records skipped: ${skippedCount}`] : [];
}

/** Answers each request with the file of a matching `--response`, or else with `filePath`. */
function createFileClient(filePath: string, responses: readonly string[]): FakeHttpClient {
  const httpClient = new FakeHttpClient();
  httpClient.setResponse("", readBody(filePath));
  for (const response of responses) {
    // The substring can itself contain "=", as in "eventlist=EQ".
    const [, urlSubstring, responsePath] = /^(.+)=([^=]+)$/.exec(response) ?? [];
    if (urlSubstring === undefined || responsePath === undefined) {
      throw new Error(`--response must be <urlSubstring>=<file>, received "${response}"`);
    }
    httpClient.setResponse(urlSubstring, readBody(responsePath));
  }
  return httpClient;
}

export function inspectAircraft(filePath: string): CommandResult {
  const { records, skippedCount } = parseAircraftBody(readBody(filePath), filePath);
  return { output: records, warnings: describeSkipped(skippedCount) };
}

export async function inspectIncidents(
  feedName: string,
  filePath: string,
  options: Options,
): Promise<CommandResult> {
  const feedId = FEED_IDS.find((id) => id === feedName.toLowerCase());
  if (!feedId) throw new Error(`Unknown feed id "${feedName}"; expected ${FEED_IDS.join(", ")}`);
  const hasLocation = options.lat !== undefined || options.lon !== undefined;
  const sources = createIncidentSources({
    httpClient: createFileClient(filePath, options.response ?? []),
    storage: new MemoryStorage(),
    fileStorage: new MemoryStorage(),
  });
  const { records, skippedCount, partialErrors, unresolvedIds } = await sources[feedId].fetch({
    nowMs: Date.now(),
    previousIncidents: [],
    watchedLocations: hasLocation ? [readCoordinateOptions(options)] : [],
  });
  const warnings = [
    ...partialErrors.map(getErrorMessage),
    ...describeSkipped(skippedCount),
    ...unresolvedIds.map((id) => `No position for ${id}`),
  ];
  return { output: records, warnings };
}

export function inspectPasses(filePath: string, options: Options): CommandResult {
  const noradId = readNumberOption(options, "norad-id");
  const altitudeM = options["height-m"] === undefined ? 0 : readNumberOption(options, "height-m");
  const observer = { ...readCoordinateOptions(options), altitudeM };
  const record = parseJsonBody(readBody(filePath), z.array(z.unknown()), filePath).find(
    (item) => Number(readObject(item).NORAD_CAT_ID) === noradId,
  );
  if (record === undefined) throw new Error(`${filePath} has no NORAD_CAT_ID ${noradId}`);
  const { data: omm, error } = ommSchema.safeParse(record);
  if (error) throw new Error(`Invalid OMM record ${noradId}: ${z.prettifyError(error)}`);
  return { output: summarizePasses(omm, observer, Date.now()) };
}
