import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import { createPackage } from '@/services/packages/createPackage';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { insertTestSave, insertTestTopic, insertTestTryList } from '@test/support/testRows';
import {
  createPackageBytes,
  ignoreProgress,
  readManifestText,
  stageImportContent,
} from '@test/support/transferFiles';

function createNamedPackage(device: TestDevice, saveIds: string[]) {
  return createPackage(device, { saveIds, groupName: 'Two saves' }, ignoreProgress);
}

test('a package of one save is named after it', async () => {
  const device = await createTestDevice();
  const save = await insertTestSave(device, { personalTitle: 'Best dal' });

  expect(await createNamedPackage(device, [save.id])).toMatchObject({
    name: 'Best dal.zip',
    mime: 'application/zip',
  });
});

test('a package of several saves has the group name', async () => {
  const device = await createTestDevice();
  const saveIds = [(await insertTestSave(device)).id, (await insertTestSave(device)).id];

  expect(await createNamedPackage(device, saveIds)).toMatchObject({ name: 'Two saves.zip' });
});

test('a package holds nothing of other saves, other Topics or Try Lists', async () => {
  const device = await createTestDevice();
  const save = await insertTestSave(device, { note: 'Shared note' });
  await insertTestSave(device, { note: 'Private note' });
  await insertTestTopic(device, 'Private topic');
  await insertTestTryList(device, { name: 'Private list' }, [
    { saveId: save.id, resultNote: 'Private result' },
  ]);

  const manifestText = readManifestText(await createPackageBytes(device, [save]));

  expect(manifestText).toContain('Shared note');
  expect(manifestText).not.toContain('Private');
});

test('an attachment without a file is counted and left out', async () => {
  const device = await createTestDevice();
  const { fileSystem } = device;
  const save = await insertTestSave(device, { attachments: [{ name: 'lost' }, { name: 'kept' }] });
  await fileSystem.deleteFile(getAttachmentUri(fileSystem, save.attachments[0]!.localPath));

  const file = await createNamedPackage(device, [save.id]);

  const { saves } = await stageImportContent(device, await fileSystem.readBytes(file.uri));
  expect(file.missingAttachmentCount).toBe(1);
  expect(saves).toMatchObject([{ attachments: [{ name: 'kept' }] }]);
});
