import * as Haptics from "expo-haptics";

import { runDetached } from "../../lib/logging";
import type { HapticFeedback, HapticsService } from "../HapticsService";

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const deviceHaptics: HapticsService = {
  play: (feedback) => runDetached(`Haptic feedback "${feedback}"`, PLAYERS[feedback]()),
};
