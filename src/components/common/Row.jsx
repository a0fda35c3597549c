import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';

/** @param {boolean} [props.isSpread] Pushes the children apart, and wraps them if they do not fit. */
export default function Row({ isSpread = false, style, ...viewProps }) {
  return <View style={[styles.row, isSpread && styles.spread, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, maxWidth: '100%' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
