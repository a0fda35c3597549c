export const REPEAT_TAP_INTERVAL_MS = 350;
const REPEAT_TAP_DISTANCE = 32;

/**
 * Recognizes the later taps of a double tap by time and position. It is not tied to a control,
 * because the first tap often puts another control under the finger: Check turns into Next.
 */
export function createTapGuard() {
  let lastTap = null;

  /** @param {{ x: number, y: number, timeMs: number, isRepeatable: boolean }} tap */
  return function shouldAcceptTap(tap) {
    const isRepeat =
      lastTap !== null &&
      Math.abs(tap.timeMs - lastTap.timeMs) < REPEAT_TAP_INTERVAL_MS &&
      Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < REPEAT_TAP_DISTANCE;
    lastTap = tap.isRepeatable && !isRepeat ? null : tap;
    return !isRepeat;
  };
}
