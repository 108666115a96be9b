import { screen, waitFor } from '@testing-library/react-native';

import { MAX_ATTACHMENT_BYTES } from '@/constants/limits';
import { failSql } from '@test/support/failSql';
import { restartApp } from '@test/support/renderApp';
import { fillField, pressControl } from '@test/support/userActions';
import { writePickedFile } from '@test/support/writePickedFile';

import { openEditor, submitEditor } from './editorActions';

async function pickFromSource(sourceName: string) {
  await pressControl('Add attachment');
  await pressControl(sourceName);
}

async function waitForAttachment(name: string) {
  await screen.findByRole('button', { name: `Remove ${name}` });
  await screen.findByRole('button', { name: 'Done', disabled: false });
}

test.each([
  ['Choose photos', 'pickImages'],
  ['Take a photo', 'takePhoto'],
  ['Choose files', 'pickDocuments'],
] as const)('"%s" adds the picked files to the existing ones', async (sourceName, methodName) => {
  const device = await openEditor({ attachments: [{ name: 'Old.jpg' }] }, 'Add attachment');
  const files = [writePickedFile(device, 'Left.jpg'), writePickedFile(device, 'Right.jpg')];
  jest.spyOn(device.pickers, methodName).mockResolvedValue(files);

  await pressControl(sourceName);
  await waitForAttachment('Right.jpg');

  const { attachments } = await submitEditor(device);
  expect(attachments.map(({ name }) => name)).toEqual(['Old.jpg', 'Left.jpg', 'Right.jpg']);
});

test('an oversized file is named and the other file is kept', async () => {
  const device = await openEditor();
  device.pickers.pickedFiles = [
    writePickedFile(device, 'Class.mp4', MAX_ATTACHMENT_BYTES + 1),
    writePickedFile(device, 'Tab.pdf'),
  ];

  await pickFromSource('Choose files');

  expect(await screen.findByText('“Class.mp4” is over 25 MB.')).toBeOnTheScreen();
  expect(await screen.findByText('Tab.pdf')).toBeOnTheScreen();
});

test('a denied camera permission links to the system settings', async () => {
  const device = await openEditor();
  device.pickers.isCameraAllowed = false;

  await pickFromSource('Take a photo');
  await pressControl('Open settings');

  expect(device.linkOpener.settingsOpenCount).toBe(1);
});

test('a picker rejection is reported', async () => {
  const device = await openEditor();
  jest.spyOn(device.pickers, 'pickImages').mockRejectedValue(new Error('Picker unavailable'));

  await pickFromSource('Choose photos');

  expect(await screen.findByText('Nothing was added')).toBeOnTheScreen();
});

test('Done is disabled while files are being added', async () => {
  const device = await openEditor();
  jest.spyOn(device.pickers, 'pickImages').mockReturnValue(new Promise(() => undefined));

  await pickFromSource('Choose photos');

  await screen.findByText('Adding…');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a discarded edit leaves no file in the app’s storage', async () => {
  const device = await openEditor();
  const file = writePickedFile(device, 'Tab.pdf');
  device.pickers.pickedFiles = [file];
  await pickFromSource('Choose files');
  await waitForAttachment('Tab.pdf');

  await pressControl('Cancel');
  await pressControl('Discard');

  await waitFor(() => expect([...device.fileSystem.files.keys()]).toEqual([file.uri]));
});

test('a failed save keeps the text and the picked file for a retry', async () => {
  const device = await openEditor();
  device.pickers.pickedFiles = [writePickedFile(device, 'Tab.pdf')];
  await fillField('Note', 'Slow enough');
  await pickFromSource('Choose files');
  await waitForAttachment('Tab.pdf');
  const restoreSql = await failSql(device, 'INTO attachment');

  await pressControl('Done');
  await screen.findByText(/That change wasn’t saved/);
  await screen.findByRole('button', { name: 'Done', disabled: false });
  restoreSql();

  expect(await submitEditor(device)).toMatchObject({
    note: 'Slow enough',
    attachments: [{ name: 'Tab.pdf' }],
  });
});

test('a removed attachment is deleted with its file', async () => {
  const device = await openEditor({ attachments: [{ name: 'Old.jpg' }] });

  await pressControl('Remove Old.jpg');

  expect((await submitEditor(device)).attachments).toEqual([]);
  expect(device.fileSystem.files.size).toBe(0);
});

test('a missing file shows "File unavailable"', async () => {
  const device = await openEditor({ attachments: [{ name: 'Old.jpg' }] });
  device.fileSystem.files.clear();

  await restartApp(device);
  await pressControl('Travis picking');

  expect(await screen.findByText('File unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Old.jpg' })).toBeNull();
});
