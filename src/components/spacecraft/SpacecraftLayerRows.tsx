// SKELETON
import type { ReactElement } from "react";

export default function SpacecraftLayerRows(): ReactElement | null {
  return null;
}
