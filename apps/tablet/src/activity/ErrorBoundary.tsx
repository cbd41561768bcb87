import type { CancelTimer } from '@kinbell/domain';
import { Component, type ReactNode } from 'react';

import type { TabletCore } from '../runtime/core';

const REMOUNT_DELAY_MS = 3000;

interface ErrorBoundaryProps {
  core: TabletCore;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Keeps a render error in `children` from unmounting the alert, and mounts them again after 3 s. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };
  private cancelTimer: CancelTimer | undefined;

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    const { clock, logError } = this.props.core;
    logError('Rendering failed', error);
    this.cancelTimer?.();
    this.cancelTimer = clock.setTimeout(
      () => this.setState({ hasFailed: false }),
      REMOUNT_DELAY_MS
    );
  }

  override componentWillUnmount(): void {
    this.cancelTimer?.();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
