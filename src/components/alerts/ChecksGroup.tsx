import Clock from "lucide-react-native/icons/clock";
import Moon from "lucide-react-native/icons/moon";
import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { useNow, useStore } from "../../hooks/useStore";
import { formatAge, formatDateTime } from "../../lib/format/times";
import { MINUTE_MS, type Timestamp } from "../../models/time";
import LinkRow from "../ui/LinkRow";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import { reportFailure, showToast } from "../ui/toast";

const TIMING_NOTE =
  "Skyvane checks every 5 minutes while it's open. In the background your phone decides when: " +
  "about every 15 minutes at best, and sometimes hours apart. Swiping Skyvane away can stop " +
  "checks until you open it again. Never rely on it as your only warning.";

function formatCheckTime(checkedAt: Timestamp | undefined, nowMs: Timestamp): string {
  if (checkedAt === undefined) return "None yet";
  return `${formatDateTime(checkedAt, nowMs)} · ${formatAge(checkedAt, nowMs)}`;
}

export default function ChecksGroup(): ReactElement {
  const { alerts } = useRuntime();
  const { lastCheckAt, lastBackgroundCheckAt } = useStore("alerts", (state) => state.checkTimes);
  const nowMs = useNow(MINUTE_MS);

  async function sendTestAlert(): Promise<void> {
    const isSent = await alerts.sendTestAlert();
    if (!isSent) showToast("The test alert can't be shown. Allow notifications first.");
  }

  return (
    <RowGroup title="Checks" footnote={TIMING_NOTE}>
      <Row icon={Clock} title="Last check" subtitle={formatCheckTime(lastCheckAt, nowMs)} />
      <Row
        icon={Moon}
        title="Last background check"
        subtitle={formatCheckTime(lastBackgroundCheckAt, nowMs)}
      />
      <LinkRow
        icon={Send}
        title="Send a test alert"
        onPress={() => reportFailure(sendTestAlert(), "Couldn't send the test alert.")}
      />
    </RowGroup>
  );
}
