import { buildPayload } from '../../test/support/feedbackBuilders.js';
import {
  postFeedback,
  runCommand,
  sendRequest,
  setUpResources,
  waitUntil,
} from '../support/testEnvironment.js';

const { createDatabase, startServer } = setUpResources(afterEach);
let database;

beforeEach(async () => {
  database = await createDatabase();
});

function runServer(environment) {
  const command = [process.execPath, 'server/src/main.js'];
  return runCommand(command, { DATABASE_URL: database.url, PORT: '0', ...environment });
}

describe('start-up', () => {
  it.each([
    { name: 'DATABASE_URL', value: undefined, expectedText: 'Set DATABASE_URL to' },
    { name: 'DATABASE_URL', value: 'fourleaf', expectedText: 'Set DATABASE_URL to' },
    { name: 'PORT', value: undefined, expectedText: 'Set PORT to' },
    { name: 'PORT', value: '', expectedText: 'Set PORT to' },
    { name: 'PORT', value: '65536', expectedText: 'Set PORT to' },
    { name: 'RATE_LIMIT_PER_MINUTE', value: '0', expectedText: 'Set RATE_LIMIT_PER_MINUTE to' },
    { name: 'TRUST_PROXY', value: 'true', expectedText: 'invalid IP address: true' },
  ])('fails with one line when $name is $value', async ({ name, value, expectedText }) => {
    expect(await runServer({ [name]: value })).toEqual({
      exitCode: 1,
      errorLines: [expect.stringContaining(expectedText)],
    });
  });

  it('fails with one line when PORT is in use', async () => {
    const server = await startServer(database);
    expect(await runServer({ PORT: new URL(server.url).port })).toEqual({
      exitCode: 1,
      errorLines: [expect.stringContaining('EADDRINUSE')],
    });
  });

  it('applies each migration once when two instances start together', async () => {
    const servers = await Promise.all([startServer(database), startServer(database)]);
    const appliedCounts = servers.map((server) => JSON.parse(server.logLines[0]).appliedCount);
    const { rowCount } = await database.query('SELECT name FROM migrations');
    expect(appliedCounts.sort()).toEqual([0, rowCount]);
  });

  it('is unhealthy on a database whose encoding cannot hold every script', async () => {
    const server = await startServer(await createDatabase('LATIN1'));
    expect((await sendRequest(server, '/health')).status).toBe(503);
    expect(JSON.parse(server.logLines[0]).err.code).toBe('22P05');
  });
});

describe('shutdown', () => {
  it.each([{ signal: 'SIGTERM' }, { signal: 'SIGINT' }])(
    'finishes a request in progress on $signal, and exits with 0',
    async ({ signal }) => {
      const server = await startServer(database);
      await database.blockInserts();
      const request = postFeedback(server, buildPayload());
      await database.waitForBlockedInserts(1);

      const exitCode = server.stop(signal);
      await waitUntil(() => server.logLines.some((line) => line.includes('server stopping')));
      await database.unblockInserts();

      const response = await request;
      expect(response.status).toBe(201);
      expect(response.headers.get('connection')).toBe('close');
      expect(await exitCode).toBe(0);
    },
  );
});
