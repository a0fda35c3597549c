import { useNavigation } from '@react-navigation/native';
import LinkRow from '@/components/common/LinkRow';
import { library } from '@/content/library';
import { countAnswered } from '@/domain/attempts';
import { getLastFinishedQuiz, getQuizScore } from '@/domain/quiz/quizQueries';
import { getQuizTitle } from '@/domain/quiz/quizText';

function QuizLink({ title, playerId, quiz }) {
  const navigation = useNavigation();
  const answeredCount = countAnswered(quiz?.attempts ?? []);
  if (answeredCount === 0) return null;

  const scoreText =
    quiz.mode === 'diagnostic' ? '' : `: ${getQuizScore(quiz)} of ${answeredCount} right`;
  return (
    <LinkRow
      icon="fact-check"
      label={title}
      description={getQuizTitle(quiz, library) + scoreText}
      onPress={() => navigation.navigate('LatestQuiz', { playerId, quizId: quiz.id, title })}
    />
  );
}

export default function QuizLinks({ player }) {
  return (
    <>
      <QuizLink title="Latest quiz" playerId={player.id} quiz={getLastFinishedQuiz(player)} />
      {player.quiz?.finishedAt === null && (
        <QuizLink title="Unfinished quiz" playerId={player.id} quiz={player.quiz} />
      )}
    </>
  );
}
