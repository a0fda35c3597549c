import Screen from '@/components/common/Screen';
import AnswerList from '@/components/results/AnswerList';
import { useActivePlayer } from '@/hooks/useFocusedPlayerStore';

export default function AnswersScreen({ navigation }) {
  const { quiz } = useActivePlayer();
  return (
    <Screen title="My answers" onBack={navigation.goBack}>
      <AnswerList quiz={quiz} />
    </Screen>
  );
}
