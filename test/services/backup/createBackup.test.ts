import { createBackup } from '@/services/backup/createBackup';
import { createTestDevice } from '@test/support/createTestDevice';
import { insertTestSave } from '@test/support/testRows';
import { cancelAtStage, ignoreProgress, listStagedFiles } from '@test/support/transferFiles';

async function createDeviceWithSave() {
  const device = await createTestDevice();
  await insertTestSave(device, { attachments: [{ bytes: 10_000 }] });
  return device;
}

test('a backup is named with its date, and is the only file left in staging', async () => {
  const device = await createDeviceWithSave();

  const file = await createBackup(device, 'Knackmark backup', ignoreProgress);

  expect(file.name).toBe('Knackmark backup 2027-03-15.zip');
  expect(listStagedFiles(device)).toEqual([file.uri]);
});

test('an archive that cannot be read back is not offered', async () => {
  const device = await createDeviceWithSave();
  const { fileSystem, zipArchiver } = device;
  const { zipDirectory } = zipArchiver;
  zipArchiver.zipDirectory = async (directoryUri, archiveUri) => {
    await fileSystem.deleteDirectory(`${directoryUri}/attachments`);
    await zipDirectory(directoryUri, archiveUri);
  };

  await expect(createBackup(device, 'Backup', ignoreProgress)).rejects.toMatchObject({
    reason: 'unreadable',
  });
  expect(listStagedFiles(device)).toEqual([]);
});

test('a backup is refused unless both its content and its archive fit in the free space', async () => {
  const device = await createDeviceWithSave();
  device.fileSystem.freeBytes = 15_000;

  await expect(createBackup(device, 'Backup', ignoreProgress)).rejects.toMatchObject({
    reason: 'insufficientSpace',
  });
});

test.each(['attachments', 'archive', 'verification'] as const)(
  'a backup cancelled before %s leaves no staged file',
  async stage => {
    const device = await createDeviceWithSave();

    await expect(createBackup(device, 'Backup', cancelAtStage(stage))).rejects.toThrow('cancelled');
    expect(listStagedFiles(device)).toEqual([]);
  }
);
