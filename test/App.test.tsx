import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave } from '@test/support/testRows';
import { pressControl } from '@test/support/userActions';

async function createDeviceWithFailingDatabase() {
  const device = await createTestDevice();
  await insertTestSave(device, { personalTitle: 'Rye bread' });
  jest
    .spyOn(device.sqlDriver, 'openConnection')
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  return device;
}

test('a database that does not open shows an error, and a retry finds the vault whole', async () => {
  await renderApp(await createDeviceWithFailingDatabase());
  expect(screen.getByText('Your vault didn’t open')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(await screen.findByText('Rye bread')).toBeOnTheScreen();
});

test('a launch share survives a failed start-up', async () => {
  const device = await createDeviceWithFailingDatabase();
  device.sendShare('https://example.com/dal');
  await renderApp(device);

  await pressControl('Try again');

  expect(await screen.findByLabelText('Link')).toHaveDisplayValue('https://example.com/dal');
});

test('launching does not read the clipboard', async () => {
  const device = await createTestDevice();
  const readText = jest.spyOn(device.clipboard, 'readText');

  await renderApp(device);

  expect(readText).not.toHaveBeenCalled();
});
