import { StyleSheet, View } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, spacing } from '@/theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import PressableSurface from './PressableSurface';

/** A full-width row that opens another screen. */
export default function LinkRow({ icon, label, description, ...surfaceProps }) {
  const { isNarrow } = useDisplay();
  return (
    <PressableSurface
      aria-label={label}
      accessibilityHint={description}
      style={styles.row}
      {...surfaceProps}
    >
      {icon && !isNarrow && <Icon name={icon} color={colors.primary} />}
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {description && (
          <AppText variant="caption" color={colors.mutedText}>
            {description}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, padding: 14 },
  texts: { flex: 1 },
});
