import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import RadioGroup from '@/components/common/RadioGroup';
import Section from '@/components/common/Section';
import StatusMessage from '@/components/common/StatusMessage';
import PlayerSwitcher from '@/components/progress/PlayerSwitcher';
import { useBackupStore, usePlayerStore } from '@/hooks/useAppContext';
import { colors } from '@/theme/tokens';

const SCOPE_OPTIONS = [
  { label: 'All players', value: 'all' },
  { label: 'One player', value: 'one' },
];

/** @param {string | null} props.playerId The one player to export, or null for all. */
export default function ExportSection({ playerId, onSelect }) {
  const { players, unavailableProfiles, activePlayerId } = usePlayerStore((state) => state);
  const { isBusy, exportPlayers } = useBackupStore((state) => state);
  const player = players.find(({ id }) => id === playerId);

  return (
    <Section title="Export">
      <Card>
        <AppText>Save progress in a file, to keep it safe or move it to another device.</AppText>
        {players.length > 1 && (
          <RadioGroup
            label="Players to export"
            options={SCOPE_OPTIONS}
            value={player ? 'one' : 'all'}
            onChange={(scope) => onSelect(scope === 'one' ? (playerId ?? activePlayerId) : null)}
          />
        )}
        {player && <PlayerSwitcher player={player} players={players} onSelect={onSelect} />}
        {unavailableProfiles.map(({ id, name }) => (
          <StatusMessage key={id} message={`${name} did not open, and will be left out.`} />
        ))}
        <Button
          icon="file-upload"
          label="Export a backup"
          disabled={isBusy}
          onPress={() => exportPlayers(player ? [player] : players)}
        />
        <AppText variant="caption" color={colors.mutedText}>
          The file has children’s names and answers, so keep it private. It has no purchases or PIN.
        </AppText>
      </Card>
    </Section>
  );
}
