import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import QuizHeader from '@/components/quiz/QuizHeader';
import QuizQuestion from '@/components/quiz/QuizQuestion';
import { useDialogStore, useQuizActions } from '@/hooks/useAppContext';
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
  const [tool, setTool] = useState(null);
  const { quiz } = player;

  // Covers the close button, Android's back button and iOS's edge swipe.
  usePreventRemove(tool !== null || quiz.finishedAt === null, async ({ data }) => {
    if (tool !== null) setTool(null);
    else if (await showDialog(LEAVE_DIALOG)) navigation.dispatch(data.action);
  });

  function toggleTool(pressedTool) {
    if (pressedTool === 'calculator') markAidUsed('calculatorUsed');
    setTool(pressedTool === tool ? null : pressedTool);
  }

  const showResults = () => navigation.replace('Results');
  const leaveQuiz = quiz.finishedAt ? showResults : navigation.goBack;
  return (
    <QuizQuestion
      key={quiz.current.questionId}
      player={player}
      header={<QuizHeader quiz={quiz} onLeave={leaveQuiz} onToggleTool={toggleTool} />}
      tool={tool}
      onCloseTool={() => setTool(null)}
      onFinish={showResults}
    />
  );
}
