import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/theme/tokens';
import AppText from './AppText';
import { Mascot } from './Artwork';

export default function EmptyState({ mood = 'thinking', title, message }) {
  return (
    <View style={styles.container}>
      <Mascot mood={mood} size={104} />
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color={colors.mutedText} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.large },
});
