import type { ElementGroup, Spacecraft } from "../../models/spacecraft";
import { SECOND_MS } from "../../models/time";
import type { FeedDependencies, FeedResult, FeedSource } from "../FeedSource";
import { getElementsUrl, parseElements } from "./parseElements";

const TIMEOUT_MS = 30 * SECOND_MS;
const STARLINK_TIMEOUT_MS = 120 * SECOND_MS;

export interface OrbitQuery {
  group: ElementGroup;
  onDownloadProgress?: (receivedByteCount: number) => void;
  onParseProgress?: (parsedFraction: number) => void;
}

export interface OrbitResult extends FeedResult<Spacecraft> {
  /** The OMM records as received, which is the form in which they are cached. */
  body: string;
}

export type OrbitSource = FeedSource<OrbitQuery, OrbitResult>;

/** Each call is one request. The caller is responsible for CelesTrak's download limits. */
export function createOrbitSource({ httpClient }: FeedDependencies): OrbitSource {
  return {
    async fetch({ group, onDownloadProgress, onParseProgress }) {
      const body = await httpClient.getText({
        url: getElementsUrl(group),
        timeoutMs: group === "starlink" ? STARLINK_TIMEOUT_MS : TIMEOUT_MS,
        onProgress: onDownloadProgress,
      });
      return { ...(await parseElements(group, body, onParseProgress)), body };
    },
  };
}
