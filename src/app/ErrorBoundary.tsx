import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** Shows the recovery screen. A retry mounts `children` again, which reloads them from storage. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return (
      <RecoveryScreen error={failure.error} onRetry={() => this.setState({ failure: null })} />
    );
  }
}
