import { AD_REMOVAL_PRODUCT_ID, FULL_CONTENT_PRODUCT_ID } from '../../src/domain/entitlements.js';

const PRODUCTS = [
  { id: FULL_CONTENT_PRODUCT_ID, price: '$9.99' },
  { id: AD_REMOVAL_PRODUCT_ID, price: '$2.99' },
];

export function createEntitlement(productId) {
  return { productId, active: true, verifiedAt: new Date().toISOString() };
}

/** Set `behavior` on the result to `succeed`, `cancel`, `refuse` or `hang`. */
export function createFakeBillingService() {
  const service = { behavior: 'succeed', ownedProductIds: new Set() };

  async function handleRequest(getResult) {
    if (service.behavior === 'hang') await new Promise(() => {});
    if (service.behavior === 'refuse') throw new Error('the fake store refused the request');
    return getResult();
  }

  function getPurchaseStatus(productId) {
    if (service.behavior === 'cancel') return 'cancelled';
    if (service.ownedProductIds.has(productId)) return 'alreadyOwned';
    service.ownedProductIds.add(productId);
    return 'purchased';
  }

  return Object.assign(service, {
    getProducts: () => handleRequest(() => PRODUCTS),
    buy: (productId) => handleRequest(() => ({ status: getPurchaseStatus(productId) })),
    restore: () => handleRequest(() => undefined),
    getEntitlements: () => handleRequest(() => [...service.ownedProductIds].map(createEntitlement)),
  });
}
