// SKELETON
import type { ReactElement } from "react";

export default function DangerBanner(): ReactElement | null {
  return null;
}
