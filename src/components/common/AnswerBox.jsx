import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme/tokens';
import AppText from './AppText';

const MAX_LARGE_TEXT_LENGTH = 7;

/** Shows what has been typed on the Keypad. */
export default function AnswerBox({ label, text }) {
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={`${label}: ${text || 'empty'}`}
      style={styles.box}
    >
      <AppText variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'label' : 'heading'} isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 104,
    maxWidth: '100%',
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderWidth: 2,
    borderRadius: radii.small,
    borderColor: colors.selection,
    backgroundColor: colors.selectionTint,
  },
});
