import { Component, type PropsWithChildren } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface BoundaryState {
  hasError: boolean;
  /** True from a retry until the children have rendered without an error. */
  isRetrying: boolean;
}

/**
 * The router's own boundary sits above the providers, where there is no theme. A retry mounts the
 * navigator afresh, on Quick Calc.
 */
export class RenderErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  state = { hasError: false, isRetrying: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidUpdate() {
    if (this.state.isRetrying && !this.state.hasError) this.setState({ isRetrying: false });
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen
        hasRetryFailed={this.state.isRetrying}
        onRetry={() => this.setState({ hasError: false, isRetrying: true })}
      />
    );
  }
}
