import { setTimeout as sleep } from 'node:timers/promises';

import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createPool } from '../db/database';

/** A slow hourly job and a slow minute job leave one worker for the next minute. */
const WORKER_COUNT = 3;
const RESTART_DELAY_MS = 2000;

export interface CronJob {
  name: string;
  cronExpression: string;
  /** Must also do the work of any earlier run that failed or was killed, since none is retried. */
  runJob(): Promise<void>;
}

/** Runs each due job in one of the processes that share the database. Returns the stop function. */
export async function startCronWorker(
  databaseUrl: string,
  logger: Logger,
  jobs: CronJob[]
): Promise<() => Promise<void>> {
  const pool = createPool(databaseUrl, WORKER_COUNT, logger);
  const startRunner = (): Promise<Runner> => run(buildRunnerOptions(pool, logger, jobs));
  let runner: Runner | undefined = await startRunner();
  let isStopping = false;

  // A runner stops by itself when the database is unreachable at the end of a job.
  async function superviseRunner(): Promise<void> {
    while (!isStopping) {
      try {
        runner ??= await startRunner();
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        logger.error({ err: error }, 'Restarting the cron worker failed');
      }
      runner = undefined;
      if (!isStopping) await sleep(RESTART_DELAY_MS);
    }
  }
  const supervision = superviseRunner();

  return async () => {
    isStopping = true;
    await runner?.stop();
    await supervision;
    await pool.end();
  };
}

function buildRunnerOptions(pool: Pool, logger: Logger, jobs: CronJob[]): RunnerOptions {
  // graphile-worker logs each completed job at level `info`.
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return {
    pgPool: pool,
    concurrency: WORKER_COUNT,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => logger[levels[level]](message)),
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map(({ name, runJob }) => [name, runJob])),
    parsedCronItems: parseCronItems(
      jobs.map(({ name, cronExpression }) => ({
        task: name,
        match: cronExpression,
        options: { maxAttempts: 1, jobKey: name },
      }))
    ),
  };
}
