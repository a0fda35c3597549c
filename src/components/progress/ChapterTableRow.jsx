import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import ExpandableCard from '@/components/common/ExpandableCard';
import WrappingRow from '@/components/common/WrappingRow';
import { formatDate } from '@/domain/dateFormat';
import { getPercentage } from '@/domain/progress';
import { QUIZ_QUESTION_COUNT } from '@/domain/quizStars';
import { colors, themeColors } from '@/theme/tokens';
import ChapterActions from './ChapterActions';

function getCells({ mastery, quizCount, bestScore, lastPlayed }) {
  return [
    { heading: 'Mastery', value: `${getPercentage(mastery)}%` },
    { heading: 'Quizzes', value: String(quizCount) },
    { heading: 'Best', value: quizCount === 0 ? 'None' : `${bestScore} of ${QUIZ_QUESTION_COUNT}` },
    { heading: 'Last played', value: formatDate(lastPlayed) },
  ];
}

/** A row of the chapter table. Each cell carries its heading, so that the row can wrap. */
export default function ChapterTableRow({ player, chapter }) {
  const summary = player.chapterSummaries[chapter.id];
  const cells = summary ? getCells(summary) : [];
  const cellText = cells.map(({ heading, value }) => `${heading} ${value}`).join(', ');
  const header = (
    <>
      <AppText variant="tag" isBold color={themeColors[chapter.themeId].main}>
        {summary ? chapter.standardCode : `${chapter.standardCode} · Not started`}
      </AppText>
      <AppText variant="smallLabel">{chapter.title}</AppText>
      <WrappingRow>
        {cells.map(({ heading, value }) => (
          <View key={heading} style={styles.cell}>
            <AppText variant="tag" color={colors.mutedText}>
              {heading}
            </AppText>
            <AppText variant="tag" isBold>
              {value}
            </AppText>
          </View>
        ))}
      </WrappingRow>
    </>
  );

  return (
    <ExpandableCard
      label={`${chapter.title}, ${chapter.standardCode}. ${cellText || 'Not started'}`}
      header={header}
    >
      <ChapterActions players={[player]} chapterId={chapter.id} />
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 2 },
});
