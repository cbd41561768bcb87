import { createApp } from './app';
import { ConfigError, readConfig } from './config';
import { createProductionAdapters } from './productionAdapters';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const adapters = createProductionAdapters(config);
  const app = await createApp(config, adapters);
  const port = await app.listen();
  adapters.logger.info({ host: config.HOST, port }, 'Server is listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().then(() => process.exit(0)));
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
