import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import TextField from '@/components/common/TextField';
import { getMessageLength, MAX_MESSAGE_LENGTH } from '@/domain/feedbackPayload';
import { formatNumber } from '@/domain/numberFormat';
import { colors, spacing } from '@/theme/tokens';

/** It sets no `maxLength`, which counts UTF-16 units and silently truncates pasted text. */
export default function MessageField({ value, onChange, onFocus, errorMessage, onLayout }) {
  const messageLength = getMessageLength(value);
  const isTooLong = messageLength > MAX_MESSAGE_LENGTH;

  return (
    <View onLayout={onLayout} style={styles.field}>
      <TextField
        label="Message"
        multiline
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        errorMessage={errorMessage}
      />
      <AppText
        variant="caption"
        isBold={isTooLong}
        color={isTooLong ? colors.error : colors.mutedText}
        style={styles.characterCount}
      >
        {`${formatNumber(messageLength)} of ${formatNumber(MAX_MESSAGE_LENGTH)} characters`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny, marginTop: spacing.small },
  characterCount: { textAlign: 'right' },
});
