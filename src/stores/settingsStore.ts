import { createStore, type StoreApi } from "zustand/vanilla";

import { createSettingsSchema } from "../lib/settings";
import type { LayerId, Settings } from "../models/settings";
import type { HeadlessServices } from "../services/AppServices";
import { createStoredValue } from "../services/storedValue";

export interface SettingsState {
  settings: Settings;
  /** The number of changes that applied but could not be saved. */
  failedSaveCount: number;
  restoreSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => void;
  setLayer: (layerId: LayerId, isOn: boolean) => void;
}

export function createSettingsStore({
  storage,
  appInfo,
}: Pick<HeadlessServices, "storage" | "appInfo">): StoreApi<SettingsState> {
  const schema = createSettingsSchema(appInfo.regionCode);
  const storedSettings = createStoredValue({ storage, key: "settings", version: 1, schema });
  // Settings are the only stored data that no feed can supply again.
  const storedBackup = createStoredValue({ storage, key: "settings-backup", version: 1, schema });

  async function readSettings(): Promise<Settings | undefined> {
    const backup = await storedBackup.read();
    let settings = await storedSettings.read();
    // Until one read succeeds, every write is refused.
    if (storedSettings.hasReadFailed()) settings = await storedSettings.read();
    return settings ?? backup;
  }

  async function saveSettings(settings: Settings): Promise<boolean> {
    const isSaved = await storedSettings.write(settings);
    if (isSaved) await storedBackup.write(settings);
    return isSaved;
  }

  return createStore<SettingsState>((set, get) => ({
    settings: schema.parse({}),
    failedSaveCount: 0,

    restoreSettings: async () => {
      const settings = await readSettings();
      if (settings) set({ settings });
    },

    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      void saveSettings(settings).then((isSaved) => {
        if (!isSaved) set({ failedSaveCount: get().failedSaveCount + 1 });
      });
    },

    setLayer: (layerId, isOn) => {
      get().updateSettings({ layers: { ...get().settings.layers, [layerId]: isOn } });
    },
  }));
}
