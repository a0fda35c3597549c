import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import SpeakButton from '@/components/common/SpeakButton';
import SwitchRow from '@/components/common/SwitchRow';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/domain/settings';
import { useSettingsStore, useSpeechStore } from '@/hooks/useAppContext';
import { colors, MIN_TOUCH_SIZE } from '@/theme/tokens';

const SPEECH_SAMPLE = 'This is how fast I read. 1/4 + 2/4 = 3/4.';

export default function SpeechSettings() {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const isAvailable = useSpeechStore((state) => state.isAvailable);
  if (!isAvailable)
    return <AppText color={colors.mutedText}>Not available on this device.</AppText>;

  // The native slider reports 0.7 as 0.699999988.
  const changeRate = (rate) => updateSettings({ speechRate: Math.round(rate * 10) / 10 });

  return (
    <>
      <SwitchRow
        label="Read aloud"
        value={settings.speechOn}
        onChange={(speechOn) => updateSettings({ speechOn })}
      />
      {settings.speechOn && (
        <>
          <AppText variant="choice">{`Speech rate: ${settings.speechRate.toFixed(1)}`}</AppText>
          <Slider
            accessibilityLabel="Speech rate"
            minimumValue={MIN_SPEECH_RATE}
            maximumValue={MAX_SPEECH_RATE}
            step={0.1}
            value={settings.speechRate}
            onValueChange={changeRate}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.emptyStar}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
          <SpeakButton text={SPEECH_SAMPLE} label="Hear a sample" hasVisibleLabel />
          <AppText variant="caption" color={colors.mutedText}>
            No sound? Check the volume and turn off silent mode.
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
