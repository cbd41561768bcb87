import { type CancelTimer, SECOND_MS } from '@kinbell/domain';
import { Logger as WorkerLogger, parseCronItems, run } from 'graphile-worker';
import type { Logger } from 'pino';

import type { ServerContext } from '../context';
import { createPool } from '../db/database';
import { deliverNotifications } from '../notifications/delivery';
import { runDetectionJob, runMaintenanceJob } from './jobs';

/** After start-up or a database outage, tablets have this long to flush their outboxes. */
export const DETECTION_DELAY_MS = 15 * SECOND_MS;
export const DELIVERY_POLL_INTERVAL_MS = SECOND_MS;
/** A slow job of each kind leaves a worker for the next minute's detection. */
const WORKER_COUNT = 3;

// The next run does the work of a failed or killed one, so no job is retried or needs unlocking.
const CRON_ITEMS = parseCronItems([
  { task: 'detection', match: '* * * * *', options: { maxAttempts: 1, jobKey: 'detection' } },
  { task: 'maintenance', match: '17 * * * *', options: { maxAttempts: 1, jobKey: 'maintenance' } },
]);

export interface JobRunner {
  /** Resolves when the running jobs and deliveries have finished. */
  stop(): Promise<void>;
}

/** Starts the periodic jobs, which all processes share, and the delivery of notifications. */
export async function startJobRunner(context: ServerContext): Promise<JobRunner> {
  const { clock, config, logger, eventBus, backgroundTasks } = context;
  let isDetectionEnabled = false;
  let cancelDetectionDelay: CancelTimer | undefined;

  const pool = createPool(config.DATABASE_URL, WORKER_COUNT, logger);
  const runner = await run({
    pgPool: pool,
    concurrency: WORKER_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    parsedCronItems: CRON_ITEMS,
    taskList: {
      async detection() {
        if (isDetectionEnabled) await runDetectionJob(context);
      },
      maintenance: () => runMaintenanceJob(context),
    },
  });

  function disableDetection(): void {
    isDetectionEnabled = false;
    cancelDetectionDelay?.();
  }

  function scheduleFirstDetection(): void {
    cancelDetectionDelay = clock.setTimeout(() => {
      isDetectionEnabled = true;
      // It runs in this process, because another one may still have detection disabled.
      backgroundTasks.startTask(() => runDetectionJob(context));
    }, DETECTION_DELAY_MS);
  }

  scheduleFirstDetection();
  eventBus.status.on('disconnected', disableDetection).on('connected', scheduleFirstDetection);
  const stopDelivery = startDeliveryLoop(context);

  return {
    async stop() {
      eventBus.status
        .off('disconnected', disableDetection)
        .off('connected', scheduleFirstDetection);
      disableDetection();
      stopDelivery();
      await Promise.all([runner.stop(), backgroundTasks.waitForTasks()]);
      await pool.end();
    },
  };
}

function startDeliveryLoop(context: ServerContext): () => void {
  const { clock, backgroundTasks } = context;
  const controller = new AbortController();
  const { signal } = controller;
  let cancelPoll = clock.setTimeout(pollQueue, DELIVERY_POLL_INTERVAL_MS);

  function pollQueue(): void {
    backgroundTasks.startTask(() =>
      deliverNotifications(context, { signal }).finally(() => {
        if (!signal.aborted) cancelPoll = clock.setTimeout(pollQueue, DELIVERY_POLL_INTERVAL_MS);
      })
    );
  }

  return () => {
    controller.abort();
    cancelPoll();
  };
}

/** graphile-worker logs each completed job at level `info`, which is `debug` here. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new WorkerLogger(() => (level, message) => logger[levels[level]](message));
}
