import AppText from '@/components/common/AppText';
import ExpandableCard from '@/components/common/ExpandableCard';
import { getPercentage } from '@/domain/progress';
import { colors } from '@/theme/tokens';
import ChapterActions from './ChapterActions';
import ChapterOverline from './ChapterOverline';

function describeSummary(summary) {
  if (!summary) return 'Not started';
  const { mastery, correctCount, triedCount } = summary;
  return `${getPercentage(mastery)}% mastered · ${correctCount} right out of ${triedCount} tried`;
}

export default function ChapterAccuracyCard({ player, chapter, note }) {
  const description = describeSummary(player.chapterSummaries[chapter.id]);
  const header = (
    <>
      <ChapterOverline chapter={chapter} />
      <AppText variant="label">{chapter.title}</AppText>
      <AppText variant="caption" color={colors.mutedText}>
        {description}
      </AppText>
      {note && <AppText variant="caption">{note}</AppText>}
    </>
  );

  return (
    <ExpandableCard
      label={[chapter.title, description, note].filter(Boolean).join('. ')}
      header={header}
    >
      <ChapterActions players={[player]} chapterId={chapter.id} />
    </ExpandableCard>
  );
}
