import { createStore, type StoreApi } from "zustand/vanilla";

import type { Selection } from "../models/selection";

export interface SelectionState {
  selection: Selection | undefined;
  /** True while the camera tracks the selected aircraft or spacecraft. */
  isFollowing: boolean;
  select: (selection: Selection) => void;
  clearSelection: () => void;
  setFollowing: (isFollowing: boolean) => void;
}

export function createSelectionStore(): StoreApi<SelectionState> {
  return createStore<SelectionState>((set) => ({
    selection: undefined,
    isFollowing: false,
    select: (selection) => set({ selection, isFollowing: false }),
    clearSelection: () => set({ selection: undefined, isFollowing: false }),
    setFollowing: (isFollowing) => set({ isFollowing }),
  }));
}

interface SelectionStores {
  selection: StoreApi<SelectionState>;
}

export function getSelectedHex(stores: SelectionStores): string | undefined {
  const { selection } = stores.selection.getState();
  return selection?.kind === "aircraft" ? selection.hex : undefined;
}

export function getSelectedIncidentId(stores: SelectionStores): string | undefined {
  const { selection } = stores.selection.getState();
  return selection?.kind === "incident" ? selection.incidentId : undefined;
}

export function getSelectedNoradId(stores: SelectionStores): number | undefined {
  const { selection } = stores.selection.getState();
  return selection?.kind === "spacecraft" ? selection.noradId : undefined;
}
