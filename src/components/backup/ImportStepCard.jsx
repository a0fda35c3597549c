import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { Avatar } from '@/components/common/Artwork';
import Card from '@/components/common/Card';
import Row from '@/components/common/Row';
import { describeImportStep } from '@/domain/backup/importText';
import { formatDate } from '@/domain/dateFormat';
import { colors, spacing } from '@/theme/tokens';

/** One player of a backup, with what the import will do for them. */
export default function ImportStepCard({ step, children }) {
  const { name, avatarId } = step.progress.player;
  return (
    <Card>
      <View accessible style={styles.summary}>
        <Row>
          <Avatar avatarId={avatarId} size={36} />
          <AppText variant="label">{name}</AppText>
        </Row>
        <AppText variant="caption" color={colors.mutedText}>
          {describeImportStep(step)}
        </AppText>
        {step.futureTimestamp && (
          <AppText variant="caption" isBold>
            {`Has dates up to ${formatDate(step.futureTimestamp)}.`}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.tiny },
});
