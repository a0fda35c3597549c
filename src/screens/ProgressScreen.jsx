import { useRef, useState } from 'react';
import ClassTab from '@/components/classroom/ClassTab';
import Screen from '@/components/common/Screen';
import Tabs from '@/components/common/Tabs';
import ChaptersTab from '@/components/progress/ChaptersTab';
import NeedsTab from '@/components/progress/NeedsTab';
import OverviewTab from '@/components/progress/OverviewTab';
import PlayerSwitcher from '@/components/progress/PlayerSwitcher';
import { MIN_CLASS_SIZE } from '@/domain/classProgress';
import { useFocusedPlayerStore } from '@/hooks/useFocusedPlayerStore';
import { selectPlayer } from '@/stores/playerStore';

const PLAYER_TABS = { Overview: OverviewTab, Needs: NeedsTab, Chapters: ChaptersTab };
const CLASS_TAB = 'Class';

function getTabLabels(playerCount) {
  const labels = Object.keys(PLAYER_TABS);
  return playerCount >= MIN_CLASS_SIZE ? [...labels, CLASS_TAB] : labels;
}

export default function ProgressScreen({ navigation }) {
  const playerState = useFocusedPlayerStore((state) => state);
  const [playerId, setPlayerId] = useState(playerState.activePlayerId);
  const [tab, setTab] = useState('Overview');
  const scrollRef = useRef(null);
  const { players } = playerState;
  const player = selectPlayer(playerState, playerId);
  // The player was deleted in Edit player, and the picker is about to replace this screen.
  if (!player) return null;

  function openOverview(selectedPlayerId) {
    setPlayerId(selectedPlayerId);
    setTab('Overview');
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  const isClassShown = tab === CLASS_TAB;
  const PlayerTab = PLAYER_TABS[tab];
  return (
    <Screen title="Progress" onBack={navigation.goBack} isWide={isClassShown} scrollRef={scrollRef}>
      <Tabs labels={getTabLabels(players.length)} selectedLabel={tab} onSelect={setTab} />
      {isClassShown ? (
        <ClassTab players={players} onSelectPlayer={openOverview} />
      ) : (
        <>
          <PlayerSwitcher player={player} players={players} onSelect={setPlayerId} />
          <PlayerTab key={player.id} player={player} onShowNeeds={() => setTab('Needs')} />
        </>
      )}
    </Screen>
  );
}
