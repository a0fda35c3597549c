/**
 * Runs storage writes one at a time, in order.
 * @param {(isFailing: boolean) => void} onStatusChange Reports whether queued writes are stuck.
 */
export function createWriteQueue(onStatusChange) {
  const pendingWrites = [];
  let lastTask = Promise.resolve();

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
    const task = lastTask.then(runPendingWrites).then(write);
    // The caller handles the rejection through `task`; later tasks only wait for it.
    lastTask = Promise.allSettled([task]);
    return task;
  }

  /** Runs the pending writes. Never rejects: a failure goes to `onStatusChange`. */
  async function flush() {
    await Promise.allSettled([runOnce(() => {})]);
  }

  /** Queues `write` until it succeeds. A failed write holds back the later ones. */
  function enqueue(write) {
    pendingWrites.push(write);
    return flush();
  }

  return { enqueue, flush, runOnce };
}
