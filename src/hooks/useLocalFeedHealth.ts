import { isServedByLocalAgency, listCoveringFeedIds } from "../feeds/incidents/coverage";
import { INCIDENT_FEEDS } from "../feeds/incidents/registry";
import type { FeedProblem } from "../lib/incidents/feedState";
import { useFeedProblems } from "./useFeedProblems";
import { useStore } from "./useStore";

export interface LocalFeedHealth {
  /** False when only the worldwide feeds cover the user. */
  hasLocalAgency: boolean;
  /** The feed that matters most among those that are not current. */
  problem: FeedProblem | undefined;
  /** `problem` in a few words for the user: "NSW RFS not updating". */
  summary: string | undefined;
}

function summarizeProblem({ feedId, kind }: FeedProblem): string {
  const { shortName } = INCIDENT_FEEDS[feedId];
  return {
    failed: `${shortName} not updating`,
    incomplete: `${shortName} incomplete`,
    hidden: `${shortName} switched off`,
    offline: "Can't check incidents",
    loading: "Checking incidents…",
  }[kind];
}

/** Tells whether the absence of incidents near the user can be trusted. */
export function useLocalFeedHealth(): LocalFeedHealth {
  const position = useStore("location", (state) => state.position);
  const feedIds = listCoveringFeedIds(position ? [position] : []);
  const problems = useFeedProblems(feedIds);
  const problem = problems.find(({ kind }) => kind !== "loading") ?? problems[0];
  return {
    hasLocalAgency: position !== undefined && isServedByLocalAgency(position),
    problem,
    summary: problem && summarizeProblem(problem),
  };
}
