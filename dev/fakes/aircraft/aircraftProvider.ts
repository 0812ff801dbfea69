// SKELETON
import type { FakeProvider } from "../FakeProvider";

export const respondAsAircraftProvider: FakeProvider = () => undefined;
