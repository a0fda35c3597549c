import { useEffect, useRef } from 'react';
import { useServices } from './useAppContext';

/** Returns a ref. With `isEnabled`, a screen reader moves to its view when the view mounts. */
export function useAccessibilityFocus(isEnabled) {
  const { moveAccessibilityFocus } = useServices();
  const viewRef = useRef(null);

  useEffect(() => {
    if (isEnabled) moveAccessibilityFocus(viewRef.current);
  }, [isEnabled, moveAccessibilityFocus]);

  return viewRef;
}
