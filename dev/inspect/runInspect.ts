import { parseTime } from "../../src/feeds/incidents/parsing/times";
import { FEED_IDS } from "../../src/models/incident";
import type { HttpClient } from "../../src/services/HttpClient";
import { checkProviders } from "./checkProviders";
import { getErrorMessage, parseCommandLine, type CommandLine, type CommandResult } from "./command";
import { inspectAircraft, inspectIncidents, inspectPasses } from "./fileCommands";

const USAGE = `Usage: npm run -s inspect -- <command> [--now <ISO time>]

  aircraft <file>
  incidents <feedId> <file> [--response <urlSubstring>=<file>]... [--lat=D --lon=D]
  passes <ommJsonFile> --norad-id N --lat=D --lon=D [--height-m=M]
  providers --live

Feed ids: ${FEED_IDS.join(", ")}`;

interface ProcessResult {
  stdout: string;
  stderr: string;
  exitCode: number;
}

async function runCommand(
  { positionals, values: options }: CommandLine,
  liveClient: HttpClient,
): Promise<CommandResult> {
  const [command, firstOperand = "", secondOperand = ""] = positionals;
  const operandCount = positionals.length - 1;
  if (command === "aircraft" && operandCount === 1) return inspectAircraft(firstOperand);
  if (command === "passes" && operandCount === 1) return inspectPasses(firstOperand, options);
  if (command === "incidents" && operandCount === 2) {
    return inspectIncidents(firstOperand, secondOperand, options);
  }
  if (command === "providers" && operandCount === 0) {
    if (!options.live) throw new Error("providers sends real requests, so it requires --live");
    return checkProviders(liveClient);
  }
  throw new Error(`Unexpected arguments "${positionals.join(" ")}"\n${USAGE}`);
}

/** Runs `operation` with `Date.now` fixed at `nowText`, since the sources read the clock. */
async function runAtTime<T>(nowText: string | undefined, operation: () => Promise<T>): Promise<T> {
  if (nowText === undefined) return operation();
  const nowMs = /^\d{4}-/.test(nowText) ? parseTime(nowText) : undefined;
  if (nowMs === undefined) {
    throw new Error(`--now must be a time such as 2027-01-11T02:00:00Z, received "${nowText}"`);
  }
  const readSystemClock = Date.now;
  Date.now = () => nowMs;
  try {
    return await operation();
  } finally {
    Date.now = readSystemClock;
  }
}

/** Every `Timestamp` field of the models has a name that ends in "At". */
function formatTimestampField(key: string, value: unknown): unknown {
  return key.endsWith("At") && typeof value === "number" ? new Date(value).toISOString() : value;
}

/** Runs one command line. Only `providers --live` uses `liveClient`. Never rejects. */
export async function runInspect(args: string[], liveClient: HttpClient): Promise<ProcessResult> {
  try {
    const commandLine = parseCommandLine(args);
    if (commandLine.values.help) return { stdout: `${USAGE}\n`, stderr: "", exitCode: 0 };
    const result = await runAtTime(commandLine.values.now, () =>
      runCommand(commandLine, liveClient),
    );
    return {
      stdout: `${JSON.stringify(result.output, formatTimestampField, 2)}\n`,
      stderr: (result.warnings ?? []).map((warning) => `Warning: ${warning}\n`).join(""),
      exitCode: result.hasFailed ? 1 : 0,
    };
  } catch (error) {
    return { stdout: "", stderr: `Error: ${getErrorMessage(error)}\n`, exitCode: 1 };
  }
}
