import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';

/** Springs its children to full size when they appear. They are visible from the first frame. */
export default function ScaleIn({ children }) {
  const { isMotionReduced } = useDisplay();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0.5));

  useEffect(() => {
    Animated.spring(scale, {
      toValue: 1,
      damping: 9,
      stiffness: 180,
      useNativeDriver: true,
    }).start();
  }, [scale]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
