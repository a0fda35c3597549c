import { rejectAfterTimeout } from './timeout.js';

jest.useFakeTimers();

it('resolves with the value of the promise', async () => {
  await expect(rejectAfterTimeout(Promise.resolve('value'), 500)).resolves.toBe('value');
});

it('rejects with the error of the promise', async () => {
  await expect(rejectAfterTimeout(Promise.reject(new Error('refused')), 500)).rejects.toThrow(
    'refused',
  );
});

it('rejects when the promise is pending after timeoutMs', async () => {
  const result = rejectAfterTimeout(new Promise(() => {}), 500);
  jest.advanceTimersByTime(500);

  await expect(result).rejects.toThrow('no result within 500 ms');
});

it('clears its timer when the promise settles', async () => {
  await rejectAfterTimeout(Promise.resolve(), 500);

  expect(jest.getTimerCount()).toBe(0);
});
