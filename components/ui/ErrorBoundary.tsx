import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** React logs the error. Retrying reloads the app, which also fetches a newer web build. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen title="Hopcade">
        <ErrorState onRetry={reloadAppAsync} />
      </Screen>
    );
  }
}
