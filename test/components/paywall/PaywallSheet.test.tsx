import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLockedDevice } from '@test/support/createLockedDevice';
import { createTestDevice, TEST_START_TIME, type TestDevice } from '@test/support/createTestDevice';
import { renderApp, restartApp } from '@test/support/renderApp';
import { listStoredSaves } from '@test/support/testRows';
import { fillField, pasteText, pressControl, shareText } from '@test/support/userActions';

const SHARED_URL = 'https://example.com/dal';
const UNLOCK_LABEL = 'Unlock for $9.99';

async function openPaywallByShare(device: TestDevice) {
  await renderApp(device);
  await shareText(device, SHARED_URL);
  await screen.findByText('Keep adding to your vault');
}

/** Keeps the next call of `method` unsettled until the returned function resolves it. */
function deferBillingCall(device: TestDevice, method: 'getPrice' | 'purchase' | 'isUnlocked') {
  let resolveCall: (value: unknown) => void;
  const promise = new Promise(resolve => {
    resolveCall = resolve;
  });
  const spy: jest.SpyInstance = jest.spyOn(device.billing, method);
  spy.mockReturnValueOnce(promise);
  return (value: string | boolean) => act(async () => resolveCall(value));
}

describe('states', () => {
  test('the purchase button waits for the price of the store', async () => {
    const device = await createLockedDevice();
    const resolvePrice = deferBillingCall(device, 'getPrice');
    await openPaywallByShare(device);
    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled();

    await resolvePrice('399,00 ₴');

    expect(await screen.findByRole('button', { name: 'Unlock for 399,00 ₴' })).toBeEnabled();
  });

  test('a running purchase disables every button', async () => {
    const device = await createLockedDevice();
    const resolvePurchase = deferBillingCall(device, 'purchase');
    await openPaywallByShare(device);

    await pressControl(UNLOCK_LABEL);

    expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
    await resolvePurchase('cancelled');
  });

  test.each([
    ['pending', UNLOCK_LABEL, 'Waiting for approval'],
    ['cancelled', UNLOCK_LABEL, 'Purchase cancelled'],
    ['failed', UNLOCK_LABEL, 'The purchase didn’t go through'],
    ['unreachable', UNLOCK_LABEL, 'The store can’t be reached'],
    ['unreachable', 'Restore purchase', 'The store can’t be reached'],
    ['purchased', 'Restore purchase', 'No purchase to restore'],
  ] as const)(
    'with store behavior %s, "%s" shows "%s" and keeps the lock',
    async (behavior, buttonLabel, expectedNotice) => {
      const device = await createLockedDevice();
      await openPaywallByShare(device);
      await screen.findByText(UNLOCK_LABEL);
      device.billing.behavior = behavior;

      await pressControl(buttonLabel);

      expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: UNLOCK_LABEL })).toBeEnabled();
    }
  );

  test('a retry loads the price once the store is reachable', async () => {
    const device = await createLockedDevice();
    device.billing.behavior = 'unreachable';
    await openPaywallByShare(device);
    await screen.findByText('The store can’t be reached');
    device.billing.behavior = 'purchased';

    await pressControl('Try again');

    expect(await screen.findByText(UNLOCK_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText('The store can’t be reached')).not.toBeOnTheScreen();
  });
});

describe('the blocked action', () => {
  test('a shared link opens after a pending purchase is approved', async () => {
    const device = await createLockedDevice();
    device.billing.behavior = 'pending';
    await openPaywallByShare(device);
    await pressControl(UNLOCK_LABEL);
    await screen.findByText('Waiting for approval');

    await act(() => device.billing.setOwnsUnlock(true));
    await pressControl('Continue');

    expect(await screen.findByLabelText('Link')).toHaveDisplayValue(SHARED_URL);
  });

  test('a form that was open when the trial ended is saved after the purchase', async () => {
    const device = await createTestDevice({ firstSaveAt: TEST_START_TIME });
    await renderApp(device);
    await pasteText(device, SHARED_URL);
    await fillField('Note', 'Half typed');
    device.clock.offsetDays = 15;
    await pressControl('Save to vault');

    await pressControl(UNLOCK_LABEL);
    await pressControl('Continue');

    await screen.findByRole('button', { name: 'Edit' });
    expect(await listStoredSaves(device)).toMatchObject([{ url: SHARED_URL, note: 'Half typed' }]);
  });

  test('runs once, despite a repeated store event and a double tap', async () => {
    const device = await createLockedDevice();
    const pickDocuments = jest.spyOn(device.pickers, 'pickDocuments');
    await renderApp(device);
    await pressControl('Bring your bookmarks');
    await pressControl(UNLOCK_LABEL);
    await act(() => device.billing.setOwnsUnlock(true));
    const continueButton = await screen.findByRole('button', { name: 'Continue' });

    await act(async () => {
      fireEvent.press(continueButton);
      fireEvent.press(continueButton);
    });

    expect(pickDocuments).toHaveBeenCalledTimes(1);
  });

  test('is discarded when the paywall closes without a purchase', async () => {
    const device = await createLockedDevice();
    await openPaywallByShare(device);
    await pressControl('Close');

    await pressControl('Settings');
    await pressControl('Unlock');
    await pressControl(UNLOCK_LABEL);
    await pressControl('Continue');

    expect(await screen.findByText('Knackmark is unlocked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Link')).not.toBeOnTheScreen();
  });
});

describe('entitlement sync', () => {
  async function purchaseFromSettings(device: TestDevice) {
    await renderApp(device);
    await pressControl('Settings');
    await pressControl('Unlock');
    await pressControl(UNLOCK_LABEL);
    await pressControl('Continue');
    await screen.findByText('Knackmark is unlocked');
  }

  test('a launch unlocks the app when the store account owns the unlock', async () => {
    const device = await createLockedDevice();
    await device.billing.setOwnsUnlock(true);

    await renderApp(device);
    await pressControl('Settings');

    expect(await screen.findByText('Knackmark is unlocked')).toBeOnTheScreen();
  });

  test('an unlocked app stays unlocked when the store is unreachable at launch', async () => {
    const device = await createLockedDevice();
    await purchaseFromSettings(device);
    device.billing.behavior = 'unreachable';

    await restartApp(device);
    await pressControl('Settings');

    expect(await screen.findByText('Knackmark is unlocked')).toBeOnTheScreen();
  });

  test('a refund locks the app', async () => {
    const device = await createLockedDevice();
    await purchaseFromSettings(device);

    await act(() => device.billing.setOwnsUnlock(false));

    expect(await screen.findByText('Your trial has ended')).toBeOnTheScreen();
  });

  test('a stale launch answer does not undo a newer purchase', async () => {
    const device = await createLockedDevice();
    const resolveLaunchQuery = deferBillingCall(device, 'isUnlocked');
    await purchaseFromSettings(device);

    await resolveLaunchQuery(false);

    expect(screen.getByText('Knackmark is unlocked')).toBeOnTheScreen();
  });
});
