import { useSpeech } from '@/hooks/useSpeech';
import Button from './Button';
import IconButton from './IconButton';

/** Reads math text aloud. It is hidden when speech is off or the device has no engine. */
export default function SpeakButton({
  text,
  label = 'Speak',
  hasVisibleLabel = false,
  isAutomatic,
}) {
  const { canSpeak, isSpeaking, toggleSpeech } = useSpeech(text, { isAutomatic });
  if (!canSpeak) return null;

  const buttonProps = {
    icon: isSpeaking ? 'stop' : 'volume-up',
    label: isSpeaking ? 'Stop' : label,
    onPress: toggleSpeech,
  };
  if (hasVisibleLabel) return <Button variant="tonal" isSmall {...buttonProps} />;
  return <IconButton {...buttonProps} />;
}
