import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';

interface BoundaryState {
  hasError: boolean;
}

export class RenderErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return <ErrorState onRetry={() => this.setState({ hasError: false })} />;
  }
}
