import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import EyeOff from "lucide-react-native/icons/eye-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import ZoomIn from "lucide-react-native/icons/zoom-in";

import type { ScopeContent } from "../../hooks/useIncidentScope";
import type { FeedProblem, FeedProblemKind } from "../../lib/incidents/feedState";
import type { FeedId } from "../../models/incident";
import type { TextTone } from "../../theme/colors";
import { joinFeedNames } from "./feedTexts";

export interface CoverageMessage {
  icon: LucideIcon;
  tone: TextTone;
  title: string;
  message: string;
  action: "retry" | "show-feeds" | "open-map";
}

const MISSING_INCIDENTS = "There may be incidents that aren't shown here.";

const GAP_MESSAGES: Record<NonNullable<ScopeContent["coverageGap"]>, CoverageMessage> = {
  "no-local-agency": {
    icon: MapPinOff,
    tone: "accent",
    title: "No local agency is covered here",
    message: "Only major events are listed. For local warnings, follow your emergency services.",
    action: "open-map",
  },
  "view-too-wide": {
    icon: ZoomIn,
    tone: "accent",
    title: "Zoom in for local agencies",
    message: "The map shows too wide an area to load their incidents.",
    action: "open-map",
  },
};

export function listFeedIdsWithProblem(
  problems: readonly FeedProblem[],
  kind: FeedProblemKind,
): FeedId[] {
  return problems.filter((problem) => problem.kind === kind).map(({ feedId }) => feedId);
}

function describeProblem(
  kind: Exclude<FeedProblemKind, "loading">,
  feedIds: readonly FeedId[],
): CoverageMessage {
  const names = joinFeedNames(feedIds);
  const common = { tone: "caution", message: MISSING_INCIDENTS, action: "retry" } as const;
  switch (kind) {
    case "offline": {
      const message = "Skyvane can't check for new incidents until you reconnect.";
      return { ...common, icon: WifiOff, title: "You're offline", message };
    }
    case "failed":
      return { ...common, icon: TriangleAlert, title: `Couldn't check ${names}` };
    case "incomplete":
      return { ...common, icon: TriangleAlert, title: `Only part of ${names} loaded` };
    case "hidden": {
      const title = `${names} ${feedIds.length === 1 ? "is" : "are"} switched off`;
      return { ...common, icon: EyeOff, title, action: "show-feeds" };
    }
  }
}

/** Returns one message for each kind of problem, the most important first. */
export function listProblemMessages(problems: readonly FeedProblem[]): CoverageMessage[] {
  return (["offline", "failed", "incomplete", "hidden"] as const).flatMap((kind) => {
    const feedIds = listFeedIdsWithProblem(problems, kind);
    return feedIds.length > 0 ? [describeProblem(kind, feedIds)] : [];
  });
}

export function getGapMessage({ coverageGap }: ScopeContent): CoverageMessage | undefined {
  return coverageGap && GAP_MESSAGES[coverageGap];
}

/** `areaText` completes "The sources below list nothing …". Only for an area whose feeds are all current. */
export function getNoIncidentsMessage(areaText: string): CoverageMessage {
  return {
    icon: CircleCheck,
    tone: "accent",
    title: "No incidents reported",
    message: `The sources below list nothing ${areaText}. They can lag events, and don't cover every hazard or place.`,
    action: "open-map",
  };
}
