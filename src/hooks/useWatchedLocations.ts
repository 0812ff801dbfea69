import { listWatchedLocations } from "../lib/alerts/watchedLocations";
import type { WatchedLocation } from "../models/alert";
import { useSetting, useStore } from "./useStore";

export function useWatchedLocations(): WatchedLocation[] {
  const position = useStore("location", (state) => state.position);
  return listWatchedLocations(position, useSetting("savedLocations"));
}
