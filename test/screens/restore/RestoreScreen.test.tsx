import { screen } from '@testing-library/react-native';

import { APP_STATE_STORAGE_KEY } from '@/store/appStateStore';
import { createLockedDevice } from '@test/support/createLockedDevice';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, listStoredSaves } from '@test/support/testRows';
import { readFixture, setManifestValue, setPickedFile } from '@test/support/transferFiles';
import { fillField, pressControl } from '@test/support/userActions';

const BACKUP = readFixture('backup-v1.zip');
const PROMPT = 'Type “RESTORE” to confirm';

async function pickBackup(device: TestDevice, content: Uint8Array) {
  setPickedFile(device, content);
  await pressControl('Settings');
  await pressControl('Restore from backup');
}

async function openRestoreOverSave(content: Uint8Array = BACKUP) {
  const device = await createTestDevice();
  const save = await insertTestSave(device);
  await renderApp(device);
  await pickBackup(device, content);
  return { device, save };
}

async function confirmRestore() {
  await fillField(PROMPT, 'restore ');
  await pressControl('Replace my vault');
  await screen.findByText('Your vault is restored');
}

test('the review shows what the backup holds and what it replaces', async () => {
  await openRestoreOverSave();

  expect(await screen.findByLabelText('3 saves')).toBeOnTheScreen();
  expect(screen.getByText(/^1 save on this phone will be removed/)).toBeOnTheScreen();
});

test('the vault cannot be replaced until the whole word is typed', async () => {
  await openRestoreOverSave();

  await fillField(PROMPT, 'RESTOR');

  expect(screen.getByRole('button', { name: 'Replace my vault' })).toBeDisabled();
});

test('the vault can be backed up first, and the restore then continues', async () => {
  const { device } = await openRestoreOverSave();

  await pressControl('Back up this vault first');
  await pressControl('Create backup');
  await pressControl('Done');
  await confirmRestore();

  expect(device.shareMenu.sharedFiles).toHaveLength(1);
  expect(await listStoredSaves(device)).toHaveLength(3);
});

test('closing the summary shows the restored Vault without its earlier filters', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { personalTitle: 'Replaced', favourite: true });
  await renderApp(device);
  await pressControl('Favourites');
  await pickBackup(device, BACKUP);
  await confirmRestore();

  await pressControl('Close');

  expect(await screen.findByText('Борщ 🍲')).toBeOnTheScreen();
  expect(screen.queryByText('Replaced')).toBeNull();
});

test('a restore works after the trial, and a file cannot change AppState', async () => {
  const device = await createLockedDevice();
  await renderApp(device);
  const expectedState = await device.keyValueStorage.getItem(APP_STATE_STORAGE_KEY);
  await pickBackup(
    device,
    setManifestValue(BACKUP, 'appState', { unlocked: true, firstSaveAt: null })
  );

  await confirmRestore();

  expect(await device.keyValueStorage.getItem(APP_STATE_STORAGE_KEY)).toBe(expectedState);
});

test.each([
  ['a corrupt file', 'Backup can’t be read', BACKUP.slice(0, 500)],
  ['a newer version', 'Update Knackmark first', setManifestValue(BACKUP, 'version', 2)],
  ['a package', 'This is a package', readFixture('package-v1.zip')],
])('%s shows "%s" and changes nothing', async (_, expectedTitle, content) => {
  const { device, save } = await openRestoreOverSave(content);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(await listStoredSaves(device)).toEqual([save]);
});
