import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Chip from '@/components/common/Chip';
import Overline from '@/components/common/Overline';
import Row from '@/components/common/Row';
import WrappingRow from '@/components/common/WrappingRow';
import { library } from '@/content/library';
import { formatDate } from '@/domain/dateFormat';
import { useDialogStore, useFeedbackStore } from '@/hooks/useAppContext';
import { colors } from '@/theme/tokens';

const STATUS_CHIPS = {
  queued: { icon: 'schedule', iconColor: colors.mutedText, text: 'Queued' },
  sending: { icon: 'sync', iconColor: colors.selection, text: 'Sending' },
  sent: { icon: 'check-circle', iconColor: colors.success, text: 'Sent' },
  failed: { icon: 'error-outline', iconColor: colors.error, text: 'Failed' },
};

const FAILURE_EXPLANATIONS = {
  unreachable: 'We could not reach our server. Check your connection and try again.',
  rejected: 'Our server did not accept this message. Try again later.',
  notConfigured: 'This version of the app cannot send feedback. Try again after an update.',
};

const DELETE_DIALOG = {
  title: 'Delete this message?',
  message: 'It has not been sent.',
  actions: [{ label: 'Keep' }, { label: 'Delete message', value: true, variant: 'danger' }],
};

function FailureDetails({ item }) {
  const { retryItem, deleteItem } = useFeedbackStore((state) => state);
  const showDialog = useDialogStore((state) => state.showDialog);

  async function confirmDelete() {
    if (await showDialog(DELETE_DIALOG)) await deleteItem(item.id);
  }

  return (
    <>
      <AppText variant="caption" color={colors.error}>
        {FAILURE_EXPLANATIONS[item.failureReason]}
      </AppText>
      <WrappingRow>
        <Button isSmall label="Try again" onPress={() => retryItem(item)} />
        <Button isSmall variant="secondary" label="Delete" onPress={confirmDelete} />
      </WrappingRow>
    </>
  );
}

export default function FeedbackItemCard({ item, isSending }) {
  const status = isSending && item.status === 'queued' ? 'sending' : item.status;
  const chapter = library.getChapter(item.chapterId);

  return (
    <Card>
      <Row isSpread>
        <View style={styles.titles}>
          <Overline text={formatDate(item.createdAt)} />
          <AppText variant="label">{item.category}</AppText>
        </View>
        <Chip {...STATUS_CHIPS[status]} />
      </Row>
      {chapter && (
        <AppText variant="caption" isBold color={colors.mutedText}>
          {`${item.questionId ? 'Question' : 'Lesson'}: ${chapter.title}`}
        </AppText>
      )}
      <AppText selectable>{item.message}</AppText>
      {status === 'queued' && (
        <AppText variant="caption" color={colors.mutedText}>
          We will send it when this device reconnects, or the next time the app starts.
        </AppText>
      )}
      {status === 'failed' && <FailureDetails item={item} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1 },
});
