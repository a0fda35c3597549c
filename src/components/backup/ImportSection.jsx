import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Section from '@/components/common/Section';
import { useBackupStore } from '@/hooks/useAppContext';
import { colors } from '@/theme/tokens';

export default function ImportSection() {
  const { isBusy, pickBackup } = useBackupStore((state) => state);

  return (
    <Section title="Import">
      <Card>
        <AppText>Bring players to a new phone, or gather a class from several tablets.</AppText>
        <Button
          icon="file-download"
          label="Choose a backup file"
          disabled={isBusy}
          onPress={pickBackup}
        />
        <AppText variant="caption" color={colors.mutedText}>
          You will see what it adds before anything changes. Importing never removes a player.
        </AppText>
      </Card>
    </Section>
  );
}
