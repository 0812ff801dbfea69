// SKELETON
import type { ReactElement } from "react";

export default function OverheadScreen(): ReactElement | null {
  return null;
}
