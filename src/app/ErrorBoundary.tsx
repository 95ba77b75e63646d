import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen cause="render" onRetry={() => this.setState({ hasError: false })} />;
  }
}
