import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

/**
 * Scrolls a Screen's only text field to the top when the keyboard opens, and on `scrollToField()`.
 * `recordFieldLayout` is the `onLayout` handler of that field, a direct child of the Screen.
 */
export function useScrollToField() {
  const scrollRef = useRef(null);
  const fieldY = useRef(0);

  const scrollToField = useCallback(() => {
    scrollRef.current?.scrollTo({ y: fieldY.current, animated: false });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  }, [scrollToField]);

  function recordFieldLayout({ nativeEvent }) {
    fieldY.current = nativeEvent.layout.y;
  }

  return { scrollRef, scrollToField, recordFieldLayout };
}
