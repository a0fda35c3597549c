import { useState } from 'react';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import { createGateQuestion } from '@/domain/parentalGate';
import { getSpokenText } from '@/domain/spokenText';
import { useServices } from '@/hooks/useAppContext';
import { useGateMisses } from '@/hooks/useGateMisses';
import GateEntry from './GateEntry';

const MAX_PRODUCT_LENGTH = 4;

export default function MultiplicationStep({ onPass, onClose }) {
  const { getRandom } = useServices();
  const [question, setQuestion] = useState(() => createGateQuestion(getRandom));
  const { recordMiss, errorMessage } = useGateMisses(onClose);

  function checkProduct(digits) {
    if (Number(digits) === question.product) {
      onPass();
    } else {
      recordMiss();
      setQuestion(createGateQuestion(getRandom));
    }
  }

  const expression = `${question.firstFactor} × ${question.secondFactor}`;
  return (
    <GateEntry
      label="Your answer"
      maxLength={MAX_PRODUCT_LENGTH}
      errorMessage={errorMessage}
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
