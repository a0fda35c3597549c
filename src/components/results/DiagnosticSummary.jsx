import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import EmptyState from '@/components/common/EmptyState';
import Icon from '@/components/common/Icon';
import Overline from '@/components/common/Overline';
import Row from '@/components/common/Row';
import { library } from '@/content/library';
import { colors } from '@/theme/tokens';

export default function DiagnosticSummary({ result, playerName }) {
  const { knownChapterIds, startChapterId } = result;
  const message = knownChapterIds.includes(startChapterId)
    ? `You knew everything we asked, ${playerName}! Now go and collect the stars.`
    : `We found a good place for you to start, ${playerName}.`;

  return (
    <>
      <EmptyState mood="cheering" title="Check-up done!" message={message} />
      <Card tone="clue">
        <Overline text="Start here" color={colors.primary} />
        <AppText variant="label">{library.getChapter(startChapterId).title}</AppText>
      </Card>
      {knownChapterIds.length > 0 && (
        <Card>
          <Overline text="You already know" color={colors.success} />
          {knownChapterIds.map((chapterId) => (
            <Row key={chapterId}>
              <Icon name="check-circle" size={20} color={colors.success} />
              <AppText>{library.getChapter(chapterId).title}</AppText>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
