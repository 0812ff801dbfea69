import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useRuntime } from "../../hooks/useRuntime";
import { useStore } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { formatPassTime } from "../../lib/format/passes";
import { formatClockTime } from "../../lib/format/times";
import { findReminderId, REMINDER_LEAD_MS } from "../../lib/orbit/reminders";
import type { Pass } from "../../models/spacecraft";
import type { Timestamp } from "../../models/time";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import { reportFailure, showToast } from "../ui/toast";
import NotificationsOffDialog from "./NotificationsOffDialog";

const TOO_LATE_TEXT = "Starts within 10 min";

interface ReminderButtonProps {
  spacecraftName: string;
  pass: Pass;
  nowMs: Timestamp;
  /** A bell without text, for a row. It is omitted once a reminder is no longer possible. */
  isCompact?: boolean;
}

/** Schedules or cancels the notification 10 minutes before `pass`. */
export default function ReminderButton({
  spacecraftName,
  pass,
  nowMs,
  isCompact = false,
}: ReminderButtonProps): ReactElement | null {
  const theme = useTheme();
  const { spacecraft: poller, services } = useRuntime();
  const reminderId = useStore("spacecraft", (state) => findReminderId(state.reminderIds, pass));
  const [isRefused, setIsRefused] = useState(false);
  const triggerAt = pass.riseAt - REMINDER_LEAD_MS;

  async function scheduleReminder(): Promise<void> {
    const outcome = await poller.scheduleReminder(spacecraftName, pass);
    setIsRefused(outcome === "permission-refused");
    if (outcome === "too-late") showToast(TOO_LATE_TEXT);
    if (outcome === "scheduled") {
      services.haptics.play("success");
      showToast(`Reminder set for ${formatClockTime(triggerAt)}`);
    }
  }

  function handlePress(): void {
    if (reminderId === undefined) {
      reportFailure(scheduleReminder(), "Couldn't set the reminder. Try again.");
    } else {
      reportFailure(poller.cancelReminder(reminderId), "Couldn't cancel the reminder. Try again.");
    }
  }

  if (triggerAt <= nowMs) {
    if (isCompact) return null;
    const label = pass.riseAt <= nowMs ? "Pass in progress" : TOO_LATE_TEXT;
    return (
      <Button
        isDisabled
        variant="secondary"
        icon={BellOff}
        label={label}
        onPress={handlePress}
        style={styles.button}
      />
    );
  }

  const isScheduled = reminderId !== undefined;
  const icon = isScheduled ? BellRing : Bell;
  const label = isScheduled ? "Cancel reminder" : "Remind me";
  return (
    <>
      {isCompact ? (
        <IconButton
          icon={icon}
          isPlain={!isScheduled}
          color={isScheduled ? theme.accent : theme.mutedForeground}
          accessibilityLabel={`${label}: ${spacecraftName}, ${formatPassTime(pass.riseAt, nowMs)}`}
          onPress={handlePress}
        />
      ) : (
        <Button
          icon={icon}
          variant={isScheduled ? "secondary" : "primary"}
          label={label}
          onPress={handlePress}
          style={styles.button}
        />
      )}
      {isRefused && <NotificationsOffDialog onClose={() => setIsRefused(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
