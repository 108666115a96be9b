import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createLockedVault,
  PAYWALL_TITLE,
  pressControls,
  renderLockedApp,
} from '@test/support/lockedApp';
import { restartApp } from '@test/support/renderApp';

test('check 9: 15 days after the first save, Edit opens the paywall while search and export work', async () => {
  const device = await renderLockedApp();

  await pressControls('Rye bread > Edit');
  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();

  await pressControls('Close > Back > Search');
  fireEvent.changeText(await screen.findByPlaceholderText('Notes, moments, titles'), 'starter');
  expect(await screen.findByText('Feed the starter')).toBeOnTheScreen();

  await pressControls('Back > Settings > Export all saves > Spreadsheet (CSV)');
  await waitFor(() => expect(device.shareMenu.sharedFiles).toMatchObject([{ mime: 'text/csv' }]));
});

test('check 11: Restore purchase on a new install after buying enables editing', async () => {
  const { billing } = await renderLockedApp();
  await pressControls('Settings > Unlock > Unlock for $9.99 > Continue');
  // A launch with a reachable store would unlock the new install without Restore purchase.
  billing.behavior = 'unreachable';
  await restartApp({ ...(await createLockedVault()), billing });
  await pressControls('Rye bread > Edit');
  billing.behavior = 'purchased';

  await pressControls('Restore purchase > Continue');

  expect(await screen.findByLabelText('Your title')).toHaveDisplayValue('Rye bread');
});
