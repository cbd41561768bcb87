import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/kinbell_dev';

/** Returns the URL of `databaseName` on the server of DEV_DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenance(operation: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await operation(client).finally(() => client.end());
}

/** Creates `databaseName` unless it exists. */
export function createDatabase(databaseName: string): Promise<void> {
  return runMaintenance(async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (!rowCount)
      await client.query(
        `create database ${escapeIdentifier(databaseName)} encoding 'UTF8' template template0`
      );
  });
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runMaintenance(client =>
    client.query(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`)
  );
}
