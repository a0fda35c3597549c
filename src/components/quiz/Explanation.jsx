import MathText from '@/components/common/MathText';
import Picture from '@/components/common/Picture';
import ReportProblemButton from '@/components/common/ReportProblemButton';
import StepList from '@/components/common/StepList';
import { library } from '@/content/library';
import { splitLines } from '@/domain/mathText';
import { getMistakeFeedback } from '@/domain/quiz/quizText';
import { themeColors } from '@/theme/tokens';

/** The likely cause of a wrong `attempt`, above the worked steps. It goes inside a Card. */
export default function Explanation({ question, attempt }) {
  const mistakeFeedback = getMistakeFeedback(question, attempt, library);
  const { themeId } = library.getChapter(question.chapterId);
  return (
    <>
      {mistakeFeedback && <MathText text={mistakeFeedback} />}
      <StepList steps={splitLines(question.explanation)} color={themeColors[themeId].main} />
      {question.explanationImageId && <Picture pictureId={question.explanationImageId} />}
      <ReportProblemButton chapterId={question.chapterId} questionId={question.id} />
    </>
  );
}
