import { useState } from 'react';
import PlayerChecklist from '@/components/classroom/PlayerChecklist';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Screen from '@/components/common/Screen';
import StatusMessage from '@/components/common/StatusMessage';
import ChapterActions from '@/components/progress/ChapterActions';
import ChapterOverline from '@/components/progress/ChapterOverline';
import ThemeTabs from '@/components/progress/ThemeTabs';
import { library } from '@/content/library';
import { usePlayerStore } from '@/hooks/useAppContext';

/** `route.params` has the `playerIds`, and optionally the `themeId`, that are selected at first. */
export default function AssignChapterScreen({ navigation, route }) {
  const players = usePlayerStore((state) => state.players);
  const [selectedIds, setSelectedIds] = useState(route.params.playerIds);
  const [theme, setTheme] = useState(library.getTheme(route.params.themeId) ?? library.themes[0]);
  const selectedPlayers = players.filter(({ id }) => selectedIds.includes(id));

  return (
    <Screen title="Assign a chapter" onBack={navigation.goBack}>
      <PlayerChecklist players={players} selectedIds={selectedIds} onChange={setSelectedIds} />
      {selectedPlayers.length === 0 ? (
        <StatusMessage tone="info" message="Choose at least one player." />
      ) : (
        <>
          {selectedPlayers.length < players.length && (
            <AppText variant="caption">{`For ${selectedPlayers.map(({ name }) => name).join(', ')}`}</AppText>
          )}
          <ThemeTabs selectedTheme={theme} onSelect={setTheme} />
          {library.getThemeChapters(theme.id).map((chapter) => (
            <Card key={chapter.id} testID={`chapter:${chapter.id}`}>
              <ChapterOverline chapter={chapter} />
              <AppText variant="label" role="heading">
                {chapter.title}
              </AppText>
              <ChapterActions players={selectedPlayers} chapterId={chapter.id} />
            </Card>
          ))}
        </>
      )}
    </Screen>
  );
}
