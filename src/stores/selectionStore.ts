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
