import { z } from "zod";

import type { Incident } from "../../../models/incident";
import type { FeedDependencies } from "../../FeedSource";
import { LOOKUP_TIMEOUT_MS } from "../lookups";
import { createOutlineCache, type OutlineCache } from "../outlineCache";
import { objectSchema } from "../parsing/fields";
import { readShape } from "../parsing/geometry";
import { splitList } from "../parsing/text";
import { fetchJson } from "../records";

export const NWS_BASE_URL = "https://api.weather.gov";
export const NWS_HEADERS = { Accept: "application/geo+json" };

/** About 500 m. */
const ZONE_TOLERANCE_DEG = 0.005;

// Fire and forecast zones share a code format, so a zone's key includes its type.
const ZONE_TYPES = [
  { keyPrefix: "forecast/", label: "Forecast zones" },
  { keyPrefix: "fire/", label: "Fire weather zones" },
  { keyPrefix: "county/", label: "County codes" },
];

const zoneSchema = z.object({ geometry: objectSchema });

export function createZoneCache({ httpClient, fileStorage }: FeedDependencies): OutlineCache {
  return createOutlineCache({
    storage: fileStorage,
    storageKey: "nws.zones",
    toleranceDeg: ZONE_TOLERANCE_DEG,
    async fetchOutline(zoneKey) {
      const url = `${NWS_BASE_URL}/zones/${zoneKey}`;
      const endpoint = { url, headers: NWS_HEADERS, timeoutMs: LOOKUP_TIMEOUT_MS };
      return readShape((await fetchJson(httpClient, endpoint, zoneSchema)).geometry).geometry;
    },
  });
}

/** Returns the entries of `extra` that list `zoneKeys`. */
export function describeZones(zoneKeys: readonly string[]): Incident["extra"] {
  return Object.fromEntries(
    ZONE_TYPES.map(({ keyPrefix, label }) => [
      label,
      zoneKeys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length))
        .join(", "),
    ]),
  );
}

/** Reverses `describeZones`, so that an incident read from the cache can still be resolved. */
export function listZoneKeys({ extra }: Incident): string[] {
  return ZONE_TYPES.flatMap(({ keyPrefix, label }) =>
    splitList(extra[label] ?? "", ",").map((code) => keyPrefix + code),
  );
}
