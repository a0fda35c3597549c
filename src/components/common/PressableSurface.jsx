import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, MIN_TOUCH_SIZE, radii, raisedSurface } from '@/theme/tokens';
import { createTapGuard } from './tapGuard';

const PRESS_DEPTH = 4;
const PRESS_SPRING = { damping: 15, stiffness: 300, useNativeDriver: true };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const shouldAcceptTap = createTapGuard();

/**
 * Every button, key and tappable card. It sinks with a light haptic, and a double tap acts once.
 * @param {keyof variantStyles} [props.variant]
 * @param {boolean} [props.isRepeatable] Accepts quick repeated taps, as a keypad key must.
 */
export default function PressableSurface({
  variant = 'secondary',
  role = 'button',
  isRepeatable = false,
  disabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const { isMotionReduced } = useDisplay();
  const [translateY] = useState(() => new Animated.Value(0));

  function moveToDepth(toValue) {
    if (isMotionReduced) translateY.setValue(toValue);
    else Animated.spring(translateY, { toValue, ...PRESS_SPRING }).start();
  }

  function handlePressIn() {
    moveToDepth(PRESS_DEPTH);
    impactAsync(ImpactFeedbackStyle.Light);
  }

  function handlePress(event) {
    // Activation by a screen reader may have no position, and is then always accepted.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (shouldAcceptTap({ x, y, timeMs: Date.now(), isRepeatable })) onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={handlePressIn}
      onPressOut={() => moveToDepth(0)}
      style={[
        styles.surface,
        variantStyles[variant],
        disabled && styles.disabled,
        style,
        { transform: [{ translateY }] },
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});

const variantStyles = StyleSheet.create({
  primary: { ...raisedSurface, backgroundColor: colors.primary, borderColor: colors.primaryEdge },
  secondary: raisedSurface,
  danger: { ...raisedSurface, backgroundColor: colors.error, borderColor: colors.errorEdge },
  selected: {
    ...raisedSurface,
    backgroundColor: colors.selectionTint,
    borderColor: colors.selection,
  },
  tonal: { backgroundColor: colors.layer2, borderRadius: radii.medium },
  plain: {},
});
