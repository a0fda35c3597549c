import { useState } from 'react';
import Blackboard from '@/components/blackboard/Blackboard';
import Screen from '@/components/common/Screen';

export default function BlackboardScreen({ navigation }) {
  const [drawing, setDrawing] = useState();
  return (
    <Screen title="Blackboard" onBack={navigation.goBack} isScrollable={false}>
      <Blackboard drawing={drawing} onDrawingChange={setDrawing} />
    </Screen>
  );
}
