import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";

import EmptyState from "./EmptyState";

interface ErrorBoundaryProps {
  /** Begins the title "… stopped working". */
  subject: string;
  onError?: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Confines a rendering failure to `children`, so that polling and the other screens continue. */
export default class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="caution"
        title={`${this.props.subject} stopped working`}
        message="The rest of Skyvane is still running."
        action={{ label: "Try again", onPress: () => this.setState({ hasFailed: false }) }}
      />
    );
  }
}
