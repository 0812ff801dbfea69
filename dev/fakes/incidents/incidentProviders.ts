// SKELETON
import type { FakeProvider } from "../FakeProvider";

export const INCIDENT_PROVIDERS: readonly FakeProvider[] = [];
