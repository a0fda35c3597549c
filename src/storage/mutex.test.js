import { createMutex } from './mutex.js';

describe('createMutex', () => {
  it('starts a task only after the previous one has settled', async () => {
    const runExclusively = createMutex();
    const events = [];
    runExclusively(() => new Promise(setImmediate).then(() => events.push('slow')));
    await runExclusively(() => events.push('fast'));
    expect(events).toEqual(['slow', 'fast']);
  });

  it('continues after a task rejects', async () => {
    const runExclusively = createMutex();
    const rejectTask = () => Promise.reject(new Error('task failed'));
    await expect(runExclusively(rejectTask)).rejects.toThrow('task failed');
    await expect(runExclusively(() => 'next')).resolves.toBe('next');
  });
});
