import { useFocusEffect } from '@react-navigation/native';
import StatusMessage from '@/components/common/StatusMessage';
import { usePurchaseStore } from '@/hooks/useAppContext';

export const OFFLINE_MESSAGE = 'Connect to the internet to buy.';

const OUTCOME_MESSAGES = {
  purchased: { tone: 'success', message: 'Thank you! It is ready for every player.' },
  alreadyOwned: { tone: 'success', message: 'You already own this, so it has been restored.' },
  restored: { tone: 'success', message: 'Your purchases are restored.' },
  nothingToRestore: { tone: 'info', message: 'The store found no purchases to restore.' },
  cancelled: { tone: 'info', message: 'Purchase canceled.' },
  offline: { tone: 'error', message: OFFLINE_MESSAGE },
  failed: { tone: 'error', message: 'Purchase not completed' },
};

/** Reports the purchase or restore that was started on this screen. */
export default function PurchaseStatus() {
  const { isBusy, outcome, clearOutcome } = usePurchaseStore((state) => state);
  useFocusEffect(clearOutcome);

  if (isBusy) return <StatusMessage tone="info" message="Waiting for the store…" />;
  return outcome && <StatusMessage {...OUTCOME_MESSAGES[outcome]} />;
}
