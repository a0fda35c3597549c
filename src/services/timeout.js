/** Settles as `promise` does, or rejects after `timeoutMs`. It does not cancel the work. */
export function rejectAfterTimeout(promise, timeoutMs) {
  let timerId;
  const timeout = new Promise((_resolve, reject) => {
    timerId = setTimeout(() => reject(new Error(`no result within ${timeoutMs} ms`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
