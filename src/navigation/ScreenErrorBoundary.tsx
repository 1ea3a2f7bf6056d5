import { Component, type ReactElement, type ReactNode } from 'react';

import { EmptyState, Screen, ScrollBody } from '@/components';

interface BoundaryProps {
  /** Replaces the failed screen's own header, so that the user can still leave it. */
  header: ReactElement;
  children: ReactNode;
}

interface BoundaryState {
  hasError: boolean;
}

/** Without a boundary, a render error closes a release build and stops its answer queue. */
export class ScreenErrorBoundary extends Component<BoundaryProps, BoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen header={this.props.header}>
        <ScrollBody>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="This could not be shown"
            message="What you saved is safe. If it happens again, tell us under Support."
            action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
          />
        </ScrollBody>
      </Screen>
    );
  }
}
