// SKELETON
import type { ReactElement } from "react";

interface AircraftSheetProps {
  hex: string;
}

export default function AircraftSheet(_props: AircraftSheetProps): ReactElement | null {
  return null;
}
