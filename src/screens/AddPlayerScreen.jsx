import Button from '@/components/common/Button';
import LinkRow from '@/components/common/LinkRow';
import PlayerForm from '@/components/players/PlayerForm';
import { getLeastUsedAvatarId } from '@/domain/players';
import { usePlayerStore } from '@/hooks/useAppContext';

export default function AddPlayerScreen({ navigation }) {
  const avatarId = usePlayerStore((state) => getLeastUsedAvatarId(state.players));
  const addPlayers = usePlayerStore((state) => state.addPlayers);

  return (
    <PlayerForm
      title="New player"
      player={{ name: '', avatarId, autoReadOn: false }}
      onSave={(values) => addPlayers([values])}
      footerLink={
        <Button
          variant="plain"
          isSmall
          label="Restore a backup"
          onPress={() => navigation.navigate('Backup', { isRestoreOnly: true })}
        />
      }
    >
      <LinkRow
        icon="group-add"
        label="Add several players"
        description="For teachers: paste a class list"
        onPress={() => navigation.navigate('AddSeveralPlayers')}
      />
    </PlayerForm>
  );
}
