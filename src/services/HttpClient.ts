export interface HttpRequest {
  url: string;
  timeoutMs: number;
  headers?: Record<string, string>;
  onProgress?: (receivedByteCount: number) => void;
}

export interface HttpClient {
  /** Resolves with the body of a 2xx response. Rejects with a `FeedError` otherwise. */
  getText(request: HttpRequest): Promise<string>;
}
