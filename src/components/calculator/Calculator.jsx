import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/common/IconButton';
import { applyCalculatorKey, createCalculatorState } from '@/domain/calculator';
import { useDisplay } from '@/hooks/useDisplay';
import { spacing } from '@/theme/tokens';
import CalculatorDisplay from './CalculatorDisplay';
import CalculatorKeypad from './CalculatorKeypad';

// One line each of the expression and the result, in points at a text scale of 1. The display's
// height never depends on its text, so that no key moves between two taps.
const MIN_DISPLAY_HEIGHT = 86;
const SHORT_MIN_DISPLAY_HEIGHT = 64;

const INITIAL_STATE = createCalculatorState();

/**
 * Fills its parent, up to the height of a large phone.
 * @param {object} [props.state] Held by the parent, whose `useState` setter is `onStateChange`.
 * @param {Function} [props.onClose] Shows a Close control.
 */
export default function Calculator({ state = INITIAL_STATE, onStateChange, onClose }) {
  const { textScale, isShort } = useDisplay();
  const pressKey = useCallback(
    (key) => onStateChange((current = INITIAL_STATE) => applyCalculatorKey(current, key)),
    [onStateChange],
  );
  const minHeight = (isShort ? SHORT_MIN_DISPLAY_HEIGHT : MIN_DISPLAY_HEIGHT) * textScale;

  return (
    <View style={styles.calculator}>
      <View style={[styles.displayRow, { minHeight }]}>
        <CalculatorDisplay state={state} />
        {onClose && (
          <IconButton icon="close" label="Close" onPress={onClose} style={styles.close} />
        )}
      </View>
      <CalculatorKeypad onKeyPress={pressKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  calculator: { flex: 1, maxHeight: 820, gap: spacing.tiny },
  displayRow: { height: '22%', flexDirection: 'row', gap: spacing.small },
  close: { alignSelf: 'flex-start' },
});
