/** Returns `runExclusively(task)`, which starts `task` once every earlier task has settled. */
export function createMutex() {
  let lastResult = Promise.resolve();
  return function runExclusively(task) {
    const result = lastResult.then(() => task());
    // The caller handles the rejection through `result`; later tasks only wait for it.
    lastResult = Promise.allSettled([result]);
    return result;
  };
}
