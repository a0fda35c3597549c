import { StyleSheet, View } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, radii, spacing } from '@/theme/tokens';
import AppText from './AppText';
import MathText from './MathText';
import Row from './Row';
import TextColumn from './TextColumn';

/** Numbers the lines of a worked solution. */
export default function StepList({ steps, color }) {
  const badgeSize = 14 + 13 * useDisplay().textScale;
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <Row key={index} isSpread>
          <View
            style={[styles.badge, { width: badgeSize, height: badgeSize, backgroundColor: color }]}
          >
            <AppText variant="tag" isBold color={colors.inverseText}>
              {index + 1}
            </AppText>
          </View>
          <TextColumn>
            <MathText text={step} />
          </TextColumn>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
