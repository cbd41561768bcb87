import { createApp } from './app';
import { ConfigError, readConfig } from './config';
import { startJobRunner } from './jobs/jobRunner';
import { createProductionAdapters } from './productionAdapters';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
}

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const adapters = createProductionAdapters(config);
  const { logger } = adapters;
  const app = await createApp(config, adapters);
  const jobRunner = await startJobRunner(app.context);
  const shutdownSignal = waitForShutdownSignal();
  const port = await app.listen();
  logger.info({ host: config.HOST, port }, 'Server is listening');

  logger.info({ signal: await shutdownSignal }, 'Server is shutting down');
  setTimeout(() => {
    logger.error(`Requests or jobs were still running after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await jobRunner.stop();
  await app.close();
  process.exit(0);
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
