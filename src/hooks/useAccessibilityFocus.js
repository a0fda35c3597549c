import { useEffect, useRef } from 'react';
import { useServices } from './useAppContext';

/** Returns a ref. With `isEnabled`, a screen reader moves to its view when the view mounts. */
export function useAccessibilityFocus(isEnabled) {
  const { moveAccessibilityFocus } = useServices();
  const viewRef = useRef(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    // This effect can run before Fabric mounts the native view, which then drops the event.
    const frameId = requestAnimationFrame(() => moveAccessibilityFocus(viewRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [isEnabled, moveAccessibilityFocus]);

  return viewRef;
}
