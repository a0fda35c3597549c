import { createStore } from 'zustand/vanilla';
import { hasEntitlement } from '../domain/entitlements.js';
import { rejectAfterTimeout } from '../services/timeout.js';
import { ENTITLEMENTS_RECORD } from '../storage/records.js';

const PRODUCTS_TIMEOUT_MS = 15_000;
// The store's own sheet may be waiting for a password.
export const PURCHASE_TIMEOUT_MS = 120_000;

/**
 * `outcome` is the result of the latest purchase or restore: `purchased`, `alreadyOwned`,
 * `cancelled`, `restored`, `nothingToRestore`, `offline` or `failed`.
 */
export function createPurchaseStore({ database, services, runStorageTask }) {
  const { billing, network } = services;

  return createStore((set, get) => {
    /** Keeps an entitlement that the store does not mention. Returns those that it does. */
    async function syncEntitlements() {
      const reported = await billing.getEntitlements();
      if (reported.length === 0) return reported;
      const reportedIds = reported.map((entitlement) => entitlement.productId);
      const unreported = get().entitlements.filter(
        ({ productId }) => !reportedIds.includes(productId),
      );
      const entitlements = [...unreported, ...reported];
      set({ entitlements });
      await runStorageTask(() => database.queueSave(ENTITLEMENTS_RECORD, entitlements));
      return reported;
    }

    /** Resolves to the status that `request` returns, or to `offline` or `failed`. */
    async function runBillingRequest(request, timeoutMs) {
      if (!(await network.isOnline())) return 'offline';
      return rejectAfterTimeout(request(), timeoutMs).catch(() => 'failed');
    }

    async function runTransaction(request) {
      if (get().isBusy) return;
      set({ isBusy: true, outcome: null });
      set({ outcome: await runBillingRequest(request, PURCHASE_TIMEOUT_MS), isBusy: false });
    }

    return {
      entitlements: [],
      products: [],
      /** @type {'loading' | 'loaded' | 'offline' | 'failed'} */
      productsStatus: 'loading',
      isBusy: false,
      outcome: null,

      async loadEntitlements() {
        set({ entitlements: await database.loadOrDefault(ENTITLEMENTS_RECORD, []) });
      },

      async loadProducts() {
        set({ productsStatus: 'loading' });
        const productsStatus = await runBillingRequest(async () => {
          set({ products: await billing.getProducts() });
          return 'loaded';
        }, PRODUCTS_TIMEOUT_MS);
        set({ productsStatus });
      },

      // A purchase that completes after the timeout still runs on, and grants its entitlement.
      buyProduct: (productId) =>
        runTransaction(async () => {
          const { status } = await billing.buy(productId);
          if (status === 'cancelled') return status;
          return hasEntitlement(await syncEntitlements(), productId) ? status : 'failed';
        }),

      restorePurchases: () =>
        runTransaction(async () => {
          await billing.restore();
          const reported = await syncEntitlements();
          return reported.some(({ active }) => active) ? 'restored' : 'nothingToRestore';
        }),

      clearOutcome: () => set({ outcome: null }),
    };
  });
}
