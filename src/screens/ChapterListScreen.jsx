import LinkRow from '@/components/common/LinkRow';
import Screen from '@/components/common/Screen';
import ChapterRow from '@/components/lesson/ChapterRow';
import ThemeBanner from '@/components/lesson/ThemeBanner';
import { library } from '@/content/library';
import { isChapterPlayable } from '@/domain/entitlements';
import { isStartChapterWaiting } from '@/domain/nextStep';
import { getChapterStars } from '@/domain/progress';
import { useEntitlements } from '@/hooks/useAppContext';
import { useActivePlayer } from '@/hooks/useFocusedPlayerStore';
import { useOpenQuiz } from '@/hooks/useOpenQuiz';

export default function ChapterListScreen({ navigation, route }) {
  const { themeId } = route.params;
  const player = useActivePlayer();
  const entitlements = useEntitlements();
  const showQuiz = useOpenQuiz();
  const chapters = library.getThemeChapters(themeId);
  const diagnosticResult = player.diagnosticResults.find(
    (result) => result.themeId === themeId && isStartChapterWaiting(player, result),
  );

  function openChapter(chapter) {
    if (isChapterPlayable(chapter, entitlements)) {
      navigation.navigate('Chapter', { chapterId: chapter.id });
    } else {
      navigation.navigate('Store');
    }
  }

  return (
    <Screen title={library.getTheme(themeId).title} onBack={navigation.goBack}>
      <ThemeBanner themeId={themeId} player={player} />
      <LinkRow
        icon="explore"
        label="Check-up"
        description="Find out where to start"
        onPress={() => showQuiz({ mode: 'diagnostic', themeId })}
      />
      {chapters.map((chapter) => (
        <ChapterRow
          key={chapter.id}
          chapter={chapter}
          starCount={getChapterStars(player, chapter.id)}
          isLocked={!isChapterPlayable(chapter, entitlements)}
          isStartChapter={chapter.id === diagnosticResult?.startChapterId}
          isLast={chapter === chapters.at(-1)}
          onPress={() => openChapter(chapter)}
        />
      ))}
    </Screen>
  );
}
