// SKELETON
import type { ReactElement } from "react";

export default function AlertsScreen(): ReactElement | null {
  return null;
}
