import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactElement } from "react";

import { useLocationAction } from "../../hooks/useLocationAction";
import Notice from "./Notice";

interface LocationRequiredNoticeProps {
  /** Completes "Skyvane needs your location to …". */
  purpose: string;
}

export default function LocationRequiredNotice({
  purpose,
}: LocationRequiredNoticeProps): ReactElement {
  const action = useLocationAction();
  return (
    <Notice icon={LocateOff} text={`Skyvane needs your location to ${purpose}.`} action={action} />
  );
}
