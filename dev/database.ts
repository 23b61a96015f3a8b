import { existsSync } from 'node:fs';

import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/tillera_dev';
const CONNECTION_TIMEOUT_MS = 3_000;

// Variables that are already set take precedence over the file.
if (existsSync('.env')) process.loadEnvFile('.env');

export const DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
}

/** Runs `task` in the `postgres` database, because the one in `databaseUrl` may not exist. */
async function runOnServer(
  databaseUrl: string,
  task: (client: Client, name: string) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await task(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}
