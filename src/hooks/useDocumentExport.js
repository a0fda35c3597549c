import { useState } from 'react';
import { useExclusiveAction } from './useExclusiveAction';

/** Runs one print or share task at a time, because Android rejects a concurrent one. */
export function useDocumentExport() {
  const { isRunning, runAction } = useExclusiveAction();
  const [failureMessage, setFailureMessage] = useState(null);

  function runExport(task, messageOnFailure) {
    return runAction(async () => {
      setFailureMessage(null);
      try {
        await task();
      } catch {
        setFailureMessage(messageOnFailure);
      }
    });
  }

  return { isRunning, failureMessage, runExport };
}
