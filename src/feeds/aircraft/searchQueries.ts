import { isValidQuery, type LookupQuery } from "./aircraftQuery";

const AIRLINE_CALLSIGN_PATTERN = /^[A-Z]{3}\d/;
const HEX_PATTERN = /^[0-9A-F]{6}$/;
// The United States, Japan and South Korea write their registrations without a hyphen.
const UNHYPHENATED_REGISTRATION_PATTERN = /^(N[1-9][0-9A-Z]{0,4}|(JA|HL)\d[0-9A-Z]{3})$/;
const SEPARATED_REGISTRATION_PATTERN = /^([0-9A-Z]{1,3})[\s-]+([0-9A-Z]{2,6})$/;
const ONE_LETTER_MARK_PATTERN = /^([DFGIM](?=[A-Z]{4})|C(?=[FGI])|B(?=[0-9A-Z]))([0-9A-Z]{4})$/;
const TWO_CHARACTER_MARK_PATTERN = /^([0-9A-Z]{2})([A-Z]{3})$/;

/** The providers match a registration exactly, so the hyphen has to be in its official position. */
function findRegistration(text: string, compactText: string): string | undefined {
  if (UNHYPHENATED_REGISTRATION_PATTERN.test(compactText)) return compactText;
  const match =
    SEPARATED_REGISTRATION_PATTERN.exec(text) ??
    ONE_LETTER_MARK_PATTERN.exec(compactText) ??
    TWO_CHARACTER_MARK_PATTERN.exec(compactText);
  return match ? `${match[1]}-${match[2]}` : undefined;
}

/**
 * Returns the lookups for what a user typed, most likely first. Most text gives one; text that is
 * also a valid address, such as the callsign ACA101, gives two; anything else gives none.
 */
export function listSearchQueries(searchText: string): LookupQuery[] {
  const text = searchText.trim().toUpperCase();
  const compactText = text.replace(/[\s-]/g, "");
  const registration = findRegistration(text, compactText);
  const isHex = HEX_PATTERN.test(compactText);

  const queries: LookupQuery[] = [];
  if (AIRLINE_CALLSIGN_PATTERN.test(compactText) || (!registration && !isHex)) {
    queries.push({ kind: "callsign", value: compactText });
  } else if (registration) {
    queries.push({ kind: "registration", value: registration });
  }
  if (isHex) queries.push({ kind: "hex", value: compactText.toLowerCase() });
  return queries.filter(isValidQuery);
}
