import Button from '@/components/common/Button';
import { POWER_UP_DISPLAY } from '@/components/common/powerUpDisplay';
import { useQuizActions } from '@/hooks/useAppContext';

export default function FeedbackControls({ quiz, onFinish }) {
  const { advanceQuiz, declineSecondChance, spendPowerUp } = useQuizActions();
  if (quiz.current.phase === 'answered') {
    return <Button label="Next" onPress={quiz.finishedAt ? onFinish : advanceQuiz} />;
  }

  const { icon, name } = POWER_UP_DISPLAY.secondChance;
  return (
    <>
      <Button icon={icon} label={name} onPress={() => spendPowerUp('secondChance')} />
      <Button variant="secondary" label="Show me how" onPress={declineSecondChance} />
    </>
  );
}
