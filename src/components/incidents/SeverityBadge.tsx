import type { ReactElement } from "react";

import type { Incident } from "../../models/incident";
import { SEVERITY_COLORS } from "../../theme/colors";
import Badge from "../ui/Badge";

interface SeverityBadgeProps {
  incident: Pick<Incident, "severity" | "levelLabel">;
}

/** The agency's own wording of the level, in the colour of its severity. */
export default function SeverityBadge({ incident }: SeverityBadgeProps): ReactElement {
  const { severity, levelLabel } = incident;
  return (
    <Badge
      label={levelLabel}
      colors={severity === "info" ? undefined : SEVERITY_COLORS[severity]}
    />
  );
}
