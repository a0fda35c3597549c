import StatusMessage from '@/components/common/StatusMessage';
import { useFeedbackStore } from '@/hooks/useAppContext';

const CONFIRMATIONS_BY_STATUS = {
  queued: { tone: 'info', message: 'Thank you! Your message is saved and waiting to be sent.' },
  sent: { tone: 'success', message: 'Thank you! Your message was sent.' },
  failed: { tone: 'error', message: 'Your message could not be sent. It is saved on this device.' },
};

/** Follows the status of the item that was just submitted. */
export default function SendConfirmation({ itemId }) {
  const item = useFeedbackStore((state) => state.items.find(({ id }) => id === itemId));
  return item ? <StatusMessage {...CONFIRMATIONS_BY_STATUS[item.status]} /> : null;
}
