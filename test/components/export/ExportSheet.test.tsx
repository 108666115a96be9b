import { fireEventAsync, screen } from '@testing-library/react-native';

import { createLockedDevice } from '@test/support/createLockedDevice';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave } from '@test/support/testRows';
import { pressControl } from '@test/support/userActions';

async function openExportOfAllSaves(device: TestDevice) {
  await renderApp(device);
  await pressControl('Settings');
  await pressControl('Export all saves');
}

async function readSharedText({ fileSystem, shareMenu }: TestDevice) {
  await screen.findByRole('button', { name: 'Share again', disabled: false });
  return fileSystem.readText(shareMenu.sharedFiles[0]!.uri);
}

test('counts archived saves in an export of the whole vault', async () => {
  const device = await createTestDevice();
  await insertTestSave(device);
  await insertTestSave(device, { archived: true });

  await openExportOfAllSaves(device);

  expect(await screen.findByText('Export 2 saves')).toBeOnTheScreen();
  expect(screen.getByText('Includes 1 archived save')).toBeOnTheScreen();
});

test('offers no format for an empty vault', async () => {
  await openExportOfAllSaves(await createTestDevice());

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  expect(screen.queryByText('Notes (Markdown)')).not.toBeOnTheScreen();
});

test('shares the file after the trial has ended', async () => {
  const device = await createLockedDevice();
  await insertTestSave(device, { personalTitle: 'Rye' });
  await openExportOfAllSaves(device);

  await pressControl('Notes (Markdown)');

  expect(await readSharedText(device)).toContain('## [Rye]');
});

test('exports the selected saves only', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { personalTitle: 'Rye' });
  await insertTestSave(device, { personalTitle: 'Dal' });
  await renderApp(device);
  await fireEventAsync(await screen.findByRole('button', { name: 'Rye' }), 'longPress');
  await pressControl('More actions');
  await pressControl('Export');

  await pressControl('Bookmarks (HTML)');

  const text = await readSharedText(device);
  expect(text).toContain('>Rye</A>');
  expect(text).not.toContain('>Dal</A>');
});

test('repeats a failed export in the same format', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { personalTitle: 'Rye' });
  await openExportOfAllSaves(device);
  device.fileSystem.freeBytes = 0;
  await pressControl('Spreadsheet (CSV)');
  await screen.findByText('The file wasn’t created');
  device.fileSystem.freeBytes = 10_000;

  await pressControl('Try again');

  expect(await readSharedText(device)).toContain('"Rye",');
});
