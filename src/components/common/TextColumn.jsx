import { StyleSheet, View } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';

// The width of "Measurement" or "denominators" in a card's title, at a text scale of 1.
const MIN_COLUMN_WIDTH = 124;

/** Fills a wrapping row, and takes a line of its own when a long word would not fit otherwise. */
export default function TextColumn({ style, ...viewProps }) {
  const flexBasis = MIN_COLUMN_WIDTH * useDisplay().textScale;
  return <View style={[styles.column, { flexBasis }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  // With `flexShrink` too, Yoga would ignore the `flexBasis` of a row's only flexible child.
  column: { flexGrow: 1, maxWidth: '100%' },
});
