import { StyleSheet, View } from 'react-native';
import { colors, raisedSurface, spacing } from '@/theme/tokens';

/** @param {keyof toneStyles} [props.tone] */
export default function Card({ tone, style, ...viewProps }) {
  return <View style={[styles.card, toneStyles[tone], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  // More padding would shrink a figure's labels below 12 pt on a 320 pt screen.
  card: { ...raisedSurface, padding: 14, gap: spacing.medium },
});

const toneStyles = StyleSheet.create({
  warm: { backgroundColor: colors.layer1 },
  clue: { backgroundColor: colors.clueTint },
  success: { backgroundColor: colors.successTint, borderColor: colors.success },
  error: { backgroundColor: colors.errorTint, borderColor: colors.error },
});
