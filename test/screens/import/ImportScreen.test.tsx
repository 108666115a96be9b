import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createLockedDevice } from '@test/support/createLockedDevice';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { failSql } from '@test/support/failSql';
import { pauseCopying } from '@test/support/pauseCopying';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, listStoredSaves } from '@test/support/testRows';
import { listStagedFiles, readFixture, setPickedFile } from '@test/support/transferFiles';
import { pressControl } from '@test/support/userActions';

const PACKAGE = readFixture('package-v1.zip');

async function openImport(device: TestDevice, content: Uint8Array | string = PACKAGE) {
  setPickedFile(device, content);
  await renderApp(device);
  await pressControl('Settings');
  await pressControl('Import package or bookmarks');
}

async function createDeviceWithTwoDuplicates() {
  const device = await createTestDevice();
  await insertTestSave(device, { url: 'https://example.com/borshch' });
  await insertTestSave(device, { url: 'https://example.com/dovetails' });
  return device;
}

test('the review counts new saves, duplicates and attachments', async () => {
  await openImport(await createDeviceWithTwoDuplicates());

  expect(await screen.findByLabelText('1 new save')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 duplicates')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 attachments')).toBeOnTheScreen();
});

test('a choice for one duplicate overrides the choice for all', async () => {
  await openImport(await createDeviceWithTwoDuplicates());

  await pressControl('Keep all');
  fireEvent.press(screen.getAllByRole('radio', { name: 'Merge' })[0]!);
  await pressControl('Import 3 saves');

  expect(await screen.findByLabelText('1 merged')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 new saves')).toBeOnTheScreen();
});

test('Cancel while the file is being read closes the screen', async () => {
  const device = await createTestDevice();
  const resumeCopying = pauseCopying(device);
  await openImport(device);
  await screen.findByText('Reading the file');

  await pressControl('Cancel');
  await resumeCopying();

  expect(await screen.findByRole('button', { name: 'Back up vault' })).toBeOnTheScreen();
});

test('closing the review deletes the extracted files', async () => {
  const device = await createTestDevice();
  await openImport(device);
  await screen.findByLabelText('3 new saves');

  await pressControl('Close');

  await waitFor(() => expect(listStagedFiles(device)).toEqual([]));
});

test.each(['Cancel', 'Close'])(
  '%s during the import returns to the review, with nothing stored',
  async name => {
    const device = await createTestDevice();
    await openImport(device);
    await screen.findByLabelText('3 new saves');
    const resumeCopying = pauseCopying(device);
    await pressControl('Import 3 saves');
    await screen.findByText('Adding attachments: 0 of 2');

    await pressControl(name);
    await resumeCopying();

    expect(await screen.findByText('Nothing is overwritten')).toBeOnTheScreen();
    expect(await listStoredSaves(device)).toEqual([]);
  }
);

test('a failed import says so, and can be retried', async () => {
  const device = await createTestDevice();
  await openImport(device);
  const restoreSql = await failSql(device, 'INSERT INTO moment');
  await pressControl('Import 3 saves');
  await screen.findByText('Nothing was imported');

  restoreSql();
  await pressControl('Try again');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
});

test('the review of a bookmark file reports repeated links and skipped rows', async () => {
  const csv = 'title,url\nDal,https://example.com/dal\nDal,https://example.com/dal/\nNaan,';

  await openImport(await createTestDevice(), csv);

  expect(await screen.findByText('1 repeated link in this file')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /skipped/i })).toBeOnTheScreen();
});

test('another file can be chosen after a refusal', async () => {
  const device = await createTestDevice();
  await openImport(device, 'A shopping list');
  await screen.findByText('This file can’t be imported');

  setPickedFile(device, PACKAGE, 'Dinner ideas.zip');
  await pressControl('Choose another file');

  expect(await screen.findByText('Dinner ideas.zip')).toBeOnTheScreen();
});

test('a backup is named as such, and leads to Restore', async () => {
  await openImport(await createTestDevice(), readFixture('backup-v1.zip'));
  await screen.findByText('This is a backup');

  await pressControl('Review this backup');

  expect(await screen.findByRole('button', { name: 'Replace my vault' })).toBeOnTheScreen();
});

test('a failure of the picker is reported', async () => {
  const device = await createTestDevice();
  device.pickers.pickDocuments = () => Promise.reject(new Error('Provider is unavailable'));

  await openImport(device);

  expect(await screen.findByText('The file couldn’t be opened. Try again.')).toBeOnTheScreen();
});

test('after the trial, Import opens the paywall instead of the picker', async () => {
  const device = await createLockedDevice();
  const pickDocuments = jest.spyOn(device.pickers, 'pickDocuments');

  await openImport(device);

  expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeOnTheScreen();
  expect(pickDocuments).not.toHaveBeenCalled();
});
