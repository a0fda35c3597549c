import PlayerForm from '@/components/players/PlayerForm';
import { getLeastUsedAvatarId } from '@/domain/players';
import { usePlayerStore } from '@/hooks/useAppContext';

export default function AddPlayerScreen() {
  const avatarId = usePlayerStore((state) => getLeastUsedAvatarId(state.players));
  const addPlayers = usePlayerStore((state) => state.addPlayers);

  return (
    <PlayerForm
      title="New player"
      player={{ name: '', avatarId, autoReadOn: false }}
      onSave={(values) => addPlayers([values])}
    />
  );
}
