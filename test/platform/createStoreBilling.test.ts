import { createStoreBilling } from '@/platform/createStoreBilling';

import type { StoreBillingModule } from '../../modules/store-billing';

const UNACKNOWLEDGED_PURCHASE = { state: 'purchased', unacknowledgedToken: 'token-1' } as const;

const rejectWithNetworkError = () => Promise.reject(new Error('Network error'));

function createBilling(overrides: Partial<StoreBillingModule>) {
  return createStoreBilling({
    getPrice: jest.fn(),
    purchaseProduct: async () => 'purchased',
    listPurchases: async () => [],
    addListener: jest.fn(),
    ...overrides,
  });
}

test('getPrice returns the store price of the unlock product', async () => {
  const getPrice = jest.fn(async () => '9,99 €');

  expect(await createBilling({ getPrice }).getPrice()).toBe('9,99 €');
  expect(getPrice).toHaveBeenCalledWith('app.knackmark.unlock');
});

describe('purchase', () => {
  test.each(['purchased', 'pending', 'cancelled', 'failed'] as const)(
    'returns the outcome %s',
    async outcome => {
      const billing = createBilling({ purchaseProduct: async () => outcome });

      expect(await billing.purchase()).toBe(outcome);
    }
  );

  test.each(['purchased', 'pending'] as const)(
    'returns %s for an already owned product in that state',
    async state => {
      const billing = createBilling({
        purchaseProduct: async () => 'alreadyOwned',
        listPurchases: async () => [{ state }],
      });

      expect(await billing.purchase()).toBe(state);
    }
  );

  test('succeeds when the store becomes unreachable after payment', async () => {
    const billing = createBilling({ listPurchases: rejectWithNetworkError });

    expect(await billing.purchase()).toBe('purchased');
  });
});

describe('isUnlocked', () => {
  test('is false without a purchase', async () => {
    expect(await createBilling({}).isUnlocked()).toBe(false);
  });

  test.each([
    [true, 'purchased'],
    [false, 'pending'],
  ] as const)('is %s for the state %s', async (expected, state) => {
    const billing = createBilling({ listPurchases: async () => [{ state }] });

    expect(await billing.isUnlocked()).toBe(expected);
  });

  test('rejects for an unverified purchase', async () => {
    const billing = createBilling({ listPurchases: async () => [{ state: 'unverified' }] });

    await expect(billing.isUnlocked()).rejects.toThrow('unverified');
  });

  test('rejects when the store is unreachable', async () => {
    const billing = createBilling({ listPurchases: rejectWithNetworkError });

    await expect(billing.isUnlocked()).rejects.toThrow('Network error');
  });

  test('does not prompt for sign-in', async () => {
    const syncPurchases = jest.fn();

    await createBilling({ syncPurchases }).isUnlocked();

    expect(syncPurchases).not.toHaveBeenCalled();
  });
});

test('restore finds a purchase that only a sync reveals', async () => {
  let isSynced = false;
  const billing = createBilling({
    async syncPurchases() {
      isSynced = true;
    },
    listPurchases: async () => (isSynced ? [{ state: 'purchased' }] : []),
  });

  expect(await billing.restore()).toBe(true);
});

describe('acknowledgement', () => {
  test.each(['purchase', 'restore', 'isUnlocked'] as const)(
    '%s acknowledges a paid purchase',
    async method => {
      const acknowledgePurchase = jest.fn();
      const billing = createBilling({
        acknowledgePurchase,
        listPurchases: async () => [UNACKNOWLEDGED_PURCHASE],
      });

      await billing[method]();

      expect(acknowledgePurchase.mock.calls).toEqual([['token-1']]);
    }
  );

  test.each([
    { state: 'pending', unacknowledgedToken: 'token-1' },
    { state: 'purchased', unacknowledgedToken: null },
  ] as const)('is skipped for %j', async purchase => {
    const acknowledgePurchase = jest.fn();
    const billing = createBilling({ acknowledgePurchase, listPurchases: async () => [purchase] });

    await billing.isUnlocked();

    expect(acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('a failure does not deny the unlock', async () => {
    const billing = createBilling({
      acknowledgePurchase: rejectWithNetworkError,
      listPurchases: async () => [UNACKNOWLEDGED_PURCHASE],
    });

    expect(await billing.isUnlocked()).toBe(true);
  });
});

test('subscribe reports store events until unsubscribed', () => {
  const listeners = new Set<() => void>();
  const billing = createBilling({
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  const handleChange = jest.fn();

  const unsubscribe = billing.subscribe(handleChange);
  listeners.forEach(listener => listener());
  unsubscribe();
  listeners.forEach(listener => listener());

  expect(handleChange).toHaveBeenCalledTimes(1);
});

describe('without the native module', () => {
  test.each(['getPrice', 'purchase', 'restore', 'isUnlocked'] as const)(
    '%s rejects as store unreachable',
    async method => {
      await expect(createStoreBilling(null)[method]()).rejects.toThrow('Store unreachable');
    }
  );

  test('subscribe returns an unsubscriber', () => {
    expect(createStoreBilling(null).subscribe(jest.fn())).not.toThrow();
  });
});
