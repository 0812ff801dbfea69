export type ConditionKind =
  | "clear"
  | "partly-cloudy"
  | "overcast"
  | "fog"
  | "drizzle"
  | "rain"
  | "snow"
  | "thunderstorm"
  | "hail";

export interface Condition {
  kind: ConditionKind;
  label: string;
}

const CONDITIONS_BY_CODE: Record<number, Condition> = {
  0: { kind: "clear", label: "Clear" },
  1: { kind: "clear", label: "Mostly clear" },
  2: { kind: "partly-cloudy", label: "Partly cloudy" },
  3: { kind: "overcast", label: "Overcast" },
  45: { kind: "fog", label: "Fog" },
  48: { kind: "fog", label: "Freezing fog" },
  51: { kind: "drizzle", label: "Light drizzle" },
  53: { kind: "drizzle", label: "Drizzle" },
  55: { kind: "drizzle", label: "Dense drizzle" },
  56: { kind: "drizzle", label: "Light freezing drizzle" },
  57: { kind: "drizzle", label: "Dense freezing drizzle" },
  61: { kind: "rain", label: "Light rain" },
  63: { kind: "rain", label: "Rain" },
  65: { kind: "rain", label: "Heavy rain" },
  66: { kind: "rain", label: "Light freezing rain" },
  67: { kind: "rain", label: "Heavy freezing rain" },
  71: { kind: "snow", label: "Light snow" },
  73: { kind: "snow", label: "Snow" },
  75: { kind: "snow", label: "Heavy snow" },
  77: { kind: "snow", label: "Snow grains" },
  80: { kind: "rain", label: "Light showers" },
  81: { kind: "rain", label: "Showers" },
  82: { kind: "rain", label: "Violent showers" },
  85: { kind: "snow", label: "Light snow showers" },
  86: { kind: "snow", label: "Heavy snow showers" },
  95: { kind: "thunderstorm", label: "Thunderstorm" },
  96: { kind: "hail", label: "Thunderstorm, hail" },
  97: { kind: "thunderstorm", label: "Heavy thunderstorm" },
  99: { kind: "hail", label: "Thunderstorm, heavy hail" },
};

/** Returns the condition of a WMO weather interpretation code, or undefined for an unknown one. */
export function getCondition(conditionCode: number | undefined): Condition | undefined {
  return conditionCode === undefined ? undefined : CONDITIONS_BY_CODE[conditionCode];
}
