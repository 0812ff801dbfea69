import { collapseWhitespace } from "../../../lib/text";

/** Abbreviations that stay in upper case when a place name is converted to title case. */
const ACRONYM_PATTERN = /^(ACT|NSW|QLD|VIC|WA|SA|NT|NP|SF|NR|HR|MVA|LPG|LGA|[NS][EW])$/;
const LOWER_CASE_WORD_PATTERN =
  /^(AND|OF|IN|TO|FOR|AT|NEAR|BETWEEN|INCLUDING|SURROUNDING|AREAS|PARTS)$/;

/** Returns `text` with LF line ends, trimmed lines and at most one blank line in a row. */
export function normalizeParagraphs(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(collapseWhitespace)
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

/** Joins the non-empty `parts` with `separator`. */
export function joinText(parts: readonly (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Converts "GRASS FIRE" and "Grass Fire" to "Grass fire". */
export function toSentenceCase(text: string): string {
  return capitalize(
    text.replace(/[A-Za-z]+/g, (word) => (ACRONYM_PATTERN.test(word) ? word : word.toLowerCase())),
  );
}

function capitalizeName(word: string): string {
  if (ACRONYM_PATTERN.test(word)) return word;
  if (LOWER_CASE_WORD_PATTERN.test(word)) return word.toLowerCase();
  return capitalize(word.toLowerCase()).replace(
    /^(Mc|O')(.+)/,
    (_match, prefix: string, rest: string) => prefix + capitalize(rest),
  );
}

/** Converts "MCMAHONS RD, O'CONNOR" to "McMahons Rd, O'Connor". Mixed-case words are kept. */
export function toTitleCase(text: string): string {
  return capitalize(
    text.replace(/[A-Za-zÀ-ž0-9']+/g, (word) =>
      /^[A-Z']+$/.test(word) ? capitalizeName(word) : word,
    ),
  );
}

/** Returns the first `leadingCount` of `names` and the rest in brief: "A, B and C", "A, B and 3 more". */
export function summarizeNames(names: readonly string[], leadingCount: number): string {
  const rest = names.slice(leadingCount);
  const restText = rest.length > 1 ? `${rest.length} more` : rest[0];
  return joinText([names.slice(0, leadingCount).join(", "), restText], " and ");
}

export function splitList(text: string, separator: string): string[] {
  return text.split(separator).map(collapseWhitespace).filter(Boolean);
}

/** Returns the values of "Key: value" lines by lower-case key. The first of a repeated key wins. */
export function parseLabelledLines(text: string): Map<string, string> {
  const values = new Map<string, string>();
  for (const line of text.split(/[\r\n]+|<br\s*\/?>/i)) {
    const colonIndex = line.indexOf(":");
    if (colonIndex < 1) continue;
    const key = collapseWhitespace(line.slice(0, colonIndex)).toLowerCase();
    if (!values.has(key)) values.set(key, collapseWhitespace(line.slice(colonIndex + 1)));
  }
  return values;
}
