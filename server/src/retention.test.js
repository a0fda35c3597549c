import { startRetentionJob } from './retention.js';

const HOUR_MS = 3_600_000;
const logger = { info() {}, error() {} };

jest.useFakeTimers();

it('runs the deletion again an hour after a failure', async () => {
  const database = { query: jest.fn().mockRejectedValue(new Error('connection refused')) };
  await startRetentionJob(database, logger);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(database.query).toHaveBeenCalledTimes(2);
});

it('runs the deletion hourly until it is stopped', async () => {
  const database = { query: jest.fn().mockResolvedValue({ rowCount: 0 }) };
  const stopJob = await startRetentionJob(database, logger);
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
  stopJob();
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
  expect(database.query).toHaveBeenCalledTimes(3);
});
