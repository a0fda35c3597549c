import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { Mascot } from '@/components/common/Artwork';
import Card from '@/components/common/Card';
import ScaleIn from '@/components/common/ScaleIn';
import StarRating from '@/components/common/StarRating';
import StatusMessage from '@/components/common/StatusMessage';
import TextScaleLimit from '@/components/common/TextScaleLimit';
import AwardRow from '@/components/quiz/AwardRow';
import { hasCompletedAssignment } from '@/domain/assignments';
import { getQuizScore } from '@/domain/quiz/quizQueries';
import { getQuizStars, QUIZ_QUESTION_COUNT } from '@/domain/quizStars';
import { useDisplay } from '@/hooks/useDisplay';
import { colors } from '@/theme/tokens';

function getEncouragement(starCount, playerName) {
  const messagesByStarCount = [
    `Good effort, ${playerName}. Every try helps you learn.`,
    `You are getting there, ${playerName}!`,
    `Great work, ${playerName}!`,
    `You got every one, ${playerName}!`,
  ];
  return messagesByStarCount[starCount];
}

export default function ScoreSummary({ player }) {
  const { quiz } = player;
  const { isShort } = useDisplay();
  const score = getQuizScore(quiz);
  const starCount = getQuizStars(score);
  const starAward = quiz.awards.find((award) => award.reason === 'threeStars');
  const streakAwards = quiz.awards.filter((award) => award.reason === 'streak');

  return (
    <>
      <View style={styles.summary}>
        <Mascot mood={starCount > 0 ? 'cheering' : 'happy'} size={isShort ? 72 : 128} />
        {quiz.mode === 'practice' && (
          <ScaleIn>
            <StarRating starCount={starCount} size={64} />
          </ScaleIn>
        )}
        <TextScaleLimit>
          <AppText
            variant="score"
            role="heading"
            aria-label={`${score} out of ${QUIZ_QUESTION_COUNT}`}
            isCentered
          >
            {`${score} / ${QUIZ_QUESTION_COUNT}`}
          </AppText>
        </TextScaleLimit>
        <AppText color={colors.mutedText} isCentered>
          {getEncouragement(starCount, player.name)}
        </AppText>
      </View>
      {hasCompletedAssignment(player, quiz.id) && (
        <Card tone="success">
          <StatusMessage tone="success" message="You finished the work picked for you!" />
        </Card>
      )}
      {quiz.awards.length > 0 && (
        <Card>
          {starAward && (
            <AwardRow
              title={starAward.type ? '+1 power-up' : 'Three stars!'}
              awards={[starAward]}
            />
          )}
          {streakAwards.length > 0 && <AwardRow title="Streak bonus" awards={streakAwards} />}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
});
