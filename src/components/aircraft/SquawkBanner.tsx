// SKELETON
import type { ReactElement } from "react";

export default function SquawkBanner(): ReactElement | null {
  return null;
}
