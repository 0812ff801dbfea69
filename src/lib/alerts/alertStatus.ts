import type { AlertChannel } from "../../models/notification";
import type { PermissionStatus } from "../../models/permission";
import { DAY_MS, HOUR_MS, type Timestamp } from "../../models/time";
import { formatAge, formatDuration } from "../format/times";
import { joinNames } from "../text";
import { hasIntervalElapsed } from "../time";

const MAX_CHECK_AGE_MS = HOUR_MS;
const MAX_POSITION_AGE_MS = DAY_MS;

/** The action that removes a problem. */
export type AlertRemedy = "notifications" | "location" | "background-location" | "system-settings";

export interface AlertProblem {
  /** True when no alert can arrive at all. */
  isBlocking: boolean;
  /** A few words. */
  summary: string;
  explanation: string;
  remedy?: AlertRemedy;
}

export interface AlertConditions {
  notificationPermission: PermissionStatus | undefined;
  blockedChannels: readonly AlertChannel[];
  locationPermission: PermissionStatus;
  backgroundLocationPermission: PermissionStatus;
  positionMeasuredAt: Timestamp | undefined;
  savedLocationCount: number;
  /** The number of feeds that cover a watched location and are enabled for alerts. */
  watchedFeedCount: number;
  /** The names of watched feeds whose last poll failed. */
  failingFeedNames: readonly string[];
  /** The names of the local agencies that cover a watched location but are switched off. */
  disabledAgencyNames: readonly string[];
  /** The watched locations that only the worldwide feeds cover; the user's position is "you". */
  uncoveredLocationNames: readonly string[];
  isBackgroundAvailable: boolean;
  isOnline: boolean;
  lastCheckAt: Timestamp | undefined;
  gapDurationMs: number | undefined;
  nowMs: Timestamp;
}

function getNotificationProblem(conditions: AlertConditions): AlertProblem | undefined {
  const { notificationPermission, blockedChannels } = conditions;
  if (notificationPermission === "denied" || notificationPermission === "undetermined") {
    return {
      isBlocking: true,
      summary: "Notifications are off",
      explanation: "Skyvane can't warn you until you allow its notifications.",
      remedy: "notifications",
    };
  }
  if (blockedChannels.includes("serious")) {
    return {
      isBlocking: true,
      summary: "Serious warnings are blocked",
      explanation: "Turn on “Serious warnings” in your phone's notification settings for Skyvane.",
      remedy: "system-settings",
    };
  }
  if (!blockedChannels.includes("ordinary")) return undefined;
  return {
    isBlocking: false,
    summary: "Only serious warnings can reach you",
    explanation: "“Nearby incidents” is off in your phone's notification settings for Skyvane.",
    remedy: "system-settings",
  };
}

function getLocationProblem(conditions: AlertConditions): AlertProblem | undefined {
  const { positionMeasuredAt, savedLocationCount, nowMs } = conditions;
  const isPermitted = conditions.locationPermission === "granted";
  if (positionMeasuredAt === undefined) {
    const cause = isPermitted ? "Your phone hasn't found your position." : "Location is off.";
    const isBlocking = savedLocationCount === 0;
    return {
      isBlocking,
      summary: isBlocking ? "No location to watch" : "Watching saved locations only",
      explanation: isBlocking
        ? `${cause} Turn it on, or touch and hold the map to save a location.`
        : `${cause} You won't be warned about incidents where you are.`,
      remedy: isPermitted ? "system-settings" : "location",
    };
  }
  if (nowMs - positionMeasuredAt >= MAX_POSITION_AGE_MS) {
    return {
      isBlocking: false,
      summary: "Your position is out of date",
      explanation: `Alerts use where you were ${formatAge(positionMeasuredAt, nowMs)}. Check that your phone's location is on.`,
      remedy: "system-settings",
    };
  }
  if (conditions.backgroundLocationPermission === "granted") return undefined;
  return {
    isBlocking: false,
    summary: "Alerts won't follow you",
    explanation: "In the background, Skyvane watches the place where you last had it open.",
    remedy: "background-location",
  };
}

function getDataProblem(conditions: AlertConditions): AlertProblem | undefined {
  const { watchedFeedCount, failingFeedNames, lastCheckAt, nowMs } = conditions;
  if (conditions.positionMeasuredAt === undefined && conditions.savedLocationCount === 0) {
    return undefined;
  }
  if (watchedFeedCount === 0) {
    const explanation = "Turn on at least one source that covers your area, below.";
    return { isBlocking: true, summary: "No sources selected", explanation };
  }
  if (!conditions.isOnline) {
    const explanation = "Checks resume when your phone is back online.";
    return { isBlocking: true, summary: "You're offline", explanation };
  }
  if (failingFeedNames.length > 0) {
    const isBlocking = failingFeedNames.length === watchedFeedCount;
    return {
      isBlocking,
      summary: isBlocking ? "No source is updating" : `${joinNames(failingFeedNames)} not updating`,
      explanation: "New warnings may not reach you. Check official channels while Skyvane retries.",
    };
  }
  if (!hasIntervalElapsed(lastCheckAt, MAX_CHECK_AGE_MS, nowMs)) return undefined;
  return {
    isBlocking: false,
    summary: lastCheckAt === undefined ? "Waiting for the first check" : "Not checked recently",
    explanation: "Keep Skyvane open until its sources have answered.",
  };
}

function listCoverageProblems(conditions: AlertConditions): AlertProblem[] {
  const { disabledAgencyNames, uncoveredLocationNames } = conditions;
  const problems: AlertProblem[] = [];
  if (disabledAgencyNames.length > 0 && conditions.watchedFeedCount > 0) {
    problems.push({
      isBlocking: false,
      summary: `${joinNames(disabledAgencyNames)} switched off`,
      explanation: "You won't get these local warnings. Turn them on under Sources, below.",
    });
  }
  if (uncoveredLocationNames.length > 0) {
    problems.push({
      isBlocking: false,
      summary: "No local agency",
      explanation: `Only earthquakes and major disasters are reported near ${joinNames(uncoveredLocationNames)}. Local fire and flood warnings are not.`,
    });
  }
  return problems;
}

function getBackgroundProblem(conditions: AlertConditions): AlertProblem | undefined {
  const { isBackgroundAvailable, gapDurationMs } = conditions;
  if (!isBackgroundAvailable) {
    return {
      isBlocking: false,
      summary: "Only while Skyvane is open",
      explanation: "Your phone doesn't let Skyvane check in the background.",
      remedy: "system-settings",
    };
  }
  if (gapDurationMs === undefined) return undefined;
  return {
    isBlocking: false,
    summary: "Background checks stopped",
    explanation: `Nothing was checked for ${formatDuration(gapDurationMs)} while Skyvane was closed. Allow its background activity, and don't swipe it away.`,
    remedy: "system-settings",
  };
}

/** Returns everything that can keep an alert from arriving, blocking problems first. */
export function listAlertProblems(conditions: AlertConditions): AlertProblem[] {
  const problems = [
    getNotificationProblem(conditions),
    getDataProblem(conditions),
    getBackgroundProblem(conditions),
    getLocationProblem(conditions),
    ...listCoverageProblems(conditions),
  ].filter((problem) => problem !== undefined);
  return problems.sort((first, second) => Number(second.isBlocking) - Number(first.isBlocking));
}
