import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../theme/layout";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";
import BenefitList, { type Benefit } from "./BenefitList";
import OnboardingStep, { type OnboardingStepProps } from "./OnboardingStep";

// 88 points on a large phone; a small one keeps its benefits above the buttons.
const ICON_HEIGHT_FRACTION = 0.104;

interface PermissionStepProps extends Omit<OnboardingStepProps, "children"> {
  icon: LucideIcon;
  title: string;
  message: string;
  benefits: readonly Benefit[];
}

/** Explains a permission before its system prompt, which only `primaryAction` may open. */
export default function PermissionStep({
  icon,
  title,
  message,
  benefits,
  ...stepProps
}: PermissionStepProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <OnboardingStep {...stepProps}>
      <View style={styles.introduction}>
        <IconTile icon={icon} size={Math.round(height * ICON_HEIGHT_FRACTION)} isRound />
        <Text role="heading" variant="title" style={styles.centered}>
          {title}
        </Text>
        <Text tone="mutedForeground" style={styles.centered}>
          {message}
        </Text>
      </View>
      <BenefitList benefits={benefits} />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: SPACING.md, marginBottom: SPACING.xs },
  centered: { maxWidth: 320, textAlign: "center" },
});
