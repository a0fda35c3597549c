import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Screen from '@/components/common/Screen';
import Section from '@/components/common/Section';
import StatusMessage from '@/components/common/StatusMessage';
import { isImportStep } from '@/domain/backup/importPlan';
import { formatDate } from '@/domain/dateFormat';
import { formatCount } from '@/domain/numberFormat';
import { MAX_PLAYER_COUNT } from '@/domain/players';
import { useBackupStore } from '@/hooks/useAppContext';
import { colors } from '@/theme/tokens';
import ImportStepCard from './ImportStepCard';
import NameConflictSection from './NameConflictSection';

const FUTURE_DATE_WARNING =
  'Some dates in this backup are in the future. Check the date on both devices. You can still import it.';

function getWarnings(steps) {
  const overLimitCount = steps.filter((step) => step.action === 'skipOverLimit').length;
  return [
    steps.some((step) => step.futureTimestamp) && FUTURE_DATE_WARNING,
    overLimitCount > 0 &&
      `This device holds up to ${MAX_PLAYER_COUNT} players, so ${formatCount(overLimitCount, 'player')} will be left out. Delete players to make room, then import again.`,
  ].filter(Boolean);
}

function StepSection({ title, steps }) {
  if (steps.length === 0) return null;
  return (
    <Section title={title}>
      {steps.map((step) => (
        <ImportStepCard key={step.progress.player.id} step={step} />
      ))}
    </Section>
  );
}

/** Shows what an import will do. `steps` is the result of `planImport`. */
export default function ImportPreview({ exportedAt, steps }) {
  const { confirmImport, clearImport } = useBackupStore((state) => state);
  const getSteps = (matchedBy) => steps.filter((step) => step.matchedBy === matchedBy);
  const openQuestionCount = steps.filter((step) => step.action === 'ask').length;

  const footer = (
    <>
      {openQuestionCount > 0 && (
        <StatusMessage
          tone="info"
          message={`${formatCount(openQuestionCount, 'name')} left to check`}
        />
      )}
      <Button
        label="Import"
        disabled={openQuestionCount > 0 || !steps.some(isImportStep)}
        onPress={confirmImport}
      />
    </>
  );

  return (
    <Screen title="Check and import" onBack={clearImport} footer={footer}>
      <AppText color={colors.mutedText}>
        {`A backup of ${formatCount(steps.length, 'player')}, made on ${formatDate(exportedAt)}.`}
      </AppText>
      {getWarnings(steps).map((warning) => (
        <Card key={warning} tone="clue">
          <StatusMessage tone="info" message={warning} />
        </Card>
      ))}
      <NameConflictSection steps={getSteps('name')} />
      <StepSection title="New players" steps={getSteps(null)} />
      <StepSection title="Already on this device" steps={getSteps('id')} />
    </Screen>
  );
}
