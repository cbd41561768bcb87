import type { Clock, ErrorLogger } from '@kinbell/domain';

/** The rejection of an operation whose signal was aborted. */
class AbortError extends Error {}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AbortError('signal was aborted');
}

/** Starts `task` and returns a function that aborts it. Logs any failure but `AbortError`. */
export function startAbortableTask(
  logError: ErrorLogger,
  task: (signal: AbortSignal) => Promise<unknown>
): () => void {
  const controller = new AbortController();
  // Deferring lets the caller store the abort function before the task dispatches an action.
  Promise.resolve()
    .then(() => {
      assertNotAborted(controller.signal);
      return task(controller.signal);
    })
    .catch((error: unknown) => {
      if (!(error instanceof AbortError)) logError('Task failed', error);
    });
  return () => controller.abort();
}

export interface CallbackControls<Result> {
  resolve(result: Result): void;
  /** Starts the operation's one timer, replacing the previous one. */
  restartTimer(callback: () => void, delayMs: number): void;
}

/** Waits for a callback-based operation that `signal` can abort, then releases its timer. */
export async function waitForCallback<Result>(
  clock: Clock,
  signal: AbortSignal,
  startOperation: (controls: CallbackControls<Result>) => void
): Promise<Result> {
  assertNotAborted(signal);
  let isSettled = false;
  let cancelTimer: (() => void) | undefined;
  let handleAbort!: () => void;

  function restartTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    if (!isSettled && delayMs < Infinity) cancelTimer = clock.setTimeout(callback, delayMs);
  }

  try {
    return await new Promise<Result>((resolve, reject) => {
      handleAbort = () => reject(new AbortError('signal was aborted'));
      signal.addEventListener('abort', handleAbort);
      startOperation({ resolve, restartTimer });
    });
  } finally {
    isSettled = true;
    cancelTimer?.();
    signal.removeEventListener('abort', handleAbort);
  }
}

export function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return waitForCallback(clock, signal, ({ resolve, restartTimer }) =>
    restartTimer(resolve, delayMs)
  );
}

/** Waits for `operation`, but no longer than `timeoutMs`, because a native call can hang. */
export function waitWithTimeout(
  clock: Clock,
  operation: Promise<void>,
  timeoutMs: number
): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimeout(resolve, timeoutMs);
    operation.finally(cancelTimer).then(resolve, reject);
  });
}
