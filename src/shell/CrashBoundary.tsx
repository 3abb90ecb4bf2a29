import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '@/lib/platform';
import { shellStrings } from '@/shared/constants/strings/shell';

import { FailureScreen } from './FailureScreen';

export interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Reports a render error, and offers to mount `children` again. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title={shellStrings.crashTitle}
        message={shellStrings.crashMessage}
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
