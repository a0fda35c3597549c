import { useCallback, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { Mascot } from '@/components/common/Artwork';
import Screen from '@/components/common/Screen';
import { AddPlayerTile, PlayerTile } from '@/components/players/PlayerTile';
import { library } from '@/content/library';
import { MAX_PLAYER_COUNT, PLAYER_LIMIT_MESSAGE } from '@/domain/players';
import { getMasteryPercentage } from '@/domain/progress';
import { useDialogStore, useLaunchStore } from '@/hooks/useAppContext';
import { useFocusedPlayerStore } from '@/hooks/useFocusedPlayerStore';
import { colors, spacing } from '@/theme/tokens';

const INITIAL_TILE_COUNT = 8;

export default function PlayerPickerScreen({ navigation }) {
  const players = useFocusedPlayerStore((state) => state.players);
  const unavailableProfiles = useFocusedPlayerStore((state) => state.unavailableProfiles);
  const activatePlayer = useFocusedPlayerStore((state) => state.activatePlayer);
  const loadState = useLaunchStore((state) => state.loadState);
  const showMessage = useDialogStore((state) => state.showMessage);
  const profileCount = players.length + unavailableProfiles.length;
  // The first render fills a phone's screen, and the rest follows in a background render.
  const tileCount = useDeferredValue(MAX_PLAYER_COUNT, INITIAL_TILE_COUNT);

  const openPlayer = useCallback(
    (playerId) => {
      activatePlayer(playerId);
      navigation.navigate('HomeDrawer');
    },
    [activatePlayer, navigation],
  );
  const editPlayer = useCallback(
    (playerId) => navigation.navigate('EditPlayer', { playerId }),
    [navigation],
  );

  function addPlayer() {
    if (profileCount < MAX_PLAYER_COUNT) navigation.navigate('AddPlayer');
    else showMessage({ title: 'No room for another player', message: PLAYER_LIMIT_MESSAGE });
  }

  return (
    <Screen>
      <View style={styles.heading}>
        <Mascot size={120} />
        <AppText variant="title" role="heading" isCentered>
          Who is playing?
        </AppText>
      </View>
      <View style={[styles.grid, profileCount === 0 && styles.emptyGrid]}>
        {players.slice(0, tileCount).map((player) => (
          <PlayerTile
            key={player.id}
            id={player.id}
            name={player.name}
            avatarId={player.avatarId}
            statusText={`${getMasteryPercentage(player, library.chapters)}%`}
            onOpen={openPlayer}
            onEdit={editPlayer}
          />
        ))}
        {unavailableProfiles.map((profile) => (
          <PlayerTile
            key={profile.id}
            {...profile}
            statusText="Did not open. Tap to try again."
            onOpen={loadState}
            onEdit={loadState}
          />
        ))}
        <AddPlayerTile onPress={addPlayer} />
      </View>
      {profileCount > 0 && (
        <AppText variant="caption" color={colors.mutedText} isCentered>
          Grown-ups: press and hold a player to edit.
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.medium },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.medium,
  },
  emptyGrid: { justifyContent: 'center' },
});
