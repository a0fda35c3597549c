import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import { library } from '@/content/library';
import { STREAK_LENGTH_FOR_AWARD } from '@/domain/powerUps';
import { getCurrentAttempt, getQuizScore, hasCompletedStreak } from '@/domain/quiz/quizQueries';
import { getMistakeFeedback } from '@/domain/quiz/quizText';
import { spacing } from '@/theme/tokens';
import AwardRow from './AwardRow';
import Explanation from './Explanation';
import ResponseComparison from './ResponseComparison';
import VerdictHeading from './VerdictHeading';

const PRAISE_TITLES = ['You got it!', 'That’s right!', 'Nice work!', 'Well done!'];
const SECOND_CHANCE_MESSAGE = 'You can use a Second chance to try again, or see how it works.';

function SecondChanceOffer() {
  return (
    <Card tone="warm">
      <VerdictHeading
        title="Not quite"
        announcement="Not quite."
        speechText={`Not quite.\n${SECOND_CHANCE_MESSAGE}`}
      />
      <AppText>{SECOND_CHANCE_MESSAGE}</AppText>
    </Card>
  );
}

function Verdict({ quiz, question }) {
  const attempt = getCurrentAttempt(quiz);
  const title = attempt.correct
    ? PRAISE_TITLES[getQuizScore(quiz) % PRAISE_TITLES.length]
    : 'Let’s look at it';
  const speechLines = [title, getMistakeFeedback(question, attempt, library), question.explanation];
  const streakAwards = quiz.awards.filter((award) => award.reason === 'streak');

  return (
    <>
      <ResponseComparison
        question={question}
        response={attempt.response}
        isCorrect={attempt.correct}
      />
      {hasCompletedStreak(quiz) && (
        <Card tone="clue">
          <AwardRow
            title={`${STREAK_LENGTH_FOR_AWARD} in a row!`}
            awards={streakAwards.slice(-1)}
          />
        </Card>
      )}
      <Card tone="warm">
        <VerdictHeading
          title={title}
          announcement={`${attempt.correct ? 'Correct.' : 'Not quite.'} ${title}`}
          isCorrect={attempt.correct}
          speechText={speechLines.join('\n')}
        />
        <Explanation question={question} attempt={attempt} />
      </Card>
    </>
  );
}

/** What follows Check. While a second chance is on offer, the answer stays hidden. */
export default function AnswerFeedback({ quiz, question, onLayout }) {
  return (
    <View onLayout={onLayout} style={styles.feedback}>
      {quiz.current.phase === 'answered' ? (
        <Verdict quiz={quiz} question={question} />
      ) : (
        <SecondChanceOffer />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: spacing.medium },
});
