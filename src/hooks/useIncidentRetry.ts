import { useState } from "react";

import { reportFailure, showToast } from "../components/ui/toast";
import { useRuntime } from "./useRuntime";

interface IncidentRetry {
  isRetrying: boolean;
  retry: () => void;
}

/** Returns the action that checks the incident feeds again, and says so when it has to wait. */
export function useIncidentRetry(): IncidentRetry {
  const { incidents, stores } = useRuntime();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryFeeds(): Promise<void> {
    setIsRetrying(true);
    const hasPolled = await incidents.retry().finally(() => setIsRetrying(false));
    if (hasPolled) return;
    showToast(
      stores.device.getState().isOnline
        ? "Checked moments ago. Skyvane will check again within a minute."
        : "You're still offline. Skyvane will check when you reconnect.",
    );
  }

  return { isRetrying, retry: () => reportFailure(retryFeeds(), "Couldn't check for incidents.") };
}
