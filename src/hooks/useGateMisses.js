import { useState } from 'react';
import { formatCount } from '@/domain/numberFormat';
import { MAX_GATE_MISS_COUNT } from '@/domain/parentalGate';

/** Counts the wrong entries at one step of the gate, and calls `onLimit` at the last one allowed. */
export function useGateMisses(onLimit) {
  const [remainingCount, setRemainingCount] = useState(MAX_GATE_MISS_COUNT);

  function recordMiss() {
    if (remainingCount === 1) onLimit();
    else setRemainingCount(remainingCount - 1);
  }

  const hasMissed = remainingCount < MAX_GATE_MISS_COUNT;
  const remainingTries = formatCount(remainingCount, 'try', 'tries');
  return { recordMiss, errorMessage: hasMissed ? `Not quite. ${remainingTries} left.` : null };
}
