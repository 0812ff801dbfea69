import axios, { AxiosError, isAxiosError, type AxiosProgressEvent } from "axios";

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

/** Android repeats its first `loaded` value for a text body, so this measures the text so far. */
function getReceivedByteCount({ event, loaded }: AxiosProgressEvent): number {
  const { target } = event as { target?: XMLHttpRequest };
  return target?.responseText.length ?? loaded;
}

export function createAxiosHttpClient(userAgent: string): HttpClient {
  return {
    async getText(request) {
      const { url, timeoutMs, headers, onProgress } = request;
      const controller = new AbortController();
      // Unlike the axios `timeout` option, this timer also ends a body that arrives too slowly.
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      let isOversized = false;

      function handleProgress(progressEvent: AxiosProgressEvent): void {
        const receivedByteCount = getReceivedByteCount(progressEvent);
        onProgress?.(receivedByteCount);
        isOversized = receivedByteCount > MAX_BODY_BYTE_COUNT;
        if (isOversized) controller.abort();
      }

      let body: string;
      try {
        const response = await axios.get<string>(url, {
          // Given only Last-Modified, the native cache would reuse a body for a tenth of its age.
          headers: { "User-Agent": userAgent, "Cache-Control": "no-cache", ...headers },
          // React Native stores and sends cookies by default.
          withCredentials: false,
          responseType: "text",
          validateStatus: (status) => status === 200,
          signal: controller.signal,
          // A listener makes React Native decode chunk by chunk. Android then drops each chunk that
          // holds an invalid byte, and neither platform handles a byte order mark.
          onDownloadProgress: onProgress && handleProgress,
        });
        body = response.data;
      } catch (error) {
        throw isOversized ? createOversizedError(url) : convertError(error, request);
      } finally {
        clearTimeout(timer);
      }
      if (body.length > MAX_BODY_BYTE_COUNT) throw createOversizedError(url);
      return body;
    },
  };
}
