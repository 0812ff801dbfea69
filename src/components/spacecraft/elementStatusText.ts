import { formatClockTime } from "../../lib/format/times";
import type { ElementGroupStatus } from "../../stores/spacecraftStore";

const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns "The service reported an error (503). Next try at 3:40 pm." */
export function describeFailure({
  reason,
  retryAt,
}: NonNullable<ElementGroupStatus["failure"]>): string {
  return `${reason}. Next try at ${formatClockTime(retryAt)}.`;
}

/** Returns the text of a download or parse in progress, or undefined in another phase. */
export function describeProgress(status: ElementGroupStatus): string | undefined {
  const { phase, receivedByteCount = 0, parsedFraction = 0 } = status;
  if (phase === "parsing") return `Preparing orbits… ${Math.round(100 * parsedFraction)}%`;
  if (phase !== "downloading") return undefined;
  const megabytes = receivedByteCount / BYTES_PER_MEGABYTE;
  return megabytes < 0.05 ? "Downloading…" : `Downloading… ${megabytes.toFixed(1)} MB`;
}
