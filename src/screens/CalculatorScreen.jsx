import Calculator from '@/components/calculator/Calculator';
import Screen from '@/components/common/Screen';

export default function CalculatorScreen({ navigation }) {
  return (
    <Screen title="Calculator" onBack={navigation.goBack} isScrollable={false}>
      <Calculator />
    </Screen>
  );
}
