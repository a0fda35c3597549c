import AppText from '@/components/common/AppText';
import ExpandableCard from '@/components/common/ExpandableCard';
import Icon from '@/components/common/Icon';
import MathText from '@/components/common/MathText';
import Picture from '@/components/common/Picture';
import Row from '@/components/common/Row';
import Explanation from '@/components/quiz/Explanation';
import ResponseComparison from '@/components/quiz/ResponseComparison';
import { library } from '@/content/library';
import { isAnswered } from '@/domain/attempts';
import { getSpokenText } from '@/domain/spokenText';
import { colors } from '@/theme/tokens';

function getOutcomeText(attempt) {
  if (attempt.response === null) return 'Not learned yet';
  if (!attempt.correct) return 'Missed';
  if (attempt.powerUpUsed === 'secondChance') return 'Right on the second try';
  return attempt.clued ? 'Right with a clue' : 'Right';
}

function getOutcomeMark(attempt) {
  if (attempt.response === null) return { icon: 'menu-book', color: colors.mutedText };
  return attempt.correct
    ? { icon: 'check-circle', color: colors.success }
    : { icon: 'cancel', color: colors.error };
}

function AnswerItem({ attempt, number, speakerName }) {
  const question = library.getQuestion(attempt.questionId);
  const prompt = question?.prompt ?? 'This question is no longer in the app.';
  const { icon, color } = getOutcomeMark(attempt);
  const heading = `${number}. ${getOutcomeText(attempt)}`;
  const header = (
    <>
      <Row>
        <Icon name={icon} size={20} color={color} />
        <AppText variant="smallLabel" color={color}>
          {heading}
        </AppText>
      </Row>
      <MathText variant="choice" text={prompt} />
    </>
  );

  return (
    <ExpandableCard label={`${heading}. ${getSpokenText(prompt)}`} header={header}>
      {question && (
        <>
          {question.imageId && <Picture pictureId={question.imageId} />}
          <ResponseComparison
            question={question}
            response={attempt.response}
            isCorrect={attempt.correct}
            speakerName={speakerName}
          />
          <Explanation question={question} attempt={attempt} />
        </>
      )}
    </ExpandableCard>
  );
}

/** A quiz's questions, each of which opens to the player's answer and the explanation. */
export default function AnswerList({ quiz, speakerName }) {
  return quiz.attempts
    .filter(isAnswered)
    .map((attempt, index) => (
      <AnswerItem key={attempt.id} attempt={attempt} number={index + 1} speakerName={speakerName} />
    ));
}
