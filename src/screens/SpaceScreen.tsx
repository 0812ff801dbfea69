// SKELETON
import type { ReactElement } from "react";

export default function SpaceScreen(): ReactElement | null {
  return null;
}
