import { useState } from 'react';
import Calculator from '@/components/calculator/Calculator';
import Screen from '@/components/common/Screen';
import TextScaleLimit from '@/components/common/TextScaleLimit';

// Holds the state, so that a key press does not re-render the screen around it.
function StandaloneCalculator() {
  const [state, setState] = useState();
  return (
    <TextScaleLimit>
      <Calculator state={state} onStateChange={setState} />
    </TextScaleLimit>
  );
}

export default function CalculatorScreen({ navigation }) {
  return (
    <Screen title="Calculator" onBack={navigation.goBack} isScrollable={false}>
      <StandaloneCalculator />
    </Screen>
  );
}
