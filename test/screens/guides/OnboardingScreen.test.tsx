import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { renderApp, restartApp } from '@test/support/renderApp';
import { pressControl, shareText } from '@test/support/userActions';

const SHARED_URL = 'https://example.com/dal';

const createFreshInstall = () => createTestDevice({ hasSeenOnboarding: false });

async function advanceToLastTip() {
  for (const tipNumber of [2, 3, 4]) {
    await pressControl('Next');
    await screen.findByLabelText(`Tip ${tipNumber} of 4`);
  }
}

test('the first tip mentions the trial', async () => {
  await renderApp(await createFreshInstall());

  expect(await screen.findByText('Save it from any app')).toBeOnTheScreen();
  expect(screen.getByText(/Free for 14 days from your first save/)).toBeOnTheScreen();
});

test('the last tip leads to the Vault', async () => {
  await renderApp(await createFreshInstall());
  await advanceToLastTip();
  expect(await screen.findByText('Turn saves into skills')).toBeOnTheScreen();

  await pressControl('Get started');

  expect(await screen.findByText('Paste or share a link')).toBeOnTheScreen();
});

test('skipped tips do not return after a restart', async () => {
  const device = await createFreshInstall();
  await renderApp(device);

  await pressControl('Skip');
  await restartApp(device);

  expect(await screen.findByText('Paste or share a link')).toBeOnTheScreen();
});

test('a launch share opens once the tips are finished', async () => {
  const device = await createFreshInstall();
  device.sendShare(SHARED_URL);
  await renderApp(device);
  await advanceToLastTip();

  await pressControl('Get started');

  expect(await screen.findByLabelText('Link')).toHaveDisplayValue(SHARED_URL);
});

test('a share during the tips is queued until they are skipped', async () => {
  const device = await createFreshInstall();
  await renderApp(device);
  await pressControl('Next');
  await screen.findByLabelText('Tip 2 of 4');
  await shareText(device, SHARED_URL);
  expect(await screen.findByText(/Link received/)).toBeOnTheScreen();

  await pressControl('Skip');

  expect(await screen.findByLabelText('Link')).toHaveDisplayValue(SHARED_URL);
});

test('the first launch follows the language of the device', async () => {
  const device = await createFreshInstall();
  device.systemUi.languageCodes = ['pl', 'de'];

  await renderApp(device);

  expect(screen.getByRole('button', { name: 'Überspringen' })).toBeOnTheScreen();
});
