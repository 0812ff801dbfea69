export type HapticFeedback = "selection" | "impact" | "success" | "warning";

export interface HapticsService {
  play(feedback: HapticFeedback): void;
}
