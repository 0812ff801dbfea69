// SKELETON
import type { ReactElement } from "react";

export default function FirstRunScreen(): ReactElement | null {
  return null;
}
