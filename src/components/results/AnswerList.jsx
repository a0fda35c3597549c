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

function AnswerItem({ attempt, number, speakerName }) {
  const question = library.getQuestion(attempt.questionId);
  const prompt = question?.prompt ?? 'This question is no longer in the app.';
  const color = attempt.correct ? colors.success : colors.error;
  const heading = `${number}. ${getOutcomeText(attempt)}`;
  const header = (
    <>
      <Row>
        <Icon name={attempt.correct ? 'check-circle' : 'cancel'} size={20} color={color} />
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
