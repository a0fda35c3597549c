import { StyleSheet, View } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';
import { textVariants } from '@/theme/typography';

/** Draws the blank of math text, for which Lexend has no glyph. */
export default function BlankBox({ variant, color }) {
  const size = textVariants[variant].fontSize * useDisplay().textScale * 0.9;
  return <View style={[styles.box, { width: size, height: size, borderColor: color }]} />;
}

const styles = StyleSheet.create({
  box: { marginHorizontal: 1, marginVertical: 4, borderWidth: 2, borderRadius: 4 },
});
