import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import RadioGroup from '@/components/common/RadioGroup';
import Section from '@/components/common/Section';
import { useBackupStore } from '@/hooks/useAppContext';
import { colors } from '@/theme/tokens';
import ImportStepCard from './ImportStepCard';

const CHOICE_OPTIONS = [
  { label: 'Same child', value: 'sameChild' },
  { label: 'Keep both', value: 'keepBoth' },
];

/** Sets the choice for all of `steps`, and shows it as selected while they agree. */
function ChoiceGroup({ label, steps }) {
  const resolveNameConflicts = useBackupStore((state) => state.resolveNameConflicts);
  const importedIds = steps.map((step) => step.progress.player.id);
  const [{ choice }] = steps;
  return (
    <RadioGroup
      label={label}
      options={CHOICE_OPTIONS}
      value={steps.every((step) => step.choice === choice) ? choice : null}
      onChange={(nextChoice) => resolveNameConflicts(importedIds, nextChoice)}
    />
  );
}

/** Asks about the players of a backup who have a local player's name under another id. */
export default function NameConflictSection({ steps }) {
  if (steps.length === 0) return null;
  return (
    <Section title="Same name as a player here">
      <AppText variant="caption" color={colors.mutedText}>
        “Same child” joins their progress for good. “Keep both” adds a second player.
      </AppText>
      {steps.length > 1 && (
        <Card tone="warm">
          <AppText variant="label">Apply to all</AppText>
          <ChoiceGroup label="Apply to all" steps={steps} />
        </Card>
      )}
      {steps.map((step) => (
        <ImportStepCard key={step.progress.player.id} step={step}>
          <ChoiceGroup label={`Choice for ${step.progress.player.name}`} steps={[step]} />
        </ImportStepCard>
      ))}
    </Section>
  );
}
