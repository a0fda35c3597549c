import Screen from '@/components/common/Screen';
import HomeHeader from '@/components/home/HomeHeader';
import NextStepCard from '@/components/home/NextStepCard';
import ThemeCard from '@/components/home/ThemeCard';
import { library } from '@/content/library';
import { getMasteryPercentage } from '@/domain/progress';
import { useActivePlayer } from '@/hooks/useFocusedPlayerStore';

export default function HomeScreen({ navigation }) {
  const player = useActivePlayer();
  return (
    <Screen>
      <HomeHeader player={player} />
      <NextStepCard player={player} />
      {library.themes.map((theme) => (
        <ThemeCard
          key={theme.id}
          theme={theme}
          percentage={getMasteryPercentage(player, library.getThemeChapters(theme.id))}
          onPress={() => navigation.navigate('ChapterList', { themeId: theme.id })}
        />
      ))}
    </Screen>
  );
}
