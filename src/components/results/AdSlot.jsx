import { useEffect, useState } from 'react';
import Overline from '@/components/common/Overline';
import { AD_REMOVAL_PRODUCT_ID, hasEntitlement } from '@/domain/entitlements';
import { useEntitlements, useServices } from '@/hooks/useAppContext';

export default function AdSlot() {
  const { ads } = useServices();
  const isAdFree = hasEntitlement(useEntitlements(), AD_REMOVAL_PRODUCT_ID);
  const [ad, setAd] = useState(null);

  useEffect(() => {
    // An ad that fails to load leaves the slot empty.
    if (!isAdFree) ads.showResultsAd().then(setAd, () => setAd(null));
  }, [ads, isAdFree]);

  if (isAdFree || !ad) return null;
  return (
    <>
      <Overline text="Ad" />
      {ad}
    </>
  );
}
