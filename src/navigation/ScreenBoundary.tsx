import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import ErrorBoundary from "../components/ui/ErrorBoundary";
import { ScreenVisibilityContext } from "../hooks/useStore";

interface ScreenBoundaryProps {
  children: ReactNode;
}

/** Confines a screen's failures to it, and suspends its store subscriptions while it is hidden. */
export default function ScreenBoundary({ children }: ScreenBoundaryProps): ReactElement {
  return (
    <ScreenVisibilityContext value={useIsFocused()}>
      <ErrorBoundary subject="This screen">{children}</ErrorBoundary>
    </ScreenVisibilityContext>
  );
}
