import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import AppText from './AppText';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small, marginTop: spacing.small },
});
