import { useEffect } from 'react';
import Button from '@/components/common/Button';
import Screen from '@/components/common/Screen';
import StatusMessage from '@/components/common/StatusMessage';
import ProductCard from '@/components/settings/ProductCard';
import PurchaseStatus, { OFFLINE_MESSAGE } from '@/components/settings/PurchaseStatus';
import RestoreButton from '@/components/settings/RestoreButton';
import { library } from '@/content/library';
import { AD_REMOVAL_PRODUCT_ID, FULL_CONTENT_PRODUCT_ID } from '@/domain/entitlements';
import { usePurchaseStore } from '@/hooks/useAppContext';

const PRICE_FAILURE_MESSAGES = {
  offline: OFFLINE_MESSAGE,
  failed: 'The store cannot be reached right now.',
};

export default function StoreScreen({ navigation }) {
  const { productsStatus, loadProducts } = usePurchaseStore((state) => state);
  const failureMessage = PRICE_FAILURE_MESSAGES[productsStatus];

  useEffect(() => {
    loadProducts();
  }, [loadProducts]);

  return (
    <Screen
      title="Store"
      onBack={navigation.goBack}
      footer={
        <>
          <PurchaseStatus />
          <RestoreButton />
        </>
      }
    >
      {productsStatus === 'loading' && <StatusMessage tone="info" message="Getting prices…" />}
      {failureMessage && (
        <>
          <StatusMessage message={failureMessage} />
          <Button variant="tonal" isSmall label="Try again" onPress={loadProducts} />
        </>
      )}
      <ProductCard
        productId={FULL_CONTENT_PRODUCT_ID}
        icon="lock-open"
        title="All chapters"
        description={`Opens all ${library.chapters.length} chapters of the fourth-grade year for every player on this device. You pay once.`}
      />
      <ProductCard
        productId={AD_REMOVAL_PRODUCT_ID}
        icon="block"
        title="No ads"
        description="Removes the ad from the results of a quiz. You pay once."
      />
    </Screen>
  );
}
