import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { readSetting } from '../src/settings.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { startServerProcess } from './serverProcess.js';

const POLL_INTERVAL_MS = 20;
const POLL_TIMEOUT_MS = 30_000;

// Read at import, so that a missing setting fails a test file once instead of failing each test.
const clusterUrl = readClusterUrl();

/** Jest prints an error's stack with a code frame, so the stack is reduced to `message`. */
function createOneLineError(message) {
  return Object.assign(new Error(message), { stack: message });
}

function readClusterUrl() {
  try {
    return readSetting(process.env, 'DATABASE_URL');
  } catch (error) {
    throw createOneLineError(error.message);
  }
}

async function connectClient(connectionString) {
  const client = new pg.Client({ connectionString });
  await client.connect().catch(({ message, code }) => {
    throw createOneLineError(`Set DATABASE_URL to a running PostgreSQL (${message || code})`);
  });
  return client;
}

async function runClusterCommand(sql) {
  const client = await connectClient(clusterUrl);
  await client.query(sql).finally(() => client.end());
}

async function createTestDatabase(encoding = 'UTF8') {
  const name = `feedback_test_${randomUUID().replaceAll('-', '')}`;
  await runClusterCommand(
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING '${encoding}' LOCALE 'C'`,
  );
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  const client = await connectClient(url);
  const selectRows = async (sql, values) => (await client.query(sql, values)).rows;

  return {
    url,
    query: (sql, values) => client.query(sql, values),
    findRows: (id) => selectRows('SELECT * FROM feedback WHERE id = $1', [id]),
    blockInserts: () => client.query('BEGIN; LOCK TABLE feedback IN SHARE MODE'),
    unblockInserts: () => client.query('COMMIT'),
    waitForBlockedInserts: (insertCount) =>
      waitUntil(async () => {
        const locks = await selectRows(
          'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
        );
        return locks.length >= insertCount;
      }),
    async stop() {
      await client.end();
      await runClusterCommand(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

/**
 * Returns factories whose resources are released, newest first, by a Jest hook.
 * @param {Function} registerHook `afterEach` or `afterAll`.
 */
export function setUpResources(registerHook) {
  const resources = [];
  registerHook(async () => {
    while (resources.length > 0) await resources.pop().stop();
  });

  async function trackResource(pendingResource) {
    const resource = await pendingResource;
    resources.push(resource);
    return resource;
  }

  return {
    createDatabase: (encoding) => trackResource(createTestDatabase(encoding)),
    startProxy: (database) => trackResource(startDatabaseProxy(database.url)),
    /** `database` is a test database or a proxy to one. */
    startServer: (database, environment) =>
      trackResource(startServerProcess({ DATABASE_URL: database.url, ...environment })),
  };
}

export async function waitUntil(isConditionMet) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) throw new Error(`condition not met within ${POLL_TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function sendRequest(server, path, options) {
  const response = await fetch(server.url + path, options);
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** `payload` is sent as JSON, or unchanged when it is a string. */
export function postFeedback(server, payload, headers) {
  return sendRequest(server, '/feedback', {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof payload === 'string' ? payload : JSON.stringify(payload),
  });
}

/** Runs a command to its end, with only PATH and `environment` set. */
export function runCommand([file, ...commandArguments], environment) {
  const env = { PATH: process.env.PATH, ...environment };
  return new Promise((resolve) => {
    execFile(file, commandArguments, { env }, (error, _stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, errorLines: stderr.trimEnd().split('\n') }),
    );
  });
}
