import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { selectActivePlayer } from '@/stores/playerStore';
import { useAppContext } from './useAppContext';

/**
 * Reads the player store, ignoring changes while the screen is covered and catching up when it is
 * focused again. Otherwise every answer would re-render all the screens below the quiz.
 */
export function useFocusedPlayerStore(selector) {
  const { playerStore } = useAppContext();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (notifyChange) => {
      const unsubscribeFromFocus = navigation.addListener('focus', notifyChange);
      const unsubscribeFromStore = playerStore.subscribe(() => {
        if (navigation.isFocused()) notifyChange();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, playerStore],
  );

  return useSyncExternalStore(subscribe, () => selector(playerStore.getState()));
}

export function useActivePlayer() {
  return useFocusedPlayerStore(selectActivePlayer);
}
