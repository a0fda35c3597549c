import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import QuizHeader from '@/components/quiz/QuizHeader';
import QuizQuestion from '@/components/quiz/QuizQuestion';
import { useDialogStore, useQuizActions } from '@/hooks/useAppContext';
import { useCompactKeypad } from '@/hooks/useCompactKeypad';
import { useActivePlayer } from '@/hooks/useFocusedPlayerStore';

const LEAVE_DIALOG = {
  title: 'Take a break?',
  message: 'Your answers are saved. You can finish this quiz later.',
  actions: [{ label: 'Keep playing' }, { label: 'Leave', value: true, variant: 'secondary' }],
};

export default function QuizScreen({ navigation }) {
  const player = useActivePlayer();
  const { markAidUsed } = useQuizActions();
  const showDialog = useDialogStore((state) => state.showDialog);
  const { quiz } = player;
  const isKeypadCompact = useCompactKeypad(quiz);
  const [tool, setTool] = useState(null);
  const [isShowingResults, setShowingResults] = useState(false);
  const showResults = () => setShowingResults(true);

  // Covers the close button, Android's back button and iOS's edge swipe.
  usePreventRemove(!isShowingResults, async ({ data }) => {
    if (tool !== null) setTool(null);
    else if (quiz.finishedAt) showResults();
    else if (await showDialog(LEAVE_DIALOG)) navigation.dispatch(data.action);
  });

  // An effect, so that the guard above has been lifted by the time the screen is replaced.
  useEffect(() => {
    if (isShowingResults) navigation.replace('Results');
  }, [isShowingResults, navigation]);

  const openTool = useCallback(
    (pressedTool) => {
      if (pressedTool === 'calculator') markAidUsed('calculatorUsed');
      setTool(pressedTool);
    },
    [markAidUsed],
  );

  return (
    <QuizQuestion
      key={quiz.current.questionId}
      player={player}
      header={<QuizHeader quiz={quiz} onLeave={navigation.goBack} onOpenTool={openTool} />}
      isKeypadCompact={isKeypadCompact}
      tool={tool}
      onCloseTool={() => setTool(null)}
      onFinish={showResults}
    />
  );
}
