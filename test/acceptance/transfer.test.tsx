import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { renderApp, restartApp } from '@test/support/renderApp';
import { insertTestSave } from '@test/support/testRows';
import { setPickedFile } from '@test/support/transferFiles';
import { pressControl } from '@test/support/userActions';

async function createDeviceWithSaves(titles: string[]) {
  const device = await createTestDevice({ layout: 'compact' });
  for (const personalTitle of titles) await insertTestSave(device, { personalTitle });
  return device;
}

test('check 10: a package of 3 saves, imported on a device that has 2 others, gives all 5', async () => {
  const sender = await createDeviceWithSaves(['Dal', 'Naan', 'Raita', 'Not shared']);
  const recipient = await createDeviceWithSaves(['Scales', 'Chords']);
  await renderApp(sender);
  fireEvent(await screen.findByRole('button', { name: 'Dal' }), 'longPress');
  await pressControl('Naan', 'checkbox');
  await pressControl('Raita', 'checkbox');
  await pressControl('More actions');
  await pressControl('Share package');
  await pressControl('Create package');
  await screen.findByText('Knackmark package, 3 saves.zip');

  setPickedFile(recipient, await sender.fileSystem.readBytes(sender.shareMenu.sharedFiles[0]!.uri));
  await restartApp(recipient);
  await pressControl('Settings');
  await pressControl('Import package or bookmarks');
  await pressControl('Import 3 saves');
  await pressControl('Open vault');

  expect(await screen.findByText('5 saves')).toBeOnTheScreen();
  for (const title of ['Dal', 'Naan', 'Raita', 'Scales', 'Chords']) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});
