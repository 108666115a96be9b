import type { KeyValueStorage } from '@/platform/PlatformAdapters';
import type { Billing, PurchaseResult } from '@/types/billing';

const PURCHASE_RECORD_KEY = 'knackmark.dev.ownsUnlock';

export type StoreBehavior = PurchaseResult | 'unreachable';

export interface FakeBilling extends Billing {
  /** What `purchase` resolves to. With `unreachable`, every method rejects. */
  behavior: StoreBehavior;
  /** Changes the purchase record from outside the app, as an approval or a refund does. */
  setOwnsUnlock(ownsUnlock: boolean): Promise<void>;
}

function assertReachable(behavior: StoreBehavior): asserts behavior is PurchaseResult {
  if (behavior === 'unreachable') throw new Error('The store is unreachable');
}

/** `accountStorage` holds the purchase record, which outlives an install as a store's does. */
export function createFakeBilling(accountStorage: KeyValueStorage): FakeBilling {
  const listeners = new Set<() => void>();

  const billing: FakeBilling = {
    behavior: 'purchased',
    async setOwnsUnlock(ownsUnlock) {
      await accountStorage.setItem(PURCHASE_RECORD_KEY, String(ownsUnlock));
      listeners.forEach(listener => listener());
    },
    async getPrice() {
      assertReachable(billing.behavior);
      return '$9.99';
    },
    async purchase() {
      const { behavior } = billing;
      assertReachable(behavior);
      if (behavior === 'purchased') await accountStorage.setItem(PURCHASE_RECORD_KEY, 'true');
      return behavior;
    },
    restore: () => billing.isUnlocked(),
    async isUnlocked() {
      assertReachable(billing.behavior);
      return (await accountStorage.getItem(PURCHASE_RECORD_KEY)) === 'true';
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return billing;
}
