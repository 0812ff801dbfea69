// SKELETON
import type { ReactElement } from "react";

export default function SettingsScreen(): ReactElement | null {
  return null;
}
