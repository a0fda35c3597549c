import { useRef, useState } from 'react';

/** Returns `runAction(action)`, which ignores further calls until the async `action` has settled. */
export function useExclusiveAction() {
  const [isRunning, setRunning] = useState(false);
  // Two taps can arrive before the next render, so the state alone would let both through.
  const isLocked = useRef(false);

  async function runAction(action) {
    if (isLocked.current) return;
    isLocked.current = true;
    setRunning(true);
    try {
      await action();
    } finally {
      isLocked.current = false;
      setRunning(false);
    }
  }

  return { isRunning, runAction };
}
