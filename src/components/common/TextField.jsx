import { StyleSheet, TextInput, View } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, radii, spacing } from '@/theme/tokens';
import { textVariants } from '@/theme/typography';
import AppText from './AppText';
import StatusMessage from './StatusMessage';

export default function TextField({ label, errorMessage, multiline = false, ...inputProps }) {
  const { textScale } = useDisplay();
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        multiline={multiline}
        allowFontScaling={false}
        style={[
          styles.input,
          { fontSize: textVariants.body.fontSize * textScale },
          multiline && styles.multilineInput,
          errorMessage && styles.invalidInput,
        ]}
        {...inputProps}
      />
      {errorMessage && <StatusMessage message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  input: {
    minHeight: 52,
    padding: spacing.medium,
    borderWidth: 2,
    borderRadius: radii.small,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: textVariants.body.family,
  },
  // The maximum keeps the cursor above the keyboard; longer text scrolls inside the field.
  multilineInput: { minHeight: 130, maxHeight: 200, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.error },
});
