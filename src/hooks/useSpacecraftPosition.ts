import type { SpacecraftPosition } from "../models/spacecraft";
import { useStore } from "./useStore";

/** Returns the live position of a spacecraft that is on the map. Re-renders each second. */
export function useSpacecraftPosition(noradId: number): SpacecraftPosition | undefined {
  return useStore("spacecraft", ({ positions }) =>
    positions.find((position) => position.noradId === noradId),
  );
}
