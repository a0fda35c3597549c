import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import Overline from '@/components/common/Overline';
import PressableSurface from '@/components/common/PressableSurface';
import { library } from '@/content/library';
import { getNextStep } from '@/domain/nextStep';
import { getQuizTitle } from '@/domain/quiz/quizText';
import { useEntitlements } from '@/hooks/useAppContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDisplay } from '@/hooks/useDisplay';
import { useOpenQuiz } from '@/hooks/useOpenQuiz';
import { colors, spacing } from '@/theme/tokens';

/** A step with a `quizRequest` opens a quiz, and any other opens its chapter's lesson. */
function describeStep({ type, chapterId, openCount }, quiz) {
  const title = library.getChapter(chapterId)?.title;
  switch (type) {
    case 'resume':
      return {
        overline: 'Finish your quiz',
        title: getQuizTitle(quiz, library),
        quizRequest: quiz,
      };
    case 'assignment':
      return {
        overline: openCount > 1 ? `Picked for you (${openCount} to go)` : 'Picked for you',
        title,
        quizRequest: { mode: 'practice', chapterId },
      };
    case 'review':
      return {
        overline: 'Time to review',
        title: 'Ten mixed questions',
        quizRequest: { mode: 'review' },
      };
    case 'startHere':
      return { overline: 'Start here', title };
    case 'lastChapter':
      return { overline: 'Keep going', title };
    default:
      return { overline: 'Let’s begin', title };
  }
}

export default function NextStepCard({ player }) {
  const navigation = useNavigation();
  const { isNarrow } = useDisplay();
  const showQuiz = useOpenQuiz();
  const entitlements = useEntitlements();
  const now = useCurrentDate();

  const step = getNextStep(player, { library, entitlements, now });
  const { overline, title, quizRequest } = describeStep(step, player.quiz);
  const openLesson = () => navigation.navigate('Chapter', { chapterId: step.chapterId });

  return (
    <>
      <PressableSurface
        variant="primary"
        aria-label={`${overline}: ${title}`}
        onPress={quizRequest ? () => showQuiz(quizRequest) : openLesson}
        style={styles.card}
      >
        <View style={styles.texts}>
          <Overline text={overline} color={colors.inverseText} />
          <AppText variant="label" color={colors.inverseText}>
            {title}
          </AppText>
        </View>
        <Icon name="play-circle" size={isNarrow ? 28 : 44} color={colors.inverseText} />
      </PressableSurface>
      {step.type === 'assignment' && (
        <Button
          variant="tonal"
          isSmall
          icon="menu-book"
          label="Read the lesson first"
          onPress={openLesson}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, padding: 14 },
  texts: { flex: 1, gap: 2 },
});
