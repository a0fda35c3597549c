import { StyleSheet } from 'react-native';
import { colors } from '@/theme/tokens';
import AppText from './AppText';

/** A small capitalized label above a title. `code`, a standard's code, keeps its letter case. */
export default function Overline({ text, code, color = colors.mutedText }) {
  return (
    <AppText
      variant="tag"
      isBold
      color={color}
      aria-label={code ? `${text}, ${code}` : text}
      style={styles.text}
    >
      {code ? `${text.toUpperCase()} · ${code}` : text.toUpperCase()}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { letterSpacing: 0.6 },
});
