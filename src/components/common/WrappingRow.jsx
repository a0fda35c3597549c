import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';

/** Shares a row among its children, and wraps them when they do not fit. */
export default function WrappingRow({ minCellWidth, children }) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { minWidth: minCellWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
