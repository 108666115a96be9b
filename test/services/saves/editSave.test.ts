import { stageAttachments } from '@/services/attachments/stageAttachments';
import { editSave } from '@/services/saves/editSave';
import { createTestDevice } from '@test/support/createTestDevice';
import { failSql } from '@test/support/failSql';
import { insertTestSave, listStoredSaves } from '@test/support/testRows';
import { writePickedFile } from '@test/support/writePickedFile';

const OLD_FILE_URI = 'file:///documents/attachments/old.jpg';

/** Builds an edit that changes the note and replaces the save's only attachment. */
async function prepareEdit() {
  const device = await createTestDevice();
  const save = await insertTestSave(device, {
    attachments: [{ localPath: 'attachments/old.jpg' }],
  });
  const files = [writePickedFile(device, 'Tab.pdf'), writePickedFile(device, 'Scan.pdf', 500)];
  const { attachments } = await stageAttachments(device, save.id, files);

  return {
    device,
    save,
    edit: { saveId: save.id, changes: { note: 'Edited', attachments } },
    listStoredFiles: () => device.fileSystem.listFileUris(device.fileSystem.documentDirectory),
  };
}

test('stores new attachment files and deletes removed ones', async () => {
  const { device, edit, listStoredFiles } = await prepareEdit();

  await editSave(device, edit);

  const [storedSave] = await listStoredSaves(device);
  expect(storedSave!.attachments).toMatchObject([{ name: 'Tab.pdf' }, { name: 'Scan.pdf' }]);
  expect(listStoredFiles()).toEqual(
    storedSave!.attachments.map(({ localPath }) => `file:///documents/${localPath}`)
  );
});

test('a full disk changes no row and leaves no file', async () => {
  const { device, save, edit, listStoredFiles } = await prepareEdit();
  device.fileSystem.freeBytes = 100;

  await expect(editSave(device, edit)).rejects.toThrow('No space left');

  expect(await listStoredSaves(device)).toEqual([save]);
  expect(listStoredFiles()).toEqual([OLD_FILE_URI]);
});

test('a failed statement changes no row and leaves no file', async () => {
  const { device, save, edit, listStoredFiles } = await prepareEdit();
  await failSql(device, 'DELETE FROM saveTopic');

  await expect(editSave(device, edit)).rejects.toThrow('SQLITE_IOERR');

  expect(await listStoredSaves(device)).toEqual([save]);
  expect(listStoredFiles()).toEqual([OLD_FILE_URI]);
});

test('keeps the fields that the changes omit', async () => {
  const { device, save, listStoredFiles } = await prepareEdit();

  await editSave(device, { saveId: save.id, changes: { note: 'Edited' } });

  expect(await listStoredSaves(device)).toEqual([
    { ...save, note: 'Edited', updatedAt: expect.any(Number) },
  ]);
  expect(listStoredFiles()).toEqual([OLD_FILE_URI]);
});

test('rejects an unknown saveId', async () => {
  const device = await createTestDevice();

  await expect(editSave(device, { saveId: 'unknown', changes: {} })).rejects.toThrow(
    'No save exists with saveId unknown'
  );
});
