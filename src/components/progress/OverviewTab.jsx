import { useNavigation } from '@react-navigation/native';
import LinkRow from '@/components/common/LinkRow';
import Section from '@/components/common/Section';
import { library } from '@/content/library';
import { isAnswered } from '@/domain/attempts';
import { formatDate } from '@/domain/dateFormat';
import { formatCount } from '@/domain/numberFormat';
import { getNeedsPracticeChapters } from '@/domain/progress';
import { getQuizScore } from '@/domain/quiz/quizQueries';
import { getQuizTitle } from '@/domain/quiz/quizText';
import { useEntitlements } from '@/hooks/useAppContext';
import AssignmentList from './AssignmentList';
import ChapterAccuracyCard from './ChapterAccuracyCard';
import MasteryChart from './MasteryChart';

function StartChapters({ player }) {
  const results = player.diagnosticResults.filter((result) =>
    library.getChapter(result.startChapterId),
  );
  if (results.length === 0) return null;
  return (
    <Section title="Start here">
      {results.map(({ id, startChapterId, finishedAt, knownChapterIds }) => (
        <ChapterAccuracyCard
          key={id}
          player={player}
          chapter={library.getChapter(startChapterId)}
          note={`From the check-up on ${formatDate(finishedAt)}, which cleared ${formatCount(knownChapterIds.length, 'chapter')}.`}
        />
      ))}
    </Section>
  );
}

function LatestQuizLink({ player: { id, quiz } }) {
  const navigation = useNavigation();
  const answeredCount = quiz?.attempts.filter(isAnswered).length;
  if (!answeredCount) return null;
  return (
    <LinkRow
      icon="fact-check"
      label="Latest quiz"
      description={`${getQuizTitle(quiz, library)}: ${getQuizScore(quiz)} of ${answeredCount} right`}
      onPress={() => navigation.navigate('LatestQuiz', { playerId: id })}
    />
  );
}

export default function OverviewTab({ player }) {
  const navigation = useNavigation();
  const chapters = getNeedsPracticeChapters(player, library.chapters, useEntitlements());

  return (
    <>
      <Section title="Mastery by theme">
        <MasteryChart player={player} />
      </Section>
      <LatestQuizLink player={player} />
      <AssignmentList player={player} />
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
