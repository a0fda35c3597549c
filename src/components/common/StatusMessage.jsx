import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import LiveRegion from './LiveRegion';

const TONES = {
  error: { icon: 'error-outline', color: colors.error },
  success: { icon: 'check-circle', color: colors.success },
  info: { icon: 'info-outline', color: colors.mutedText },
};

/** A short announced message with an icon. `tone` is a key of TONES. */
export default function StatusMessage({ message, tone = 'error' }) {
  const { icon, color } = TONES[tone];
  return (
    <LiveRegion announcement={message} style={styles.row}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="caption" isBold color={color}>
        {message}
      </AppText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
