import Button from '@/components/common/Button';
import WrappingRow from '@/components/common/WrappingRow';
import { library } from '@/content/library';
import { getNextPlayableChapter } from '@/domain/entitlements';
import { getQuizScore } from '@/domain/quiz/quizQueries';
import { getShareText } from '@/domain/quiz/quizText';
import { getQuizStars } from '@/domain/quizStars';
import { useDialogStore, useEntitlements, useServices } from '@/hooks/useAppContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useOpenQuiz } from '@/hooks/useOpenQuiz';
import { useResetToChapter } from '@/hooks/useResetToChapter';

const SHARE_FAILURE = { title: 'Sharing did not open', message: 'Please try again in a moment.' };

const hasStars = (quiz) => getQuizStars(getQuizScore(quiz)) > 0;

function NextChapterButton({ quiz, variant }) {
  const resetToChapter = useResetToChapter();
  const nextChapter = getNextPlayableChapter(library.chapters, quiz.chapterId, useEntitlements());
  return (
    <Button variant={variant} label="Next chapter" onPress={() => resetToChapter(nextChapter.id)} />
  );
}

/** The leading action after practice: on to the next chapter or, without stars, back to the lesson. */
export function MainPracticeAction({ quiz }) {
  const resetToChapter = useResetToChapter();
  if (hasStars(quiz)) return <NextChapterButton quiz={quiz} />;
  return <Button label="Look at the lesson" onPress={() => resetToChapter(quiz.chapterId)} />;
}

export function OtherPracticeActions({ quiz, playerName }) {
  const { shareText } = useServices();
  const showMessage = useDialogStore((state) => state.showMessage);
  const showQuiz = useOpenQuiz({ replacesScreen: true });
  const { runAction } = useExclusiveAction();

  const retryQuiz = () => showQuiz({ mode: 'practice', chapterId: quiz.chapterId });
  const shareProgress = () =>
    shareText(getShareText(playerName, quiz, library)).catch(() => showMessage(SHARE_FAILURE));

  return (
    <WrappingRow minCellWidth="48%">
      <Button variant="secondary" label="Retry" onPress={retryQuiz} />
      {!hasStars(quiz) && <NextChapterButton quiz={quiz} variant="secondary" />}
      <Button variant="secondary" label="Share progress" onPress={() => runAction(shareProgress)} />
    </WrappingRow>
  );
}
