import { parseArgs } from "node:util";

import { readNumber } from "../../src/feeds/incidents/parsing/fields";
import { isValidCoordinate } from "../../src/lib/geo/sphere";
import type { Coordinate } from "../../src/models/geo";

export interface CommandResult {
  /** Printed as JSON on standard output. */
  output: unknown;
  /** Printed on standard error. */
  warnings?: string[];
  hasFailed?: boolean;
}

const OPTIONS = {
  help: { type: "boolean" },
  now: { type: "string" },
  response: { type: "string", multiple: true },
  "norad-id": { type: "string" },
  lat: { type: "string" },
  lon: { type: "string" },
  "height-m": { type: "string" },
  live: { type: "boolean" },
} as const;

export type CommandLine = ReturnType<
  typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>
>;
export type Options = CommandLine["values"];

export function parseCommandLine(args: string[]): CommandLine {
  return parseArgs({ args, options: OPTIONS, allowPositionals: true });
}

export function readNumberOption(
  options: Options,
  name: "norad-id" | "lat" | "lon" | "height-m",
): number {
  const value = readNumber(options[name]);
  if (value !== undefined) return value;
  throw new Error(`--${name} must be a number, received "${options[name] ?? ""}"`);
}

export function readCoordinateOptions(options: Options): Coordinate {
  const coordinate = {
    lat: readNumberOption(options, "lat"),
    lon: readNumberOption(options, "lon"),
  };
  if (isValidCoordinate(coordinate)) return coordinate;
  throw new Error(
    `--lat must be within ±90 and --lon within ±180, received ${coordinate.lat} and ${coordinate.lon}`,
  );
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
