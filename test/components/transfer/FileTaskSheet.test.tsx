import { fireEvent, screen } from '@testing-library/react-native';

import { createLockedDevice } from '@test/support/createLockedDevice';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { pauseCopying } from '@test/support/pauseCopying';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave } from '@test/support/testRows';
import { pressControl } from '@test/support/userActions';

async function openBackupSheet(device: TestDevice) {
  await insertTestSave(device, { attachments: [{}] });
  await renderApp(device);
  await pressControl('Settings');
  await pressControl('Back up vault');
  await screen.findByLabelText('1 attachment');
}

test('a backup is shared after the trial too, and Settings shows its date', async () => {
  const device = await createLockedDevice();
  await openBackupSheet(device);

  await pressControl('Create backup');
  await pressControl('Done');

  expect(device.shareMenu.sharedFiles).toMatchObject([{ mime: 'application/zip' }]);
  expect(await screen.findByText('Last backup made 30 March')).toBeOnTheScreen();
});

test('the summary reports an attachment whose file is missing', async () => {
  const device = await createTestDevice();
  await openBackupSheet(device);
  device.fileSystem.files.clear();

  await pressControl('Create backup');

  expect(await screen.findByText('1 attachment has no file')).toBeOnTheScreen();
});

test('Cancel returns to the review, and nothing is shared', async () => {
  const device = await createTestDevice();
  await openBackupSheet(device);
  const resumeCopying = pauseCopying(device);
  await pressControl('Create backup');
  await screen.findByText('Adding attachments: 0 of 1');

  await pressControl('Cancel');
  await resumeCopying();

  expect(await screen.findByLabelText('1 attachment')).toBeOnTheScreen();
  expect(device.shareMenu.sharedFiles).toEqual([]);
});

test('a full disk is reported, and the backup can be retried', async () => {
  const device = await createTestDevice();
  await openBackupSheet(device);
  jest.spyOn(device.fileSystem, 'getFreeBytes').mockResolvedValueOnce(0);
  await pressControl('Create backup');
  await screen.findByText(/^Free up some space/);

  await pressControl('Try again');

  expect(await screen.findByText('Your backup is ready')).toBeOnTheScreen();
});

test('a share menu that fails to open is reported, and "Share again" reopens it', async () => {
  const device = await createTestDevice();
  await openBackupSheet(device);
  jest.spyOn(device.shareMenu, 'shareFile').mockRejectedValueOnce(new Error('No activity'));
  await pressControl('Create backup');
  await screen.findByText('The share menu didn’t open. Try again.');

  await pressControl('Share again');

  expect(device.shareMenu.sharedFiles).toHaveLength(1);
});

test('a package is shared after the trial too, and Done ends the selection', async () => {
  const device = await createLockedDevice();
  await insertTestSave(device, { personalTitle: 'Best dal' });
  await renderApp(device);
  fireEvent(await screen.findByRole('button', { name: 'Best dal' }), 'longPress');
  await pressControl('More actions');
  await pressControl('Share package');

  await pressControl('Create package');
  await pressControl('Done');

  expect(device.shareMenu.sharedFiles).toHaveLength(1);
  expect(await screen.findByRole('button', { name: 'Paste link' })).toBeOnTheScreen();
});
