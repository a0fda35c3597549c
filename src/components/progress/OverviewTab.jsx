import { useNavigation } from '@react-navigation/native';
import LinkRow from '@/components/common/LinkRow';
import Section from '@/components/common/Section';
import { library } from '@/content/library';
import { formatDate } from '@/domain/dateFormat';
import { getNeeds } from '@/domain/needs';
import { formatCount } from '@/domain/numberFormat';
import { getNeedsPracticeChapters } from '@/domain/progress';
import { useEntitlements } from '@/hooks/useAppContext';
import AssignmentList from './AssignmentList';
import ChapterAccuracyCard from './ChapterAccuracyCard';
import MasteryChart from './MasteryChart';
import QuizLinks from './QuizLinks';

function StartChapters({ player }) {
  const results = player.diagnosticResults.filter((result) =>
    library.getChapter(result.startChapterId),
  );
  if (results.length === 0) return null;
  return (
    <Section title="Start here">
      {results.map(({ id, startChapterId, finishedAt }) => (
        <ChapterAccuracyCard
          key={id}
          player={player}
          chapter={library.getChapter(startChapterId)}
          note={`From the check-up on ${formatDate(finishedAt)}.`}
        />
      ))}
    </Section>
  );
}

export default function OverviewTab({ player, onShowNeeds }) {
  const navigation = useNavigation();
  const chapters = getNeedsPracticeChapters(player, library.chapters, useEntitlements());
  const needCount = getNeeds(player, 'active', library).length;

  return (
    <>
      {needCount > 0 && (
        <LinkRow
          icon="lightbulb-outline"
          label={`${formatCount(needCount, 'need')} found`}
          description="See the mistake and what to do about it"
          onPress={onShowNeeds}
        />
      )}
      <AssignmentList player={player} />
      <Section title="Mastery by theme">
        <MasteryChart player={player} />
      </Section>
      <QuizLinks player={player} />
      <StartChapters player={player} />
      {chapters.length > 0 && (
        <Section title="Needs practice">
          {chapters.map((chapter) => (
            <ChapterAccuracyCard key={chapter.id} player={player} chapter={chapter} />
          ))}
        </Section>
      )}
      <Section title="More">
        <LinkRow
          icon="print"
          label="Progress report"
          description="Print or share it for a conference"
          onPress={() => navigation.navigate('Report', { playerId: player.id })}
        />
        <LinkRow
          icon="edit"
          label="Edit player"
          onPress={() => navigation.navigate('EditPlayer', { playerId: player.id })}
        />
      </Section>
    </>
  );
}
