import Button from '@/components/common/Button';
import { usePurchaseStore } from '@/hooks/useAppContext';

export default function RestoreButton() {
  const { isBusy, restorePurchases } = usePurchaseStore((state) => state);
  return (
    <Button
      variant="secondary"
      label="Restore purchases"
      disabled={isBusy}
      onPress={restorePurchases}
    />
  );
}
