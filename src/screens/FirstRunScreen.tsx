import { useState, type ReactElement } from "react";

import AlertsStep from "../components/onboarding/AlertsStep";
import LocationStep from "../components/onboarding/LocationStep";
import OnboardingFrame from "../components/onboarding/OnboardingFrame";
import WelcomeStep from "../components/onboarding/WelcomeStep";
import { useRuntime } from "../hooks/useRuntime";

const STEP_COUNT = 3;

export default function FirstRunScreen(): ReactElement {
  const { services, stores } = useRuntime();
  const [stepNumber, setStepNumber] = useState(1);

  // The root navigator shows the tabs once this setting is true.
  function handleFinish(): void {
    services.haptics.play("success");
    stores.settings.getState().updateSettings({ disclaimerAccepted: true });
  }

  return (
    <OnboardingFrame
      stepNumber={stepNumber}
      stepCount={STEP_COUNT}
      onBack={stepNumber > 1 ? () => setStepNumber(stepNumber - 1) : undefined}
    >
      {stepNumber === 1 && <WelcomeStep onDone={() => setStepNumber(2)} />}
      {stepNumber === 2 && <LocationStep onDone={() => setStepNumber(3)} />}
      {stepNumber === 3 && <AlertsStep onDone={handleFinish} />}
    </OnboardingFrame>
  );
}
