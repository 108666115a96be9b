import type { Billing } from '@/types/billing';

import type { StoreBillingModule } from '../../modules/store-billing';

const UNLOCK_PRODUCT_ID = 'app.knackmark.unlock';

/** Returns whether the store account owns the unlock, and acknowledges a paid purchase. */
async function queryEntitlement(store: StoreBillingModule): Promise<boolean> {
  const purchases = await store.listPurchases(UNLOCK_PRODUCT_ID);
  const paidPurchase = purchases.find(purchase => purchase.state === 'purchased');

  if (paidPurchase?.unacknowledgedToken) {
    // A failed acknowledgement must not deny a paid unlock. The next query retries it.
    await Promise.allSettled([store.acknowledgePurchase?.(paidPurchase.unacknowledgedToken)]);
  }
  if (paidPurchase) return true;

  // Verification can fail for a genuine purchase, so it must neither unlock nor lock the app.
  if (purchases.some(purchase => purchase.state === 'unverified')) {
    throw new Error(`The purchase of productId ${UNLOCK_PRODUCT_ID} is unverified`);
  }
  return false;
}

/** `nativeModule` is null in a build without store billing; every request then rejects. */
export function createStoreBilling(nativeModule: StoreBillingModule | null): Billing {
  function requireStore(): StoreBillingModule {
    if (nativeModule === null) {
      throw new Error('Store unreachable: the StoreBilling native module is not linked');
    }
    return nativeModule;
  }

  return {
    async getPrice() {
      return requireStore().getPrice(UNLOCK_PRODUCT_ID);
    },
    async purchase() {
      const store = requireStore();
      const outcome = await store.purchaseProduct(UNLOCK_PRODUCT_ID);

      // Play also reports `alreadyOwned` while an earlier purchase awaits payment.
      if (outcome === 'alreadyOwned')
        return (await queryEntitlement(store)) ? 'purchased' : 'pending';

      // The user has paid, so the result does not depend on the query that acknowledges it.
      if (outcome === 'purchased') await Promise.allSettled([queryEntitlement(store)]);
      return outcome;
    },
    async restore() {
      const store = requireStore();
      await store.syncPurchases?.();
      return queryEntitlement(store);
    },
    async isUnlocked() {
      return queryEntitlement(requireStore());
    },
    subscribe(onEntitlementChange) {
      const subscription = nativeModule?.addListener('onPurchasesChange', onEntitlementChange);
      return () => subscription?.remove();
    },
  };
}
