import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import MathText from '@/components/common/MathText';
import RadioGroup from '@/components/common/RadioGroup';
import Screen from '@/components/common/Screen';
import Section from '@/components/common/Section';
import SwitchRow from '@/components/common/SwitchRow';
import PurchaseStatus from '@/components/settings/PurchaseStatus';
import RestoreButton from '@/components/settings/RestoreButton';
import SpeechSettings from '@/components/settings/SpeechSettings';
import { FONT_SCALES } from '@/domain/settings';
import { useServices, useSettingsStore } from '@/hooks/useAppContext';
import { colors } from '@/theme/tokens';

const FONT_SIZE_OPTIONS = [
  { label: 'Small', value: FONT_SCALES.small },
  { label: 'Medium', value: FONT_SCALES.medium },
  { label: 'Large', value: FONT_SCALES.large },
  { label: 'Extra large', value: FONT_SCALES.extraLarge },
];

export default function SettingsScreen({ navigation }) {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const { getAppVersion } = useServices();

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <Section title="Font size">
        <RadioGroup
          label="Font size"
          options={FONT_SIZE_OPTIONS}
          value={settings.fontScale}
          onChange={(fontScale) => updateSettings({ fontScale })}
        />
        <Card tone="warm">
          <MathText variant="prompt" text="Ava eats 3/8 of a pizza. How much is left?" />
        </Card>
      </Section>
      <Section title="Speech">
        <Card>
          <SpeechSettings />
        </Card>
      </Section>
      <Section title="Sound">
        <Card>
          <SwitchRow
            label="Sound effects"
            value={settings.soundOn}
            onChange={(soundOn) => updateSettings({ soundOn })}
          />
        </Card>
      </Section>
      <Section title="Players and data">
        <LinkRow
          icon="group-add"
          label="Add several players"
          onPress={() => navigation.navigate('AddSeveralPlayers')}
        />
        <LinkRow
          icon="import-export"
          label="Backup and restore"
          onPress={() => navigation.navigate('Backup')}
        />
        <LinkRow icon="pin" label="Adult PIN" onPress={() => navigation.navigate('AdultPin')} />
        <LinkRow
          icon="privacy-tip"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Section>
      <Section title="Purchases">
        <PurchaseStatus />
        <RestoreButton />
      </Section>
      <AppText
        variant="caption"
        color={colors.mutedText}
        isCentered
      >{`Fourleaf Math ${getAppVersion()}`}</AppText>
    </Screen>
  );
}
