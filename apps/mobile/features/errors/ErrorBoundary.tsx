import { Component, type ReactNode } from 'react';
import { reportCrash } from '@/platform/crashReports';

interface Props {
  Fallback: (props: { retry: () => void }) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.failed ? (
      <Fallback retry={() => this.setState({ failed: false })} />
    ) : (
      children
    );
  }
}
