import { createWriteQueue } from './writeQueue.js';

const rejectWrite = () => Promise.reject(new Error('write failed'));

function createRecordingQueue() {
  const writtenNames = [];
  const onStatusChange = jest.fn();
  const createWrite = (name) => jest.fn(async () => writtenNames.push(name));
  return { queue: createWriteQueue(onStatusChange), writtenNames, onStatusChange, createWrite };
}

describe('createWriteQueue', () => {
  it('runs queued and single writes in order', async () => {
    const { queue, writtenNames, createWrite } = createRecordingQueue();
    queue.enqueue(createWrite('first'));
    queue.enqueue(createWrite('second'));
    await queue.runOnce(createWrite('third'));
    expect(writtenNames).toEqual(['first', 'second', 'third']);
  });

  it('blocks later queued writes while one fails', async () => {
    const { queue, writtenNames, createWrite } = createRecordingQueue();
    queue.enqueue(rejectWrite);
    await queue.enqueue(createWrite('second'));
    expect(writtenNames).toEqual([]);
  });

  it('retries a failed write before the later ones', async () => {
    const { queue, writtenNames, createWrite } = createRecordingQueue();
    await queue.enqueue(createWrite('first').mockImplementationOnce(rejectWrite));
    await queue.enqueue(createWrite('second'));
    expect(writtenNames).toEqual(['first', 'second']);
  });

  it('reports a failure and the recovery', async () => {
    const { queue, onStatusChange, createWrite } = createRecordingQueue();
    await queue.enqueue(createWrite('first').mockImplementationOnce(rejectWrite));
    await queue.flush();
    expect(onStatusChange.mock.calls).toEqual([[true], [false]]);
  });

  it('rejects a single write without running it while a queued write fails', async () => {
    const { queue, writtenNames, createWrite } = createRecordingQueue();
    queue.enqueue(rejectWrite);
    await expect(queue.runOnce(createWrite('single'))).rejects.toThrow('write failed');
    expect(writtenNames).toEqual([]);
  });

  it('does not retry a single write', async () => {
    const { queue, writtenNames, createWrite } = createRecordingQueue();
    await Promise.allSettled([
      queue.runOnce(createWrite('single').mockImplementationOnce(rejectWrite)),
    ]);
    await queue.flush();
    expect(writtenNames).toEqual([]);
  });
});
