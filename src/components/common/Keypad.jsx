import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import PressableSurface from './PressableSurface';

const SPECIAL_KEYS = {
  '.': { label: 'Decimal point' },
  backspace: { label: 'Delete', icon: 'backspace' },
  nextField: { label: 'Next box', icon: 'swap-vert' },
};

function getKeyRows(extraKey, isCompact) {
  if (isCompact) {
    return [
      [...'12345', 'backspace'],
      [...'67890', extraKey],
    ];
  }
  return [[...'123'], [...'456'], [...'789'], [extraKey, '0', 'backspace']];
}

function Key({ keyName, onKeyPress }) {
  const { label = keyName, icon } = SPECIAL_KEYS[keyName] ?? {};
  return (
    <PressableSurface
      isRepeatable
      aria-label={label}
      onPress={() => onKeyPress(keyName)}
      style={styles.key}
    >
      {icon ? <Icon name={icon} size={22} /> : <AppText variant="heading">{keyName}</AppText>}
    </PressableSurface>
  );
}

/**
 * Digits, `backspace` and one optional `extraKey`: `.` or `nextField`.
 * @param {boolean} props.isCompact Uses two rows instead of four.
 */
function Keypad({ extraKey, isCompact, onKeyPress }) {
  return (
    <View style={styles.keypad}>
      {getKeyRows(extraKey, isCompact).map((keyNames, rowIndex) => (
        <View key={rowIndex} style={[styles.row, isCompact && styles.compactRow]}>
          {keyNames.map((keyName, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {keyName && <Key keyName={keyName} onKeyPress={onKeyPress} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export default memo(Keypad);

const styles = StyleSheet.create({
  keypad: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  // Six 44 pt keys and their gaps must fit 288 pt.
  compactRow: { gap: spacing.tiny },
  cell: { flex: 1 },
  key: { flexGrow: 1, minHeight: 48, alignItems: 'center', borderRadius: radii.small },
});
