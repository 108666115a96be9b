import { commitWithFiles } from '@/services/attachments/commitWithFiles';
import { deleteSaves } from '@/services/saves/deleteSaves';
import { startServices } from '@/services/startup/startServices';
import { createTestDevice } from '@test/support/createTestDevice';
import { insertTestSave } from '@test/support/testRows';

test('new files are removed when the transaction fails', async () => {
  const device = await createTestDevice();
  const newFile = {
    localPath: 'attachments/new.txt',
    writeFile: uri => device.fileSystem.writeText(uri, 'tab'),
  };

  const result = commitWithFiles(device, [newFile], () => Promise.reject(new Error('SQLITE_FULL')));

  await expect(result).rejects.toThrow('SQLITE_FULL');
  expect([...device.fileSystem.files.keys()]).toEqual([]);
});

test('a file that could not be unlinked is removed at the next launch, and no other', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { attachments: [{ localPath: 'attachments/kept.jpg' }] });
  const deletedSave = await insertTestSave(device, { attachments: [{}] });
  jest.spyOn(device.fileSystem, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));
  await deleteSaves(device, [deletedSave.id]);

  await startServices(device);

  expect([...device.fileSystem.files.keys()]).toEqual(['file:///documents/attachments/kept.jpg']);
});
