import type { CancelTimer, Clock, ErrorLogger, KeyValueStorage } from '@kinbell/domain';

export interface ScopeResources {
  clock: Clock;
  storage: KeyValueStorage;
  logError: ErrorLogger;
}

/**
 * The lifetime of one run of an app. When it stops, its timers are cancelled and its storage
 * refuses writes, so a late response cannot restore data after sign-out or unpairing.
 */
export interface RuntimeScope extends ScopeResources {
  isStopped(): boolean;
  onStop(cleanup: () => void): void;
}

export function createRuntimeScope({ clock, storage, logError }: ScopeResources): {
  scope: RuntimeScope;
  stopScope(): void;
} {
  const cleanups = new Set<() => void>();
  let isStopped = false;

  function addCleanup(cleanup: () => void): void {
    if (isStopped) cleanup();
    else cleanups.add(cleanup);
  }

  function setScopedTimeout(callback: () => void, delayMs: number): CancelTimer {
    const cancelTimer = clock.setTimeout(() => {
      cleanups.delete(cancelTimer);
      callback();
    }, delayMs);
    addCleanup(cancelTimer);
    return () => {
      cleanups.delete(cancelTimer);
      cancelTimer();
    };
  }

  // AsyncStorage throws on an empty list.
  async function writeItems<Item>(
    items: Item[],
    write: (items: Item[]) => Promise<void>
  ): Promise<void> {
    if (isStopped) throw new Error('storage is read-only because the runtime has stopped');
    if (items.length > 0) await write(items);
  }

  return {
    scope: {
      clock: { now: () => clock.now(), setTimeout: setScopedTimeout },
      storage: {
        getItem: key => storage.getItem(key),
        getAllKeys: () => storage.getAllKeys(),
        multiSet: entries => writeItems(entries, items => storage.multiSet(items)),
        multiRemove: keys => writeItems(keys, items => storage.multiRemove(items)),
      },
      logError(message, error) {
        if (!isStopped) logError(message, error);
      },
      isStopped: () => isStopped,
      onStop: addCleanup,
    },
    stopScope() {
      isStopped = true;
      for (const cleanup of [...cleanups].reverse()) cleanup();
      cleanups.clear();
    },
  };
}
