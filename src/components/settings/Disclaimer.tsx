import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { getEmergencyAdvice } from "../../lib/emergencyNumbers";
import Notice from "../ui/Notice";

export default function Disclaimer(): ReactElement {
  const advice = getEmergencyAdvice(useRuntime().services.appInfo.regionCode);
  return (
    <Notice
      icon={Phone}
      tone="caution"
      text={`${advice} Skyvane is for information only: feeds can lag events, and satellite positions are approximate.`}
    />
  );
}
