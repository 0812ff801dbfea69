import { FeedError } from "../../src/feeds/FeedError";
import type { HttpClient, HttpRequest } from "../../src/services/HttpClient";
import type { ScenarioId } from "../scenarios";
import { FAKE_PROVIDERS } from "./providers";

/** A body, an HTTP error status, or a function that produces a body or throws. */
export type FakeResponse = string | number | ((url: string) => string | Promise<string>);

/** Answers from the fake providers, unless a response was set for the URL. */
export class FakeHttpClient implements HttpClient {
  readonly requests: HttpRequest[] = [];
  isOnline = true;
  private readonly startedAt = Date.now();
  private readonly responses = new Map<string, FakeResponse>();
  private readonly scenarioId: ScenarioId;

  constructor(scenarioId: ScenarioId = "empty") {
    this.scenarioId = scenarioId;
  }

  /** Answers each URL that contains `urlSubstring` with `response`. The longest match wins. */
  setResponse(urlSubstring: string, response: FakeResponse): void {
    this.responses.set(urlSubstring, response);
  }

  clearResponse(urlSubstring: string): void {
    this.responses.delete(urlSubstring);
  }

  listRequestedUrls(urlSubstring = ""): string[] {
    return this.requests.map(({ url }) => url).filter((url) => url.includes(urlSubstring));
  }

  async getText(request: HttpRequest): Promise<string> {
    const { url } = request;
    this.requests.push(request);
    if (!this.isOnline) throw new FeedError("network", `GET ${url} failed: offline`);
    const response = this.findResponse(url);
    if (typeof response === "number") {
      throw new FeedError("http-status", `GET ${url} returned status ${response}`, response);
    }
    const body = typeof response === "string" ? response : await response(url);
    request.onProgress?.(body.length);
    return body;
  }

  private findResponse(url: string): FakeResponse {
    const [match] = [...this.responses]
      .filter(([urlSubstring]) => url.includes(urlSubstring))
      .sort(([first], [second]) => second.length - first.length);
    if (match) return match[1];
    if (this.scenarioId === "feeds-failing") return 503;
    const { scenarioId, startedAt } = this;
    for (const respond of FAKE_PROVIDERS) {
      const body = respond({ url, scenarioId, startedAt, nowMs: Date.now() });
      if (body !== undefined) return body;
    }
    return 404;
  }
}
