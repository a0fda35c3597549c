import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import ExpandableCard from '@/components/common/ExpandableCard';
import MathText from '@/components/common/MathText';
import Overline from '@/components/common/Overline';
import Picture from '@/components/common/Picture';
import ResponseComparison from '@/components/quiz/ResponseComparison';
import { library } from '@/content/library';
import { describeNeedFrequency, getNeedChapter } from '@/domain/needs';
import { useEntitlements } from '@/hooks/useAppContext';
import { colors, radii, spacing } from '@/theme/tokens';
import ChapterActions from './ChapterActions';
import ChapterOverline from './ChapterOverline';
import RemediationActivity from './RemediationActivity';

function NeedExamples({ need, playerName }) {
  const [areAllShown, setAllShown] = useState(false);
  const examples = need.examples
    .filter(({ questionId }) => library.getQuestion(questionId))
    .reverse();

  return (
    <>
      {(areAllShown ? examples : examples.slice(0, 1)).map(
        ({ attemptId, questionId, response }) => {
          const question = library.getQuestion(questionId);
          return (
            <View key={attemptId} style={styles.example}>
              <MathText variant="caption" text={question.prompt} />
              {question.imageId && <Picture pictureId={question.imageId} />}
              <ResponseComparison
                question={question}
                response={response}
                isCorrect={false}
                speakerName={playerName}
              />
            </View>
          );
        },
      )}
      {!areAllShown && examples.length > 1 && (
        <Button
          variant="tonal"
          isSmall
          label="Show more answers"
          onPress={() => setAllShown(true)}
        />
      )}
    </>
  );
}

export default function NeedCard({ player, need, isInitiallyExpanded }) {
  const entitlements = useEntitlements();
  const { id, title, description, remediationActivity } = library.getMisconception(
    need.misconceptionId,
  );
  const chapter = getNeedChapter(need, player, { library, entitlements });
  const header = (
    <>
      <ChapterOverline chapter={chapter} />
      <AppText variant="label">{title}</AppText>
    </>
  );

  return (
    <ExpandableCard
      label={`${title}, standard ${chapter.standardCode}`}
      header={header}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <MathText variant="caption" text={description} />
      <AppText variant="caption" color={colors.mutedText}>
        {describeNeedFrequency(need)}
      </AppText>

      <RemediationActivity text={remediationActivity} />
      <ChapterActions players={[player]} chapterId={chapter.id} misconceptionId={id} />
      <Overline text="Recent answers" />
      <NeedExamples need={need} playerName={player.name} />
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({
  example: {
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radii.small,
    backgroundColor: colors.layer1,
  },
});
