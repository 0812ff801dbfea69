import ClockAlert from "lucide-react-native/icons/clock-alert";
import type { ReactElement } from "react";

import { useNow } from "../../hooks/useStore";
import { hasOutdatedElements } from "../../lib/orbit/omm";
import type { Spacecraft } from "../../models/spacecraft";
import { MINUTE_MS } from "../../models/time";
import Notice from "../ui/Notice";

interface OutdatedElementsNoticeProps {
  spacecraftList: readonly Spacecraft[];
}

/** Warns when the elements of any of `spacecraftList` are older than 7 days. */
export default function OutdatedElementsNotice({
  spacecraftList,
}: OutdatedElementsNoticeProps): ReactElement | null {
  const nowMs = useNow(MINUTE_MS);
  if (!spacecraftList.some((spacecraft) => hasOutdatedElements(spacecraft, nowMs))) return null;
  return (
    <Notice
      icon={ClockAlert}
      tone="caution"
      text="The orbit data is more than 7 days old. Positions and pass times may be wrong."
    />
  );
}
