// SKELETON
import type { ReactElement } from "react";

export default function AboutScreen(): ReactElement | null {
  return null;
}
