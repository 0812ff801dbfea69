import { z } from "zod";

import { FeedError } from "./FeedError";

/** Parses the `body` received from `url`. Throws an `invalid-body` error unless it fits `schema`. */
export function parseJsonBody<T>(body: string, schema: z.ZodType<T>, url: string): T {
  try {
    // `trim` also removes a byte order mark.
    return schema.parse(JSON.parse(body.trim()));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new FeedError("invalid-body", `Unexpected JSON body from ${url}: ${cause}`);
  }
}
