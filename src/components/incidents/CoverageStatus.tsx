import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";

import { useFeedProblems } from "../../hooks/useFeedProblems";
import { useIncidentRetry } from "../../hooks/useIncidentRetry";
import type { ScopeContent } from "../../hooks/useIncidentScope";
import { useOpenMapAction } from "../../hooks/useOpenMapAction";
import { useStore } from "../../hooks/useStore";
import EmptyState from "../ui/EmptyState";
import Notice from "../ui/Notice";
import SkeletonList from "../ui/SkeletonList";
import {
  getGapMessage,
  getNoIncidentsMessage,
  listFeedIdsWithProblem,
  listProblemMessages,
  type CoverageMessage,
} from "./coverageMessages";
import { joinFeedNames } from "./feedTexts";

interface CoverageStatusProps {
  content: ScopeContent;
  /** Completes "The sources below list nothing …". */
  areaText: string;
}

/** Says how far the list can be trusted: notices above its cards, or the state of an empty list. */
export default function CoverageStatus({ content, areaText }: CoverageStatusProps): ReactElement {
  const mapAction = useOpenMapAction();
  const setLayer = useStore("settings", (state) => state.setLayer);
  const { isRetrying, retry } = useIncidentRetry();
  const problems = useFeedProblems(content.feedIds);

  function showHiddenFeeds(): void {
    for (const feedId of listFeedIdsWithProblem(problems, "hidden")) setLayer(feedId, true);
  }

  const actions = {
    retry: { label: isRetrying ? "Checking…" : "Try again", onPress: retry },
    "show-feeds": { label: "Switch on", onPress: showHiddenFeeds },
    "open-map": mapAction,
  };

  function renderNotice({ icon, tone, title, message, action }: CoverageMessage): ReactElement {
    const noticeAction = action === "open-map" ? undefined : actions[action];
    const text = `${title}. ${message}`;
    return <Notice key={title} icon={icon} tone={tone} text={text} action={noticeAction} />;
  }

  const problemMessages = listProblemMessages(problems);
  const gapMessage = getGapMessage(content);
  const messages = gapMessage ? [...problemMessages, gapMessage] : problemMessages;
  const loadingFeedIds = listFeedIdsWithProblem(problems, "loading");

  if (content.incidents.length > 0) {
    return (
      <>
        {messages.map(renderNotice)}
        {loadingFeedIds.length > 0 && (
          <Notice icon={RefreshCw} text={`Checking ${joinFeedNames(loadingFeedIds)}…`} />
        )}
      </>
    );
  }
  if (loadingFeedIds.length > 0 && problemMessages.length === 0) {
    return <SkeletonList accessibilityLabel="Loading incidents" />;
  }
  const [mainMessage = getNoIncidentsMessage(areaText), ...otherMessages] = messages;
  return (
    <>
      <EmptyState
        {...mainMessage}
        isCompact={content.furtherIncidents.length > 0}
        action={actions[mainMessage.action]}
      />
      {otherMessages.map(renderNotice)}
    </>
  );
}
