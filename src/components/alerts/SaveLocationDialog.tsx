// SKELETON
import type { ReactElement } from "react";
import type { Coordinate } from "../../models/geo";
interface SaveLocationDialogProps {
  coordinate: Coordinate;
  onClose: () => void;
}

export default function SaveLocationDialog(_props: SaveLocationDialogProps): ReactElement | null {
  return null;
}
