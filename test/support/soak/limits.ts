function isBetween(timeMs, previous, request) {
  return timeMs >= previous.sentAtMs && timeMs <= request.sentAtMs;
}

/** A phone cannot tell a change of its clock from time that passed while it slept. */
function isClockChangeBetween({ name, startedAtMs, endedAtMs }, previous, request) {
  const changeTimesMs = name.startsWith("clock") ? [startedAtMs, endedAtMs] : [];
  return changeTimesMs.some((timeMs) => isBetween(timeMs, previous, request));
}

/** Another process or background check knows of `previous` only through storage. */
function isAttemptLost(episode, previous, request, storageKey) {
  const { name, startedAtMs, endedAtMs, corruptedKeys } = episode;
  if (previous.clientId === request.clientId) return false;
  if (name === "full disk") {
    return previous.sentAtMs >= startedAtMs && previous.sentAtMs <= endedAtMs;
  }
  return corruptedKeys?.includes(storageKey) && isBetween(startedAtMs, previous, request);
}

/**
 * Returns those of `requests` that follow the previous one by less than `minIntervalMs`, although
 * the app could know its time. `storageKey` names the value that records the attempts.
 */
export function listEarlyRequests(requests, episodes, { minIntervalMs, storageKey }) {
  return requests.filter((request, index) => {
    const previous = requests[index - 1];
    if (!previous || request.sentAtMs - previous.sentAtMs >= minIntervalMs) return false;
    return !episodes.some(
      (episode) =>
        isClockChangeBetween(episode, previous, request) ||
        isAttemptLost(episode, previous, request, storageKey),
    );
  });
}
