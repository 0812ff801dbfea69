const REGION_CODES_BY_NUMBER = {
  "000": "AU",
  "111": "NZ",
  "911": "US CA MX PR GU VI AS MP PH",
  "999": "GB HK MY",
  "119": "JP KR TW",
  "112":
    "AT BE BG CH CY CZ DE DK EE ES FI FR GR HR HU ID IE IN IS IT LT LU LV MT NL NO PL PT RO SE SI SK TR",
};

/** Returns the number that reaches the fire service in `regionCode` (ISO 3166), where known. */
function getEmergencyNumber(regionCode: string | undefined): string | undefined {
  const entry = Object.entries(REGION_CODES_BY_NUMBER).find(([, regionCodes]) =>
    regionCodes.split(" ").includes(regionCode ?? ""),
  );
  return entry?.[0];
}

/** Returns the advice to call for help. The region is the phone's, which a traveller has left. */
export function getEmergencyAdvice(regionCode: string | undefined): string {
  const number = getEmergencyNumber(regionCode);
  return number === undefined
    ? "In an emergency, call your local emergency number."
    : `In an emergency, call ${number} or your local emergency number.`;
}
