import { createSimulatedDevice } from "../../dev/fakes/createSimulatedDevice";
import { createFeedSources } from "../../src/feeds/feedSources";
import { FakeNotifier } from "../FakeNotifier";
import { FakeRoutingService } from "../FakeRoutingService";

/**
 * Returns every service except `MapSurface`, plus the `httpClient` behind the real feed sources.
 * `settings` are stored as if saved earlier; pass `null` for a fresh install.
 */
export function createTestServices({ scenarioId = "empty", settings = {} } = {}) {
  return {
    ...createSimulatedDevice({ scenarioId, settings }),
    notifier: new FakeNotifier(),
    routing: new FakeRoutingService(),
    speech: { speak: jest.fn() },
    haptics: { play: jest.fn() },
    links: {
      openWebPage: jest.fn().mockResolvedValue(undefined),
      openExternalApp: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
  };
}

/** Returns the services of a new process: the same device, with no feed state in memory. */
export function recreateServices(services) {
  // Process-wide state is keyed by the storage object, so a new process gets a new handle to it.
  const storage = Object.create(services.storage);
  return { ...services, storage, feeds: createFeedSources(services) };
}
