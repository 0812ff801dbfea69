export interface HttpRequest {
  url: string;
  timeoutMs: number;
  headers?: Record<string, string>;
  onProgress?: (receivedByteCount: number) => void;
}

export interface HttpClient {
  /** Resolves with the body of a response with status 200. Rejects with a `FeedError` otherwise. */
  getText(request: HttpRequest): Promise<string>;
}
