import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import PressableSurface from '@/components/common/PressableSurface';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, radii, spacing } from '@/theme/tokens';
import { COLUMN_COUNT, KEY_ROWS } from './calculatorKeys';

const CELL_PADDING = spacing.tiny / 2;

const GROUP_APPEARANCES = {
  number: { variant: 'secondary', color: colors.text },
  operator: { variant: 'selected', color: colors.selection },
  equals: { variant: 'primary', color: colors.inverseText },
  function: { variant: 'tonal', color: colors.text },
  deletion: { variant: 'tonal', color: colors.error },
  memory: { variant: 'tonal', color: colors.mutedText, textVariant: 'smallLabel' },
};

function CalculatorKey({ name, group, symbol, icon, label, columnSpan = 1, onKeyPress }) {
  const { isShort } = useDisplay();
  const { variant, color, textVariant = isShort ? 'heading' : 'title' } = GROUP_APPEARANCES[group];
  return (
    <View style={[styles.cell, { width: `${(100 * columnSpan) / COLUMN_COUNT}%` }]}>
      <PressableSurface
        isRepeatable
        variant={variant}
        aria-label={label}
        onPress={() => onKeyPress(name)}
        style={styles.key}
      >
        {icon ? (
          <Icon name={icon} color={color} />
        ) : (
          <AppText variant={textVariant} color={color}>
            {symbol}
          </AppText>
        )}
      </PressableSurface>
    </View>
  );
}

/** Fills its parent, and scrolls only when the window is too short for the keys. */
function CalculatorKeypad({ onKeyPress }) {
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      style={styles.keypad}
      contentContainerStyle={styles.rows}
    >
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key) => (
            <CalculatorKey key={key.name} {...key} onKeyPress={onKeyPress} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

export default memo(CalculatorKeypad);

const styles = StyleSheet.create({
  keypad: { marginHorizontal: -CELL_PADDING },
  // The bottom padding leaves room for a pressed key of the last row.
  rows: { flexGrow: 1, paddingBottom: CELL_PADDING },
  row: { flexGrow: 1, flexDirection: 'row' },
  cell: { padding: CELL_PADDING },
  key: { flexGrow: 1, alignItems: 'center', borderRadius: radii.small },
});
