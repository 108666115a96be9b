import { screen } from '@testing-library/react-native';

import { createTestDevice, TEST_START_TIME, type TestDevice } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userActions';

// A native build embeds the app configuration; Jest has none.
jest.mock('expo-constants', () => {
  const actualModule = jest.requireActual('expo-constants');
  const constants = { ...actualModule.default, expoConfig: { version: '2.3.4' } };
  return { ...actualModule, __esModule: true, default: constants };
});

async function openSettings(device: TestDevice) {
  await renderApp(device);
  await pressControl('Settings');
}

test('the dark appearance reaches the native interface', async () => {
  const device = await createTestDevice();
  const applyTheme = jest.spyOn(device.systemUi, 'applyTheme');
  await openSettings(device);

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(applyTheme).toHaveBeenLastCalledWith('dark', '#0F1522');
});

test.each([
  ['14-day free trial', {}, 0],
  ['9 days left in your trial', { firstSaveAt: TEST_START_TIME }, 5],
  ['1 day left in your trial', { firstSaveAt: TEST_START_TIME }, 13.5],
  ['Your trial has ended', { firstSaveAt: TEST_START_TIME }, 15],
])('the trial card reads "%s"', async (expectedTitle, appState, offsetDays) => {
  const device = await createTestDevice(appState);
  device.clock.offsetDays = offsetDays;

  await openSettings(device);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('the trial card sells the unlock during the trial', async () => {
  await openSettings(await createTestDevice({ firstSaveAt: TEST_START_TIME }));
  await pressControl('Unlock');
  expect(await screen.findByText(/Your trial has 14 days left/)).toBeOnTheScreen();

  await pressControl('Unlock for $9.99');
  await pressControl('Continue');

  expect(await screen.findByText('Knackmark is unlocked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unlock' })).not.toBeOnTheScreen();
});

test.each([
  ['No purchase to restore', 'purchased'],
  ['The store can’t be reached', 'unreachable'],
] as const)('Restore purchase reports "%s"', async (expectedText, behavior) => {
  const device = await createTestDevice();
  device.billing.behavior = behavior;
  await openSettings(device);

  await pressControl('Restore purchase');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the backup row shows the date of the last backup', async () => {
  await openSettings(await createTestDevice({ lastBackupAt: new Date(2027, 0, 2).getTime() }));

  expect(await screen.findByText('Last backup made 2 January')).toBeOnTheScreen();
});

test('the tips reopen from Settings and close back to it', async () => {
  await openSettings(await createTestDevice());

  await pressControl('Guides and tips');
  expect(await screen.findByText('Save it from any app')).toBeOnTheScreen();
  await pressControl('Close');

  expect(await screen.findByText('Look and language')).toBeOnTheScreen();
});

test('an FAQ question expands to its answer', async () => {
  await openSettings(await createTestDevice());
  await pressControl('FAQ');
  expect(screen.queryByText(/tap “Back up vault”/)).not.toBeOnTheScreen();

  await pressControl('How do I move to a new phone?');

  expect(screen.getByText(/tap “Back up vault”/)).toBeOnTheScreen();
});

test('About shows the version and the font licence', async () => {
  await openSettings(await createTestDevice());

  await pressControl('About');
  await pressControl('Inter typeface');

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
  expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});
