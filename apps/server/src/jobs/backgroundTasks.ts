import type { Logger } from 'pino';

/** Work that no open HTTP request accounts for. A shutdown waits for it. */
export interface BackgroundTasks {
  startTask(operation: () => Promise<void>): void;
  waitForTasks(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();
  return {
    startTask(operation) {
      const task = operation()
        .catch((error: unknown) => logger.error({ err: error }, 'Background task failed'))
        .finally(() => runningTasks.delete(task));
      runningTasks.add(task);
    },
    async waitForTasks() {
      while (runningTasks.size > 0) await Promise.all(runningTasks);
    },
  };
}
