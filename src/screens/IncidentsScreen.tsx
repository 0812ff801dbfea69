// SKELETON
import type { ReactElement } from "react";

export default function IncidentsScreen(): ReactElement | null {
  return null;
}
