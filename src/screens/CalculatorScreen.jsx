import { useState } from 'react';
import Calculator from '@/components/calculator/Calculator';
import Screen from '@/components/common/Screen';

export default function CalculatorScreen({ navigation }) {
  const [state, setState] = useState();
  return (
    <Screen title="Calculator" onBack={navigation.goBack} isScrollable={false}>
      <Calculator state={state} onStateChange={setState} />
    </Screen>
  );
}
