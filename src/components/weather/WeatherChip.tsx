// SKELETON
import type { ReactElement } from "react";

export default function WeatherChip(): ReactElement | null {
  return null;
}
