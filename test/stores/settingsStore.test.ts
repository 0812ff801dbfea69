import { createSettingsStore } from "../../src/stores/settingsStore";
import { HOME } from "../support/alerts";
import { createTestServices } from "../support/createTestServices";

let services;

async function restoreStore() {
  const store = createSettingsStore(services);
  await store.getState().restoreSettings();
  return store;
}

async function saveSettings(store, changes) {
  store.getState().updateSettings(changes);
  await jest.advanceTimersByTimeAsync(0);
}

function failNextRead(failingKey) {
  const getItem = services.storage.getItem.bind(services.storage);
  const spy = jest.spyOn(services.storage, "getItem").mockImplementation((key) => {
    if (key !== failingKey) return getItem(key);
    spy.mockRestore();
    return Promise.reject(new Error("Database is locked"));
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  services = createTestServices();
  await saveSettings(await restoreStore(), { alertsOn: true, savedLocations: [HOME] });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it("restores the saved locations when the stored settings are corrupt", async () => {
  services.storage.items.set("settings", '{"version":1,"da');

  const store = await restoreStore();

  expect(store.getState().settings.savedLocations).toEqual([HOME]);
});

it("keeps alerts on when one read of the settings fails", async () => {
  failNextRead("settings");

  const store = await restoreStore();

  expect(store.getState().settings.alertsOn).toBe(true);
});

it("saves a change after one read of the settings failed", async () => {
  failNextRead("settings");
  await saveSettings(await restoreStore(), { units: "imperial" });

  const store = await restoreStore();

  expect(store.getState().settings).toMatchObject({ units: "imperial", savedLocations: [HOME] });
});

it("leaves a deleted location in no stored value", async () => {
  await saveSettings(await restoreStore(), { savedLocations: [] });

  expect([...services.storage.items.values()].join()).not.toContain("-37.81");
});
