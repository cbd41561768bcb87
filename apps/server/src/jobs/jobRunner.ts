import { type CancelTimer, SECOND_MS } from '@kinbell/domain';

import type { ServerContext } from '../context';
import { deliverNotifications } from '../notifications/delivery';
import { startCronWorker } from './cronWorker';
import { runDetectionJob, runMaintenanceJob } from './jobs';

/** After start-up or a database outage, tablets have this long to flush their outboxes. */
export const DETECTION_DELAY_MS = 15 * SECOND_MS;
export const DELIVERY_POLL_INTERVAL_MS = SECOND_MS;

export interface JobRunner {
  /** Resolves when the running jobs and deliveries have finished. */
  stop(): Promise<void>;
}

/** Starts the periodic jobs, which all processes share, and the delivery of notifications. */
export async function startJobRunner(context: ServerContext): Promise<JobRunner> {
  const { clock, config, logger, eventBus, backgroundTasks } = context;
  let isDetectionEnabled = false;
  let cancelDetectionDelay: CancelTimer | undefined;

  async function runDetectionIfEnabled(): Promise<void> {
    if (isDetectionEnabled) await runDetectionJob(context);
  }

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

  const stopCronWorker = await startCronWorker(config.DATABASE_URL, logger, [
    { name: 'detection', cronExpression: '* * * * *', runJob: runDetectionIfEnabled },
    { name: 'maintenance', cronExpression: '17 * * * *', runJob: () => runMaintenanceJob(context) },
  ]);
  scheduleFirstDetection();
  eventBus.status.on('disconnected', disableDetection);
  eventBus.status.on('connected', scheduleFirstDetection);
  const stopDelivery = startDeliveryLoop(context);

  return {
    async stop() {
      eventBus.status.off('disconnected', disableDetection);
      eventBus.status.off('connected', scheduleFirstDetection);
      disableDetection();
      stopDelivery();
      await Promise.all([stopCronWorker(), backgroundTasks.waitForTasks()]);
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
