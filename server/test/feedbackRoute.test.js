import * as fc from 'fast-check';
import { getMessageError } from '../../src/domain/feedbackPayload.js';
import { buildPayload } from '../../test/support/feedbackBuilders.js';
import { postFeedback, sendRequest, setUpResources } from '../support/testEnvironment.js';

const { createDatabase, startServer } = setUpResources(afterAll);
let database;
let server;

beforeAll(async () => {
  database = await createDatabase();
  server = await startServer(database);
});

async function storePayload(overrides) {
  const payload = buildPayload(overrides);
  expect(await postFeedback(server, payload)).toMatchObject({
    status: 201,
    body: { id: payload.id },
  });
  const [row] = await database.findRows(payload.id);
  return row;
}

describe('a valid payload', () => {
  it('is stored with each field and the time of receipt, and nothing else', async () => {
    const payload = buildPayload({ playerName: 'Sam' });
    expect(await storePayload(payload)).toEqual({
      id: payload.id,
      category: payload.category,
      message: payload.message,
      chapter_id: payload.chapterId,
      question_id: payload.questionId,
      app_version: payload.appVersion,
      created_at: payload.createdAt,
      received_at: expect.any(Date),
    });
  });

  it('gets a body with only its id', async () => {
    const payload = buildPayload();
    expect((await postFeedback(server, payload)).body).toEqual({ id: payload.id });
  });

  it('is stored without a reference', async () => {
    const row = await storePayload({ chapterId: null, questionId: undefined });
    expect(row).toMatchObject({ chapter_id: null, question_id: null });
  });

  it('gets no response until its row is committed', async () => {
    const handleResponse = jest.fn();
    await database.blockInserts();
    const request = postFeedback(server, buildPayload()).then(handleResponse);
    await database.waitForBlockedInserts(1);
    await sendRequest(server, '/health');
    const earlyResponseCount = handleResponse.mock.calls.length;
    await database.unblockInserts();
    await request;

    expect(earlyResponseCount).toBe(0);
    expect(handleResponse).toHaveBeenCalledWith(expect.objectContaining({ status: 201 }));
  });

  it.each([
    { name: 'Arabic', message: 'هناك خطأ في هذا السؤال' },
    { name: 'Devanagari', message: 'इस प्रश्न में गलती है' },
    { name: '1,000 Chinese characters', message: '错'.repeat(1000) },
    { name: '1,000 emoji', message: '🍀'.repeat(1000) },
    { name: 'quotes, backslashes and line breaks', message: 'It\'s "3\\4";\r\n$1 -- not 3/4' },
  ])('keeps a message of $name unchanged', async ({ message }) => {
    expect((await storePayload({ message })).message).toBe(message);
  });

  it.each([
    { name: 'NUL characters', character: '\0' },
    { name: 'lone high surrogates', character: '\ud83c' },
    { name: 'lone low surrogates', character: '\udf40' },
  ])('stores 1,000 $name as replacement characters', async ({ character }) => {
    const row = await storePayload({ message: character.repeat(1000) });
    expect(row.message).toBe('\ufffd'.repeat(1000));
  });

  it('is stored at full length for any message that the form accepts', async () => {
    const codeUnits = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    const messages = fc
      .string({ unit: codeUnits, minLength: 10, maxLength: 1000, size: 'max' })
      .filter((message) => getMessageError(message) === null);
    await fc.assert(
      fc.asyncProperty(messages, async (message) => {
        expect((await storePayload({ message })).message).toHaveLength(message.trim().length);
      }),
      { seed: 1 },
    );
  });

  it.each([
    { createdAt: '1970-01-01T00:00:00.000Z' },
    { createdAt: '0000-01-01T00:00:00.000Z' },
    { createdAt: '-271821-04-20T00:00:00.000Z' },
    { createdAt: '+275760-09-13T00:00:00.000Z' },
  ])('is stored with the wrong device time $createdAt', async ({ createdAt }) => {
    expect((await storePayload({ createdAt })).created_at).toBe(createdAt);
  });
});

describe('a repeated id', () => {
  it('gets 201 and leaves the row unchanged', async () => {
    const firstRow = await storePayload();
    expect(await storePayload({ id: firstRow.id, message: 'A different text' })).toEqual(firstRow);
  });

  it('gets 201 in each concurrent request, and is stored once', async () => {
    const requestCount = 8;
    const payload = buildPayload();
    await database.blockInserts();
    const requests = Array.from({ length: requestCount }, () => postFeedback(server, payload));
    await database.waitForBlockedInserts(requestCount);
    await database.unblockInserts();

    const expectedResponse = { status: 201, body: { id: payload.id } };
    expect(await Promise.all(requests)).toMatchObject(Array(requestCount).fill(expectedResponse));
    expect(await database.findRows(payload.id)).toHaveLength(1);
  });
});

describe('invalid input', () => {
  it.each([
    { field: 'id', value: 'not-a-uuid' },
    { field: 'category', value: 'Praise' },
    { field: 'message', value: 'Too short' },
    { field: 'message', value: undefined },
    { field: 'chapterId', value: 'place value' },
    { field: 'questionId', value: 7 },
    { field: 'appVersion', value: '' },
    { field: 'createdAt', value: 'yesterday' },
  ])('gets a 400 that names $field when it is $value', async ({ field, value }) => {
    const response = await postFeedback(server, buildPayload({ [field]: value }));
    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  it.each([{ body: '' }, { body: '{"id":' }, { body: 'null' }, { body: '[]' }])(
    'gets a 400 that names the body when it is $body',
    async ({ body }) => {
      expect(await postFeedback(server, body)).toMatchObject({
        status: 400,
        body: { message: expect.stringMatching(/^body/i) },
      });
    },
  );

  it.each([
    { byteCount: 16_384, expectedStatus: 201 },
    { byteCount: 16_385, expectedStatus: 413 },
  ])('gets $expectedStatus at $byteCount bytes', async ({ byteCount, expectedStatus }) => {
    const response = await postFeedback(server, JSON.stringify(buildPayload()).padEnd(byteCount));
    expect(response.status).toBe(expectedStatus);
  });
});

describe('GET', () => {
  it('reports a healthy server at /health', async () => {
    expect(await sendRequest(server, '/health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    });
  });

  it('cannot read feedback', async () => {
    const { id } = await storePayload();
    expect((await sendRequest(server, '/feedback')).status).toBe(404);
    expect((await sendRequest(server, `/feedback/${id}`)).status).toBe(404);
  });
});
