import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { renderApp, restartApp } from '@test/support/renderApp';
import { insertTestSave } from '@test/support/testRows';
import { pressControl } from '@test/support/userActions';

test('check 12: Ukrainian and the compact layout apply at once and persist after a restart', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { personalTitle: 'Rye bread', note: 'Shown on cards only' });
  await renderApp(device);
  await screen.findByText('Shown on cards only');
  await pressControl('Settings');

  await pressControl('Language');
  await pressControl('Українська', 'radio');
  await pressControl('Стисло', 'radio');
  await pressControl('Назад');

  expect(await screen.findByText('1 запис')).toBeOnTheScreen();
  expect(screen.queryByText('Shown on cards only')).not.toBeOnTheScreen();

  await restartApp(device);

  expect(await screen.findByText('Rye bread')).toBeOnTheScreen();
  expect(screen.getByText('1 запис')).toBeOnTheScreen();
  expect(screen.queryByText('Shown on cards only')).not.toBeOnTheScreen();
});
