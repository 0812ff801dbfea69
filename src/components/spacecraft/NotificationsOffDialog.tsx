import type { ReactElement } from "react";
import { View } from "react-native";

import { useRuntime } from "../../hooks/useRuntime";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Text from "../ui/Text";
import { reportFailure } from "../ui/toast";

interface NotificationsOffDialogProps {
  onClose: () => void;
}

export default function NotificationsOffDialog({
  onClose,
}: NotificationsOffDialogProps): ReactElement {
  const { links } = useRuntime().services;

  function handleOpenSettings(): void {
    onClose();
    reportFailure(links.openSystemSettings(), "Couldn't open your phone's settings.");
  }

  return (
    <Dialog title="Notifications are off" onClose={onClose}>
      <Text tone="mutedForeground">
        The reminder was not set. Allow notifications for Skyvane in your phone’s settings, then try
        again.
      </Text>
      <View>
        <Button label="Open settings" onPress={handleOpenSettings} />
        <Button label="Not now" variant="plain" onPress={onClose} />
      </View>
    </Dialog>
  );
}
