import { z } from "zod";

import { mapInBatches } from "../../lib/batches";
import type { HttpClient } from "../../services/HttpClient";
import { FeedError } from "../FeedError";
import type { FeedResult } from "../FeedSource";
import { parseJsonBody } from "../parseJsonBody";
import { featureCollectionSchema } from "./parsing/fields";
import { parseRssItems } from "./parsing/rss";

const REQUEST_TIMEOUT_MS = 30_000;

/** Returns undefined for a record that is left out on purpose. Throws for a malformed one. */
export type RecordMapper<T> = (record: unknown) => T | undefined;

export interface Endpoint {
  url: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

/** Maps `rawRecords`, counting the malformed ones. Throws when no usable record remains beside them. */
export async function mapRecords<T>(
  rawRecords: readonly unknown[],
  mapRecord: RecordMapper<T>,
  url: string,
): Promise<FeedResult<T>> {
  const records: T[] = [];
  let skippedCount = 0;
  let firstError: unknown;
  await mapInBatches(rawRecords, (rawRecord) => {
    try {
      const record = mapRecord(rawRecord);
      if (record !== undefined) records.push(record);
    } catch (error) {
      skippedCount += 1;
      firstError ??= error;
    }
  });
  if (skippedCount > 0 && records.length === 0) {
    const cause = firstError instanceof z.ZodError ? z.prettifyError(firstError) : firstError;
    throw new FeedError(
      "invalid-body",
      `All ${skippedCount} relevant records from ${url} are malformed; the first: ${String(cause)}`,
    );
  }
  return { records, skippedCount };
}

function fetchBody(httpClient: HttpClient, endpoint: Endpoint): Promise<string> {
  return httpClient.getText({ timeoutMs: REQUEST_TIMEOUT_MS, ...endpoint });
}

export async function fetchJson<T>(
  httpClient: HttpClient,
  endpoint: Endpoint,
  schema: z.ZodType<T>,
): Promise<T> {
  return parseJsonBody(await fetchBody(httpClient, endpoint), schema, endpoint.url);
}

/** Fetches a GeoJSON feature collection and maps its features. */
export async function fetchFeatures<T>(
  httpClient: HttpClient,
  endpoint: Endpoint,
  mapFeature: RecordMapper<T>,
): Promise<FeedResult<T>> {
  const { features } = await fetchJson(httpClient, endpoint, featureCollectionSchema);
  return mapRecords(features, mapFeature, endpoint.url);
}

/** Fetches an RSS channel and maps its items. */
export async function fetchRssItems<T>(
  httpClient: HttpClient,
  url: string,
  mapItem: RecordMapper<T>,
): Promise<FeedResult<T>> {
  return mapRecords(await parseRssItems(await fetchBody(httpClient, { url }), url), mapItem, url);
}
