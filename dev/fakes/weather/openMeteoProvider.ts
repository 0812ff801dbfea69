// SKELETON
import type { FakeProvider } from "../FakeProvider";

export const respondAsOpenMeteo: FakeProvider = () => undefined;
