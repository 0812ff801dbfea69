import axios, { AxiosError, isAxiosError } from "axios";

import { FeedError } from "../feeds/FeedError";
import type { HttpClient, HttpRequest } from "./HttpClient";

export const MAX_BODY_BYTE_COUNT = 16 * 1024 * 1024;

function createOversizedError(url: string): FeedError {
  return new FeedError("oversized-body", `Body of ${url} exceeds ${MAX_BODY_BYTE_COUNT} bytes`);
}

function convertError(error: unknown, { url, timeoutMs }: HttpRequest): FeedError {
  if (isAxiosError(error) && error.response && error.response.status !== 200) {
    const { status } = error.response;
    return new FeedError("http-status", `GET ${url} returned status ${status}`, status);
  }
  if (isAxiosError(error) && error.code === AxiosError.ERR_CANCELED) {
    return new FeedError("timeout", `GET ${url} did not complete within ${timeoutMs} ms`);
  }
  return new FeedError("network", `GET ${url} failed: ${String(error)}`);
}

export function createAxiosHttpClient(userAgent: string): HttpClient {
  return {
    async getText(request) {
      const { url, timeoutMs, headers, onProgress } = request;
      const controller = new AbortController();
      // Unlike the axios `timeout` option, this timer also ends a body that arrives too slowly.
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      let isOversized = false;
      let body: string;
      try {
        const response = await axios.get<string>(url, {
          headers: { "User-Agent": userAgent, ...headers },
          responseType: "text",
          validateStatus: (status) => status === 200,
          signal: controller.signal,
          onDownloadProgress: ({ loaded }) => {
            onProgress?.(loaded);
            isOversized = loaded > MAX_BODY_BYTE_COUNT;
            if (isOversized) controller.abort();
          },
        });
        body = response.data;
      } catch (error) {
        throw isOversized ? createOversizedError(url) : convertError(error, request);
      } finally {
        clearTimeout(timer);
      }
      // Progress events are throttled, so a fast download can finish before one reports its size.
      if (body.length > MAX_BODY_BYTE_COUNT) throw createOversizedError(url);
      return body;
    },
  };
}
