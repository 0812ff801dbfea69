export interface BackgroundScheduler {
  /** Resolves with false when the system forbids background work for this app. */
  isAvailable(): Promise<boolean>;
  /** Asks the system to run the alert check about every 15 minutes. */
  register(): Promise<void>;
  unregister(): Promise<void>;
}
