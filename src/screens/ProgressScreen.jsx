import { useState } from 'react';
import Screen from '@/components/common/Screen';
import Tabs from '@/components/common/Tabs';
import ChaptersTab from '@/components/progress/ChaptersTab';
import NeedsTab from '@/components/progress/NeedsTab';
import OverviewTab from '@/components/progress/OverviewTab';
import PlayerSwitcher from '@/components/progress/PlayerSwitcher';
import { useFocusedPlayerStore } from '@/hooks/useFocusedPlayerStore';
import { selectPlayer } from '@/stores/playerStore';

const PLAYER_TABS = { Overview: OverviewTab, Needs: NeedsTab, Chapters: ChaptersTab };

export default function ProgressScreen({ navigation }) {
  const playerState = useFocusedPlayerStore((state) => state);
  const [playerId, setPlayerId] = useState(playerState.activePlayerId);
  const [tab, setTab] = useState('Overview');
  const player = selectPlayer(playerState, playerId);
  // The player was deleted in Edit player, and the picker is about to replace this screen.
  if (!player) return null;

  const PlayerTab = PLAYER_TABS[tab];
  return (
    <Screen title="Progress" onBack={navigation.goBack}>
      <Tabs labels={Object.keys(PLAYER_TABS)} selectedLabel={tab} onSelect={setTab} />
      <PlayerSwitcher player={player} players={playerState.players} onSelect={setPlayerId} />
      <PlayerTab key={player.id} player={player} />
    </Screen>
  );
}
