import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme/tokens';
import AppText from './AppText';
import LiveRegion from './LiveRegion';

const MAX_LARGE_TEXT_LENGTH = 7;

/** Shows what has been typed on the Keypad. */
export default function AnswerBox({ label, text }) {
  return (
    <LiveRegion announcement={`${label}: ${text || 'empty'}`} style={styles.box}>
      <AppText variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'label' : 'heading'} isCentered>
        {text}
      </AppText>
    </LiveRegion>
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
