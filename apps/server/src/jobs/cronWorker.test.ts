import { Client } from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createTestEnvironment } from '../../../../test/support/testEnvironment';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createLogger } from '../logger';
import { startCronWorker } from './cronWorker';

it('runs later jobs after the database failed to record the end of a job', async () => {
  const { variables, remove } = await createTestEnvironment();
  const logger = createLogger('silent');
  const logError = vi.spyOn(logger, 'error');
  const client = new Client(variables.DATABASE_URL);
  await client.connect();
  const runJob = vi
    .fn()
    .mockImplementationOnce(() => client.query('alter schema graphile_worker rename to hidden'));
  const stopCronWorker = await startCronWorker(variables.DATABASE_URL, logger, [
    { name: 'yearly', cronExpression: '0 0 1 1 *', runJob },
  ]);
  onTestFinished(async () => {
    await Promise.all([stopCronWorker(), client.end()]);
    await remove();
  });

  await client.query("select graphile_worker.add_job('yearly')");
  await waitUntil(() => logError.mock.calls.some(([text]) => /^Failed to complete/.test(text)));
  await client.query('alter schema hidden rename to graphile_worker');
  await client.query("select graphile_worker.add_job('yearly')");

  await expect.poll(() => runJob).toHaveBeenCalledTimes(2);
});
