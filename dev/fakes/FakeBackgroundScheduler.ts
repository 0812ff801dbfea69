import type { BackgroundScheduler } from "../../src/services/BackgroundScheduler";

export class FakeBackgroundScheduler implements BackgroundScheduler {
  isRestricted = false;
  isRegistered = false;

  isAvailable(): Promise<boolean> {
    return Promise.resolve(!this.isRestricted);
  }

  register(): Promise<void> {
    this.isRegistered = true;
    return Promise.resolve();
  }

  unregister(): Promise<void> {
    this.isRegistered = false;
    return Promise.resolve();
  }
}
