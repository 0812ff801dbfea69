import type { SavedLocation } from "../../models/settings";

const MAX_LOCATION_NAME_LENGTH = 30;

/** Returns why `name` cannot be used beside `otherLocations`, in words for the user. */
export function getLocationNameError(
  name: string,
  otherLocations: readonly SavedLocation[],
): string | undefined {
  if (name === "") return "Enter a name, such as Home.";
  if (name.length > MAX_LOCATION_NAME_LENGTH) {
    return `Use ${MAX_LOCATION_NAME_LENGTH} characters or fewer.`;
  }
  const namesake = otherLocations.find((other) => other.name.toLowerCase() === name.toLowerCase());
  return namesake && `You already have a location called ${namesake.name}.`;
}
