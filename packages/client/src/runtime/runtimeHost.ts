import { createRuntimeScope, type RuntimeScope, type ScopeResources } from './runtimeScope';

const START_RETRY_DELAY_MS = 5000;

export type RuntimeState<Runtime> =
  { status: 'starting' | 'failed' } | { status: 'ready'; runtime: Runtime };

/** Runs an app's store and services outside React, which only observes the state. */
export interface RuntimeHost<Runtime> {
  getState(): RuntimeState<Runtime>;
  subscribe(listener: () => void): () => void;
  waitForRuntime(): Promise<Runtime>;
  stop(): void;
}

/** Stops the runtime, awaits `transition` until it succeeds, and starts a new runtime. */
export type RestartRuntime = (transition?: () => Promise<void>) => void;

/** Calls `startRuntime`, and again every 5 s while it rejects, as after a failed storage read. */
export function createRuntimeHost<Runtime>(
  resources: ScopeResources,
  startRuntime: (scope: RuntimeScope, restartRuntime: RestartRuntime) => Promise<Runtime>
): RuntimeHost<Runtime> {
  const listeners = new Set<() => void>();
  let state: RuntimeState<Runtime> = { status: 'starting' };
  let stopCurrentScope: (() => void) | undefined;

  function setState(nextState: RuntimeState<Runtime>): void {
    state = nextState;
    for (const listener of [...listeners]) listener();
  }

  function stopRuntime(): void {
    stopCurrentScope?.();
    stopCurrentScope = undefined;
  }

  async function launchRuntime(transition?: () => Promise<void>): Promise<void> {
    const { scope, stopScope } = createRuntimeScope(resources);
    stopCurrentScope = stopScope;
    const isCurrent = (): boolean => stopCurrentScope === stopScope;
    const restartRuntime: RestartRuntime = nextTransition => {
      if (!isCurrent()) return;
      stopRuntime();
      setState({ status: 'starting' });
      void launchRuntime(nextTransition);
    };

    try {
      await transition?.();
      const runtime = await startRuntime(scope, restartRuntime);
      if (isCurrent()) setState({ status: 'ready', runtime });
    } catch (error) {
      if (!isCurrent()) return;
      resources.logError('Runtime start failed', error);
      stopRuntime();
      setState({ status: 'failed' });
      const retryLaunch = (): void => void launchRuntime(transition);
      stopCurrentScope = resources.clock.setTimeout(retryLaunch, START_RETRY_DELAY_MS);
    }
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  void launchRuntime();
  return {
    getState: () => state,
    subscribe,
    waitForRuntime: () =>
      new Promise(resolve => {
        const unsubscribe = subscribe(resolveWhenReady);
        function resolveWhenReady(): void {
          if (state.status !== 'ready') return;
          unsubscribe();
          resolve(state.runtime);
        }
        resolveWhenReady();
      }),
    stop: stopRuntime,
  };
}
