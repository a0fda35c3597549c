import { buildPayload } from '../../test/support/feedbackBuilders.js';
import { postFeedback, sendRequest, setUpResources } from '../support/testEnvironment.js';

describe('the log', () => {
  const { createDatabase, startProxy, startServer } = setUpResources(afterAll);
  const message = 'confidential-text';
  let logLines;

  beforeAll(async () => {
    const database = await createDatabase();
    const proxy = await startProxy(database);
    const server = await startServer(proxy, {
      TRUST_PROXY: 'loopback',
      RATE_LIMIT_PER_MINUTE: '6',
    });
    const postBody = (body) => postFeedback(server, body, { 'x-forwarded-for': '203.0.113.1' });

    await sendRequest(server, `/${message}?text=${message}`);
    await postBody(buildPayload({ message }));
    await postBody(buildPayload({ category: message }));
    await postBody(`{${message}`);
    await postBody(buildPayload({ message: message.repeat(1000) }));
    // PostgreSQL quotes the whole row in the error for a violated constraint.
    await database.query('ALTER TABLE feedback ADD CHECK (false) NOT VALID');
    await postBody(buildPayload({ message }));
    await proxy.stop();
    await postBody(buildPayload({ message }));
    await postBody(buildPayload({ message }));
    await server.stop();
    logLines = server.logLines;
  });

  it('has the status of each response', () => {
    const statusCodes = logLines.flatMap((line) => JSON.parse(line).statusCode ?? []);
    expect(statusCodes).toEqual([404, 201, 400, 400, 413, 503, 503, 429]);
  });

  it('has the code of a database error', () => {
    expect(logLines.map((line) => JSON.parse(line).err?.code)).toContain('ECONNREFUSED');
  });

  it('has no IP address', () => {
    expect(logLines.join('\n')).not.toMatch(/\d+\.\d+\.\d+\.\d+/);
  });

  it('has no text from a request', () => {
    expect(logLines.join('\n')).not.toContain(message);
  });
});

describe('retention', () => {
  const { createDatabase, startServer } = setUpResources(afterEach);

  it.each([
    { age: '364 days 22 hours', createdAt: '1970-01-01T00:00:00.000Z', expectedRowCount: 1 },
    { age: '365 days 2 hours', createdAt: '2999-01-01T00:00:00.000Z', expectedRowCount: 0 },
  ])(
    'leaves $expectedRowCount rows $age after receipt, whatever the device time',
    async ({ age, createdAt, expectedRowCount }) => {
      const database = await createDatabase();
      const payload = buildPayload({ createdAt });
      await postFeedback(await startServer(database), payload);
      await database.query('UPDATE feedback SET received_at = now() - $1::interval', [age]);
      expect(await database.findRows(payload.id)).toHaveLength(1);

      await startServer(database);
      expect(await database.findRows(payload.id)).toHaveLength(expectedRowCount);
    },
  );
});
