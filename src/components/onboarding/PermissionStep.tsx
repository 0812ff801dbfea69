import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/layout";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";
import BenefitList, { type Benefit } from "./BenefitList";
import OnboardingStep, { type OnboardingStepProps } from "./OnboardingStep";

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
  return (
    <OnboardingStep {...stepProps}>
      <View style={styles.introduction}>
        <IconTile icon={icon} size={80} isRound />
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
