import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Unmounts `children` after a render error, and leaves the recovery to `onError`. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
