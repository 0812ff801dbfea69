import { createQueryUrl, type ProviderId } from "../../src/feeds/aircraft/aircraftQuery";
import { parseAircraftBody } from "../../src/feeds/aircraft/parseAircraftBody";
import type { FeedResult } from "../../src/feeds/FeedSource";
import { createFeedSources, type FeedSources } from "../../src/feeds/feedSources";
import { FEED_IDS } from "../../src/models/incident";
import type { HttpClient } from "../../src/services/HttpClient";
import { MemoryStorage } from "../fakes/MemoryStorage";
import { getErrorMessage, type CommandResult } from "./command";

const AIRCRAFT_PROVIDER_IDS: readonly ProviderId[] = ["adsb.fi", "adsb.lol"];
const AIRCRAFT_TIMEOUT_MS = 20_000;
/** London has traffic at most hours. */
const SAMPLE_POINT = { lat: 51.5, lon: -0.5 };

interface ProviderCheck {
  provider: string;
  fetch(
    feeds: FeedSources,
    httpClient: HttpClient,
  ): Promise<FeedResult<unknown> & { partialErrors?: unknown[] }>;
}

interface ProviderRow {
  provider: string;
  status: "ok" | "partial" | "failed";
  recordCount: number;
  skippedCount: number;
  byteCount: number;
  error?: string;
}

const PROVIDER_CHECKS: readonly ProviderCheck[] = [
  // Each network is asked directly, since the aircraft source hides a failure behind its fallback.
  ...AIRCRAFT_PROVIDER_IDS.map((provider): ProviderCheck => ({
    provider,
    async fetch(_feeds, httpClient) {
      const circle = { center: SAMPLE_POINT, radiusNm: 50 };
      const url = createQueryUrl(provider, { kind: "point", circle });
      const body = await httpClient.getText({ url, timeoutMs: AIRCRAFT_TIMEOUT_MS });
      return parseAircraftBody(body, url);
    },
  })),
  ...FEED_IDS.map((provider): ProviderCheck => ({
    provider,
    fetch: ({ incidents }) =>
      incidents[provider].fetch({ nowMs: Date.now(), previousIncidents: [], watchedLocations: [] }),
  })),
  { provider: "celestrak", fetch: ({ orbits }) => orbits.fetch({ group: "stations" }) },
  {
    provider: "open-meteo",
    fetch: async ({ weather }) => ({
      records: [await weather.fetch({ point: SAMPLE_POINT, nowMs: Date.now() })],
      skippedCount: 0,
    }),
  },
];

async function checkProvider(check: ProviderCheck, liveClient: HttpClient): Promise<ProviderRow> {
  const { provider } = check;
  let byteCount = 0;
  const httpClient: HttpClient = {
    async getText(request) {
      const body = await liveClient.getText(request);
      byteCount += Buffer.byteLength(body);
      return body;
    },
  };
  const storages = { storage: new MemoryStorage(), fileStorage: new MemoryStorage() };
  try {
    const result = await check.fetch(createFeedSources({ httpClient, ...storages }), httpClient);
    const error = result.partialErrors?.map(getErrorMessage)[0];
    const counts = { recordCount: result.records.length, skippedCount: result.skippedCount };
    return { provider, status: error ? "partial" : "ok", ...counts, byteCount, error };
  } catch (error) {
    const counts = { recordCount: 0, skippedCount: 0 };
    return { provider, status: "failed", ...counts, byteCount, error: getErrorMessage(error) };
  }
}

/** Polls every provider once through `liveClient`. */
export async function checkProviders(liveClient: HttpClient): Promise<CommandResult> {
  const rows = await Promise.all(PROVIDER_CHECKS.map((check) => checkProvider(check, liveClient)));
  return {
    output: rows,
    warnings: rows.flatMap(({ provider, error }) => (error ? [`${provider}: ${error}`] : [])),
    hasFailed: rows.some(({ status }) => status === "failed"),
  };
}
