import type { Coordinate, UserPosition } from "../../src/models/geo";
import type { PermissionStatus } from "../../src/models/permission";
import type { LocationPermissions, LocationService } from "../../src/services/LocationService";
import type { Unsubscribe } from "../../src/services/Unsubscribe";
import { SIMULATED_USER } from "../scenarios";

export class FakeLocationService implements LocationService {
  permissions: LocationPermissions = { foreground: "granted", background: "granted" };
  /** The user's answer to the next system prompt. */
  promptAnswer: PermissionStatus = "granted";
  position: UserPosition | undefined = { ...SIMULATED_USER, measuredAt: Date.now() };
  readonly positionListeners = new Set<(position: UserPosition) => void>();
  readonly headingListeners = new Set<(headingDeg: number) => void>();

  moveTo(coordinate: Coordinate): void {
    const position = { ...coordinate, measuredAt: Date.now() };
    this.position = position;
    this.positionListeners.forEach((listener) => listener(position));
  }

  turnTo(headingDeg: number): void {
    this.headingListeners.forEach((listener) => listener(headingDeg));
  }

  getPermissions(): Promise<LocationPermissions> {
    return Promise.resolve(this.permissions);
  }

  requestForegroundPermission(): Promise<void> {
    return this.answerPrompt("foreground");
  }

  requestBackgroundPermission(): Promise<void> {
    return this.answerPrompt("background");
  }

  getLastKnownPosition(): Promise<UserPosition | undefined> {
    return Promise.resolve(this.permissions.foreground === "granted" ? this.position : undefined);
  }

  watchPosition(onPosition: (position: UserPosition) => void): Unsubscribe {
    this.positionListeners.add(onPosition);
    return () => this.positionListeners.delete(onPosition);
  }

  watchHeading(onHeading: (headingDeg: number) => void): Unsubscribe {
    this.headingListeners.add(onHeading);
    return () => this.headingListeners.delete(onHeading);
  }

  private answerPrompt(scope: keyof LocationPermissions): Promise<void> {
    if (this.permissions[scope] === "undetermined") {
      this.permissions = { ...this.permissions, [scope]: this.promptAnswer };
    }
    return Promise.resolve();
  }
}
