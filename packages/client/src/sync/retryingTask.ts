import type { CancelTimer } from '@kinbell/domain';

import { ApiError, isPermanentRejection } from '../api/apiError';
import type { RuntimeScope } from '../runtime/runtimeScope';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Runs the task now, or after the run in progress. Resolves after that attempt; never rejects. */
export type RunTask = () => Promise<void>;

/** Wraps `operation` so that runs never overlap and a transient failure retries with backoff. */
export function createRetryingTask(scope: RuntimeScope, operation: () => Promise<void>): RunTask {
  let activeRun: Promise<void> | undefined;
  let isRunRequested = false;
  let backoffMs = INITIAL_BACKOFF_MS;
  let cancelRetry: CancelTimer | undefined;

  async function attemptOperation(): Promise<void> {
    cancelRetry?.();
    try {
      await operation();
      backoffMs = INITIAL_BACKOFF_MS;
    } catch (error) {
      if (!(error instanceof ApiError)) scope.logError('Background task failed', error);
      if (isPermanentRejection(error)) return;
      cancelRetry = scope.clock.setTimeout(runTask, backoffMs);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    }
  }

  async function drainRequests(): Promise<void> {
    while (isRunRequested && !scope.isStopped()) {
      isRunRequested = false;
      await attemptOperation();
    }
    activeRun = undefined;
  }

  function runTask(): Promise<void> {
    isRunRequested = true;
    activeRun ??= Promise.resolve().then(drainRequests);
    return activeRun;
  }

  return runTask;
}
