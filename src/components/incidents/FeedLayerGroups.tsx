// SKELETON
import type { ReactElement } from "react";

export default function FeedLayerGroups(): ReactElement | null {
  return null;
}
