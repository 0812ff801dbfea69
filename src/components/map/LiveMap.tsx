// SKELETON
import type { ReactElement } from "react";
import type { Coordinate } from "../../models/geo";
interface LiveMapProps {
  onLongPress: (coordinate: Coordinate) => void;
}

export default function LiveMap(_props: LiveMapProps): ReactElement | null {
  return null;
}
