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

  return createStore<SettingsState>((set, get) => ({
    settings: schema.parse({}),
    failedSaveCount: 0,

    restoreSettings: async () => {
      const settings = await storedSettings.read();
      if (settings) set({ settings });
    },

    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      void storedSettings.write(settings).then((isSaved) => {
        if (!isSaved) set({ failedSaveCount: get().failedSaveCount + 1 });
      });
    },

    setLayer: (layerId, isOn) => {
      get().updateSettings({ layers: { ...get().settings.layers, [layerId]: isOn } });
    },
  }));
}
