export type FeedErrorKind =
  "network" | "timeout" | "http-status" | "oversized-body" | "invalid-body";

export class FeedError extends Error {
  override readonly name = "FeedError";
  readonly kind: FeedErrorKind;
  /** The HTTP status, when `kind` is `http-status`. */
  readonly status: number | undefined;

  constructor(kind: FeedErrorKind, message: string, status?: number) {
    super(message);
    this.kind = kind;
    this.status = status;
  }
}

const REASON_BY_KIND: Record<FeedErrorKind, string> = {
  network: "Couldn't connect",
  timeout: "No answer in time",
  "http-status": "The service reported an error",
  "oversized-body": "The answer was larger than 16 MB",
  "invalid-body": "The answer couldn't be read",
};

/** Returns the reason for a failed request in words for the user. */
export function describeFeedError(error: unknown): string {
  if (!(error instanceof FeedError)) return REASON_BY_KIND["invalid-body"];
  const reason = REASON_BY_KIND[error.kind];
  return error.status === undefined ? reason : `${reason} (${error.status})`;
}
