import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** An icon with a short value. `label` replaces `text` for screen readers. */
export default function Chip({ icon, iconColor, text, label = text }) {
  return (
    <Row accessible aria-label={label} style={styles.chip}>
      <Icon name={icon} size={20} color={iconColor} />
      <AppText variant="smallLabel">{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    gap: 6,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.large,
    backgroundColor: colors.layer2,
  },
});
