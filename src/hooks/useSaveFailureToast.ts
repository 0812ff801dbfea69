import { useEffect } from "react";

import { showToast } from "../components/ui/toast";
import { useStore } from "./useStore";

export function useSaveFailureToast(): void {
  const failedSaveCount = useStore("settings", (state) => state.failedSaveCount);
  useEffect(() => {
    if (failedSaveCount > 0) {
      showToast("Couldn't save that. It lasts until you close Skyvane. Your phone may be full.");
    }
  }, [failedSaveCount]);
}
