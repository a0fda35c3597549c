import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AnswerBox from '@/components/common/AnswerBox';
import { Mascot } from '@/components/common/Artwork';
import Button from '@/components/common/Button';
import Keypad from '@/components/common/Keypad';
import Row from '@/components/common/Row';
import Screen from '@/components/common/Screen';
import StatusMessage from '@/components/common/StatusMessage';
import TextScaleLimit from '@/components/common/TextScaleLimit';
import { useDisplay } from '@/hooks/useDisplay';
import { spacing } from '@/theme/tokens';

export const GATE_TITLE = 'Ask a grown-up';

/** A keypad screen: `children` ask for a number, and `onSubmit` receives its digits. */
export default function GateEntry({
  title = GATE_TITLE,
  label,
  isMasked = false,
  minLength = 1,
  maxLength,
  errorMessage,
  onSubmit,
  onClose,
  children,
}) {
  const { isShort } = useDisplay();
  const [digits, setDigits] = useState('');

  const handleKeyPress = useCallback(
    (key) =>
      setDigits((text) =>
        key === 'backspace' ? text.slice(0, -1) : (text + key).slice(0, maxLength),
      ),
    [maxLength],
  );

  function submitDigits() {
    setDigits('');
    onSubmit(digits);
  }

  const footer = (
    <>
      {errorMessage && <StatusMessage message={errorMessage} />}
      <Row isSpread>
        <View style={styles.field}>
          <AnswerBox label={label} text={isMasked ? '•'.repeat(digits.length) : digits} />
        </View>
        <Button label="Enter" disabled={digits.length < minLength} onPress={submitDigits} />
      </Row>
      <Keypad isCompact={isShort} onKeyPress={handleKeyPress} />
    </>
  );

  return (
    <TextScaleLimit>
      <Screen title={title} onBack={onClose} footer={footer}>
        {!isShort && (
          <View style={styles.mascot}>
            <Mascot mood="thinking" size={120} />
          </View>
        )}
        {children}
      </Screen>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  mascot: { alignItems: 'center', paddingVertical: spacing.medium },
  field: { flexGrow: 1 },
});
