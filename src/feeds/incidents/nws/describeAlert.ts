import type { IncidentCategory, Severity } from "../../../models/incident";
import { getHigherSeverity, type IncidentDraft } from "../buildIncident";
import { describeCapResponse } from "../parsing/capResponse";
import { findMatch, readText, type MatchRules } from "../parsing/fields";
import { joinText, splitList, summarizeNames, toSentenceCase } from "../parsing/text";
import { formatAgencyTime, parseTime } from "../parsing/times";
import type { NwsAlert, NwsMessage } from "./messages";

const CATEGORY_RULES: MatchRules<IncidentCategory> = [
  // These describe conditions, not a cyclone or a fire.
  [/hurricane force wind|red flag|fire weather|fire danger/i, "weather-alert"],
  [/hurricane|typhoon|tropical/i, "cyclone"],
  [/flood|storm surge|tsunami|hydrologic/i, "flood"],
  [/fire warning/i, "fire"],
  [/volcano|ashfall/i, "volcano"],
  [/earthquake/i, "earthquake"],
  [/tornado|storm|blizzard|squall|extreme wind|severe weather/i, "storm"],
];

// The CAP severity cannot be used alone: a Flood Watch and a Flash Flood Warning are both Severe.
const SEVERITY_RULES: MatchRules<Severity> = [
  [/^evacuation.*immediate$/i, "emergency"],
  [/warning$|emergency/i, "warning"],
  [/watch$/i, "watch"],
  [/(advisory|alert)$/i, "advice"],
];

const LABEL_BY_PARAMETER = {
  tornadoDetection: "Tornado",
  tornadoDamageThreat: "Tornado damage threat",
  thunderstormDamageThreat: "Storm damage threat",
  maxWindGust: "Strongest gust",
  windThreat: "Wind threat",
  maxHailSize: "Largest hail (inches)",
  hailThreat: "Hail threat",
  flashFloodDetection: "Flash flooding",
  flashFloodDamageThreat: "Flood damage threat",
  snowSquallDetection: "Snow squall",
  snowSquallImpact: "Snow squall impact",
  waterspoutDetection: "Waterspout",
};

function getSeverity({ event, severity, parameters }: NwsMessage): Severity {
  const isCatastrophic = Object.keys(parameters).some(
    (name) => name.endsWith("DamageThreat") && /^catastrophic$/i.test(readText(parameters[name])),
  );
  const isExtremeWarning = /^extreme$/i.test(severity) && /warning$/i.test(event);
  if (isCatastrophic || isExtremeWarning) return "emergency";
  return findMatch(event, SEVERITY_RULES) ?? "info";
}

/** Joins teletype lines into paragraphs, and writes "* WHAT..." as "WHAT: ". */
function reflowText(text: string): string {
  return text
    .replace(/\r/g, "")
    .replace(/^\* ([A-Z ]+)\.\.\./gm, "\n$1: ")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/ *\n(?![-*] ) */g, " "))
    .filter(Boolean)
    .join("\n\n");
}

/** Returns each distinct text of `alert`; where they differ, under the areas that it concerns. */
function createDescription(alert: NwsAlert): string {
  const areasByText = new Map<string, string[]>();
  for (const { headline, description, instruction, note, areaDesc } of alert) {
    const text = reflowText([headline, description, instruction, note].join("\n\n"));
    areasByText.set(text, [...(areasByText.get(text) ?? []), areaDesc]);
  }
  return [...areasByText]
    .map(([text, areas]) => (areasByText.size > 1 ? `${areas.join("; ")}:\n${text}` : text))
    .join("\n\n");
}

function readParameters({ parameters }: NwsMessage): Record<string, string> {
  return Object.fromEntries(
    Object.entries(LABEL_BY_PARAMETER).map(([name, label]) => [
      label,
      toSentenceCase(readText(parameters[name])),
    ]),
  );
}

/** Returns every field of `alert` except its position. */
export function describeAlert(alert: NwsAlert): IncidentDraft {
  const [newest] = alert;
  const { event } = newest;
  const areaNames = [...new Set(alert.flatMap(({ areaDesc }) => splitList(areaDesc, ";")))];
  const startTimes = alert.flatMap(({ onset, effective }) => parseTime(onset || effective) ?? []);
  const [latestEnd = ""] = alert
    .map(({ ends }) => ends)
    .sort((first, second) => (parseTime(second) ?? 0) - (parseTime(first) ?? 0));
  const isWeather = /^(met|)$/i.test(newest.category);
  return {
    sourceId: newest.sourceId,
    aliases: newest.hasVtec ? undefined : alert.map(({ id }) => id),
    title: joinText([event, summarizeNames(areaNames, 1)], ": "),
    category: findMatch(event, CATEGORY_RULES) ?? (isWeather ? "weather-alert" : "other"),
    severity: alert.map(getSeverity).reduce(getHigherSeverity),
    levelLabel: /(warning|watch|advisory|alert|statement|outlook)$/i.exec(event)?.[0] ?? event,
    status: newest.urgency,
    description: createDescription(alert),
    extra: {
      Summary: readText(newest.parameters.NWSheadline),
      Areas: areaNames.join("; "),
      Ends: formatAgencyTime(latestEnd),
      "Message expires": formatAgencyTime(newest.expires),
      ...readParameters(newest),
      "Expected impact": newest.severity,
      Certainty: newest.certainty,
      "Response type": describeCapResponse(newest.response),
      "Issued by": newest.senderName,
    },
    startedAt: startTimes.length > 0 ? Math.min(...startTimes) : undefined,
    updatedAt: newest.sentAt,
  };
}
