import { useMemo } from "react";

import { findPasses, PASS_WINDOW_MS } from "../lib/orbit/passes";
import type { Observer } from "../lib/orbit/propagation";
import { REMINDER_LEAD_MS } from "../lib/orbit/reminders";
import { roundDownTime } from "../lib/time";
import type { Pass, Spacecraft } from "../models/spacecraft";
import { HOUR_MS, MINUTE_MS, type Timestamp } from "../models/time";
import { useNow, useStore } from "./useStore";

const SEARCH_INTERVAL_MS = HOUR_MS;

interface UpcomingPasses {
  /** The passes in progress and those that rise within 48 h, in order. */
  passes: Pass[];
  /** Advances each minute, and whenever a pass rises, sets or gets too close for a reminder. */
  nowMs: Timestamp;
}

function searchPasses(spacecraft: Spacecraft, observer: Observer, searchedAt: Timestamp): Pass[] {
  // Starting one orbit early finds the true rise of a pass that is in progress.
  const startAt = searchedAt - spacecraft.periodMin * MINUTE_MS;
  return findPasses(
    spacecraft,
    observer,
    startAt,
    searchedAt + SEARCH_INTERVAL_MS + PASS_WINDOW_MS,
  );
}

/** `spacecraftList` must keep its identity between renders, since a change starts a new search. */
export function useUpcomingPasses(
  spacecraftList: readonly Spacecraft[],
  observer: Observer | undefined,
): UpcomingPasses {
  const searchedAt = useNow(SEARCH_INTERVAL_MS);
  const { foundPasses, eventTimes } = useMemo(() => {
    const foundPasses = spacecraftList
      .flatMap((spacecraft) => (observer ? searchPasses(spacecraft, observer, searchedAt) : []))
      .sort((first, second) => first.riseAt - second.riseAt);
    const eventTimes = foundPasses.flatMap(({ riseAt, setAt }) => [
      riseAt - REMINDER_LEAD_MS,
      riseAt,
      setAt,
    ]);
    return { foundPasses, eventTimes };
  }, [spacecraftList, observer, searchedAt]);

  const nowMs = useStore("clock", (clock) =>
    Math.max(
      roundDownTime(clock.nowMs, MINUTE_MS),
      ...eventTimes.filter((eventAt) => eventAt <= clock.nowMs),
    ),
  );
  const passes = foundPasses.filter(
    ({ riseAt, setAt }) => setAt > nowMs && riseAt <= nowMs + PASS_WINDOW_MS,
  );
  return { passes, nowMs };
}
