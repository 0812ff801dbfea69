export const TEST_START_AT = Date.parse("2027-01-11T02:00:00Z");

export const SYDNEY = { lat: -33.87, lon: 151.21 };

export function createAircraft(overrides = {}) {
  return {
    hex: "7c6b2d",
    ...SYDNEY,
    silhouette: "narrow-body",
    altitudeFt: 10_000,
    isMilitary: false,
    isEmergency: false,
    seenAt: TEST_START_AT,
    ...overrides,
  };
}

export function createIncident(overrides = {}) {
  const id = overrides.id ?? "nsw-rfs:1";
  return {
    id,
    feedId: id.split(":")[0],
    notificationKey: id,
    title: "Grass fire",
    category: "fire",
    severity: "advice",
    levelLabel: "Advice",
    isRoutine: false,
    status: "Being controlled",
    ...SYDNEY,
    description: "",
    extra: {},
    updatedAt: TEST_START_AT,
    firstSeenAt: TEST_START_AT,
    ...overrides,
  };
}
