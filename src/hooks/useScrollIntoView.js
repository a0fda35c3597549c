import { useRef } from 'react';
import { spacing } from '@/theme/tokens';

/**
 * Returns a `scrollRef` for a Screen and an `onLayout` handler for one of its direct children. The
 * child is scrolled to the top, or as near to it as the content's height allows.
 */
export function useScrollIntoView() {
  const scrollRef = useRef(null);

  function scrollIntoView({ nativeEvent }) {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.small, animated: false });
  }

  return { scrollRef, scrollIntoView };
}
