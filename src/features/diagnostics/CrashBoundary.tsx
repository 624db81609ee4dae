import { Component, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';

import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

/** Reports a render error and offers to mount the screens again. The store and the sync keep running above it. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary onError={useServices().diagnostics.reportError}>{children}</ErrorBoundary>;
}
