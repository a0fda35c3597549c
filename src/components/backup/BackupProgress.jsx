import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import EmptyState from '@/components/common/EmptyState';
import LiveRegion from '@/components/common/LiveRegion';
import ProgressBar from '@/components/common/ProgressBar';
import Row from '@/components/common/Row';
import Screen from '@/components/common/Screen';
import { formatCount } from '@/domain/numberFormat';
import { spacing } from '@/theme/tokens';

const STAGE_TITLES = {
  exporting: 'Making the backup',
  opening: 'Opening the file',
  checking: 'Checking the backup',
  comparing: 'Finding what is new',
  importing: 'Importing',
};

/** `totalCount` is 0 while the number of players is unknown. */
export default function BackupProgress({ stage, doneCount, totalCount }) {
  const title = STAGE_TITLES[stage];
  const percentage = totalCount === 0 ? 0 : Math.round((100 * doneCount) / totalCount);

  return (
    <Screen>
      <LiveRegion announcement={title}>
        <EmptyState title={title} message="Please keep the app open." />
      </LiveRegion>
      <View
        accessible
        role="progressbar"
        aria-label="Progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}
      >
        <Row>
          <ProgressBar percentage={percentage} />
        </Row>
        {totalCount > 0 && (
          <AppText variant="smallLabel" isCentered>
            {`${doneCount} of ${formatCount(totalCount, 'player')}`}
          </AppText>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.small },
});
