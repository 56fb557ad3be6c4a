import { Component, type PropsWithChildren } from 'react';

import { ErrorScreen } from './ErrorScreen';

/** The router's own boundary sits above the providers, where there is no theme. */
export class RenderErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        title="Something went wrong"
        message="This screen could not be shown. Your saved jobs are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
