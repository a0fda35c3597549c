import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppContext } from '@/hooks/useAppContext';
import { colors, spacing } from '@/theme/tokens';
import Button from './Button';
import Row from './Row';
import StatusMessage from './StatusMessage';

const RETRY_INTERVAL_MS = 5000;

/** Shown while queued saves are failing. It retries them for as long as it is mounted. */
export default function SaveFailureBanner() {
  const { flushSaves } = useAppContext();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timerId = setInterval(flushSaves, RETRY_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [flushSaves]);

  return (
    <Row isSpread style={[styles.banner, { paddingBottom: insets.bottom + spacing.tiny }]}>
      <StatusMessage message="Not saved yet. Is this device full?" />
      <Button variant="plain" isSmall label="Save again" onPress={flushSaves} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    rowGap: 0,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.large,
    backgroundColor: colors.errorTint,
  },
});
