import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import { formatCount } from '@/domain/numberFormat';
import { createGateQuestion, MAX_GATE_MISS_COUNT } from '@/domain/parentalGate';
import { getSpokenText } from '@/domain/spokenText';
import { useServices } from '@/hooks/useAppContext';
import GateEntry from './GateEntry';

const MAX_PRODUCT_LENGTH = 4;

export default function ParentalGate({ onPass, onClose }) {
  const { getRandom } = useServices();
  const [question, setQuestion] = useState(() => createGateQuestion(getRandom));
  const [missCount, setMissCount] = useState(0);

  // A text field of the covered screen may still hold the keyboard.
  useEffect(() => Keyboard.dismiss(), []);

  function checkProduct(digits) {
    if (Number(digits) === question.product) {
      onPass();
    } else if (missCount + 1 >= MAX_GATE_MISS_COUNT) {
      onClose();
    } else {
      setMissCount(missCount + 1);
      setQuestion(createGateQuestion(getRandom));
    }
  }

  const expression = `${question.firstFactor} × ${question.secondFactor}`;
  const remainingTries = formatCount(MAX_GATE_MISS_COUNT - missCount, 'try', 'tries');
  return (
    <GateEntry
      maxLength={MAX_PRODUCT_LENGTH}
      errorMessage={missCount > 0 && `Not quite. ${remainingTries} left.`}
      onSubmit={checkProduct}
      onClose={onClose}
    >
      <Card>
        <AppText isCentered>Grown-ups, multiply to go on.</AppText>
        <AppText
          variant="title"
          aria-label={getSpokenText(expression)}
          isCentered
          testID="gate-question"
        >
          {expression}
        </AppText>
      </Card>
    </GateEntry>
  );
}
