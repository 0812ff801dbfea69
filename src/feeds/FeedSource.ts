import type { HttpClient } from "../services/HttpClient";
import type { KeyValueStorage } from "../services/KeyValueStorage";

export interface FeedDependencies {
  httpClient: HttpClient;
  storage: KeyValueStorage;
  fileStorage: KeyValueStorage;
}

export interface FeedResult<TRecord> {
  records: TRecord[];
  /** The number of malformed records that were left out. */
  skippedCount: number;
}

export interface FeedSource<TQuery, TResult> {
  /** Rejects with a `FeedError`. A failure never resolves as an empty result. */
  fetch(query: TQuery): Promise<TResult>;
}
