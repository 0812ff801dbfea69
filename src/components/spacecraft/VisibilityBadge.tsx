import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";

import { VISIBILITY_LABELS } from "../../lib/format/passes";
import type { PassVisibility } from "../../models/spacecraft";
import { PALETTE } from "../../theme/colors";
import Badge from "../ui/Badge";

const VISIBILITY_ICONS = { visible: Eye, daylight: Sun, shadow: Moon, faint: EyeOff };
const VISIBLE_COLORS = { fill: PALETTE.accent, text: PALETTE.white };

interface VisibilityBadgeProps {
  visibility: PassVisibility;
}

export default function VisibilityBadge({ visibility }: VisibilityBadgeProps): ReactElement {
  return (
    <Badge
      label={VISIBILITY_LABELS[visibility]}
      icon={VISIBILITY_ICONS[visibility]}
      colors={visibility === "visible" ? VISIBLE_COLORS : undefined}
    />
  );
}
