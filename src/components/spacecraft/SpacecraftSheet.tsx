// SKELETON
import type { ReactElement } from "react";

interface SpacecraftSheetProps {
  noradId: number;
}

export default function SpacecraftSheet(_props: SpacecraftSheetProps): ReactElement | null {
  return null;
}
