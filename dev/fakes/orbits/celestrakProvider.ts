// SKELETON
import type { FakeProvider } from "../FakeProvider";

export const respondAsCelestrak: FakeProvider = () => undefined;
