import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { logFailure } from "../../lib/logging";

export function showToast(message: string): void {
  Toast.show({ type: "notice", text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Lets `action` continue without awaiting it, and shows `message` if it rejects. */
export function reportFailure(action: Promise<unknown>, message: string): void {
  action.catch((error: unknown) => {
    logFailure("User action", error);
    showToast(message);
  });
}
