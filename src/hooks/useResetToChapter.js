import { useNavigation } from '@react-navigation/native';
import { library } from '@/content/library';

/** Returns a function that opens a lesson with only its chapter list and Home behind it. */
export function useResetToChapter() {
  const navigation = useNavigation();

  return function resetToChapter(chapterId) {
    const state = navigation.getState();
    const homeIndex = state.routes.findIndex((route) => route.name === 'HomeDrawer');
    const routes = [
      ...state.routes.slice(0, homeIndex + 1),
      { name: 'ChapterList', params: { themeId: library.getChapter(chapterId).themeId } },
      { name: 'Chapter', params: { chapterId } },
    ];
    navigation.reset({ index: routes.length - 1, routes });
  };
}
