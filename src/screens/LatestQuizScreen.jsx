import AppText from '@/components/common/AppText';
import Screen from '@/components/common/Screen';
import AnswerList from '@/components/results/AnswerList';
import { library } from '@/content/library';
import { formatDate } from '@/domain/dateFormat';
import { getQuizTitle } from '@/domain/quiz/quizText';
import { usePlayerStore } from '@/hooks/useAppContext';
import { selectPlayer } from '@/stores/playerStore';
import { colors } from '@/theme/tokens';

export default function LatestQuizScreen({ navigation, route }) {
  const { playerId, quizId, title } = route.params;
  const player = usePlayerStore((state) => selectPlayer(state, playerId));
  const { name } = player;
  const quiz = player.quiz.id === quizId ? player.quiz : player.previousQuiz;
  const status = quiz.finishedAt ? formatDate(quiz.finishedAt) : 'not finished';
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <AppText
        color={colors.mutedText}
      >{`${name} · ${getQuizTitle(quiz, library)} · ${status}`}</AppText>
      <AnswerList quiz={quiz} speakerName={name} />
    </Screen>
  );
}
