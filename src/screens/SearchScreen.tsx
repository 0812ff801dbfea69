// SKELETON
import type { ReactElement } from "react";

export default function SearchScreen(): ReactElement | null {
  return null;
}
