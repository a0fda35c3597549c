import { createMutex } from './mutex.js';

/**
 * Runs storage writes one at a time, in order.
 * @param {(isFailing: boolean) => void} onStatusChange Reports whether queued writes are failing.
 */
export function createWriteQueue(onStatusChange) {
  const pendingWrites = [];
  const runExclusively = createMutex();

  async function runPendingWrites() {
    try {
      while (pendingWrites.length > 0) {
        await pendingWrites[0]();
        pendingWrites.shift();
      }
    } finally {
      onStatusChange(pendingWrites.length > 0);
    }
  }

  /** Runs `write` once, after the pending writes. Rejects if it, or one of them, fails. */
  function runOnce(write) {
    return runExclusively(() => runPendingWrites().then(write));
  }

  /** Runs the pending writes. Never rejects: a failure goes to `onStatusChange`. */
  async function flush() {
    await Promise.allSettled([runExclusively(runPendingWrites)]);
  }

  /** Queues `write` until it succeeds. A failed write blocks the later ones. */
  function enqueue(write) {
    pendingWrites.push(write);
    return flush();
  }

  return { enqueue, flush, runOnce };
}
