import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
// Their sum is below the app's 10-second deadline, so the app receives the 503.
const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 5000;
const LONG_QUERY_TIMEOUT_MS = 60_000;

/** Runs `task(client)` on a dedicated connection, with LONG_QUERY_TIMEOUT_MS for each query. */
export async function runWithClient(databaseUrl, task) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: LONG_QUERY_TIMEOUT_MS,
  });
  // A lost connection also rejects the query. Without a listener it would end the process.
  client.on('error', () => {});
  await client.connect();
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}

function migrateDatabase(databaseUrl, logger) {
  return runWithClient(databaseUrl, async (dbClient) => {
    const migrations = await runMigrations({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      // Its own log lines quote SQL and connection errors, which can contain an address.
      log: () => {},
    });
    logger.info({ appliedCount: migrations.length }, 'migrations are up to date');
  });
}

/**
 * A connection pool that applies the migrations before its first query. Failed migrations run again
 * at the next query, so the server also recovers when it starts before the database.
 */
export function createDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // An idle connection to an unresponsive database must not delay the exit.
    allowExitOnIdle: true,
  });
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection lost'));
  let migration = null;

  return {
    async query(sql, values) {
      migration ??= migrateDatabase(databaseUrl, logger).catch((error) => {
        migration = null;
        throw error;
      });
      await migration;
      return pool.query(sql, values);
    },
    close: () => pool.end(),
  };
}
