import { useRef, useState } from 'react';
import Button from '@/components/common/Button';
import PlayerForm from '@/components/players/PlayerForm';
import { useDialogStore, usePlayerStore } from '@/hooks/useAppContext';
import { selectPlayer } from '@/stores/playerStore';
import { colors } from '@/theme/tokens';

export default function EditPlayerScreen({ route }) {
  const playerState = usePlayerStore((state) => state);
  const showDialog = useDialogStore((state) => state.showDialog);
  // A copy, because the screen renders once more after its player is deleted.
  const [player] = useState(() => selectPlayer(playerState, route.params.playerId));
  const formRef = useRef(null);

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      title: `Delete ${player.name}?`,
      message: 'This removes all of their stars, answers and progress. It cannot be undone.',
      actions: [
        { label: 'Keep player', variant: 'secondary' },
        { label: 'Delete', variant: 'danger', value: true },
      ],
    });
    if (isConfirmed && (await playerState.deletePlayer(player.id)))
      formRef.current?.returnToPicker();
  }

  return (
    <PlayerForm
      ref={formRef}
      title="Edit player"
      player={player}
      onSave={(values) => playerState.editPlayer(player.id, values)}
    >
      <Button
        variant="secondary"
        icon="delete-outline"
        label="Delete player"
        color={colors.error}
        onPress={confirmDeletion}
      />
    </PlayerForm>
  );
}
