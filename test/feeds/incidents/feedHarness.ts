import { FakeHttpClient } from "../../../dev/fakes/FakeHttpClient";
import { MemoryStorage } from "../../../dev/fakes/MemoryStorage";
import { createIncidentSources } from "../../../src/feeds/incidents/registry";

/** Returns one real source. Each `poll` passes it the result of the previous one. */
export function createFeed(feedId, scenarioId = "empty") {
  const httpClient = new FakeHttpClient(scenarioId);
  const storage = new MemoryStorage();
  const createSource = () =>
    createIncidentSources({ httpClient, storage, fileStorage: storage })[feedId];
  const feed = {
    httpClient,
    storage,
    source: createSource(),
    previousIncidents: [],
    /** `responses` are keyed by URL substring; a single response answers every request. */
    async poll(responses = {}, query = {}) {
      const entries = typeof responses === "object" ? Object.entries(responses) : [["", responses]];
      entries.forEach(([urlSubstring, response]) => httpClient.setResponse(urlSubstring, response));
      const { previousIncidents } = feed;
      const result = await feed.source.fetch({
        nowMs: Date.now(),
        previousIncidents,
        watchedLocations: [],
        ...query,
      });
      feed.previousIncidents = result.records;
      return result;
    },
    /** Discards everything that is not stored. */
    relaunch() {
      feed.source = createSource();
      feed.previousIncidents = JSON.parse(JSON.stringify(feed.previousIncidents));
    },
  };
  return feed;
}

/** Returns the incidents of a first poll. */
export async function loadIncidents(feedId, responses, query) {
  return (await createFeed(feedId).poll(responses, query)).records;
}

/** Returns the `notificationKey` of the first incident after each of `polls`. */
export async function listKeysOverPolls(feedId, polls) {
  const feed = createFeed(feedId);
  const keys = [];
  for (const responses of polls) keys.push((await feed.poll(responses)).records[0].notificationKey);
  return keys;
}
