// SKELETON
import type { ReactElement } from "react";

interface IncidentSheetProps {
  incidentId: string;
}

export default function IncidentSheet(_props: IncidentSheetProps): ReactElement | null {
  return null;
}
