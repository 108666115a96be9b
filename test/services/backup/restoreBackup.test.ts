import { restoreBackup } from '@/services/backup/restoreBackup';
import { createTestDevice } from '@test/support/createTestDevice';
import { snapshotVault } from '@test/support/snapshotVault';
import { insertTestSave } from '@test/support/testRows';
import {
  cancelAtStage,
  createBackupBytes,
  ignoreProgress,
  readFixture,
  restoreContent,
  stageBackupContent,
} from '@test/support/transferFiles';

async function stageBackupOverSave() {
  const device = await createTestDevice();
  await insertTestSave(device, { attachments: [{}] });
  const backup = await stageBackupContent(device, readFixture('backup-v1.zip'));
  return { device, backup, oldVault: await snapshotVault(device) };
}

test('restoring on the device that made the backup keeps the attachment files', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { attachments: [{ name: 'first' }, { name: 'second' }] });
  const expectedVault = await snapshotVault(device);

  await restoreContent(device, await createBackupBytes(device));

  expect(await snapshotVault(device)).toEqual(expectedVault);
});

test('a restore is refused when its attachments do not fit beside the existing ones', async () => {
  const { device, backup } = await stageBackupOverSave();
  device.fileSystem.freeBytes = 10;

  await expect(restoreBackup(device, backup, ignoreProgress)).rejects.toMatchObject({
    reason: 'insufficientSpace',
  });
});

test.each(['attachments', 'saves', 'commit'] as const)(
  'a restore cancelled before %s leaves the old vault',
  async stage => {
    const { device, backup, oldVault } = await stageBackupOverSave();

    await expect(restoreBackup(device, backup, cancelAtStage(stage))).rejects.toThrow('cancelled');
    expect(await snapshotVault(device)).toEqual(oldVault);
  }
);

test('a cancelled restore can be started again with its attachments', async () => {
  const { device, backup } = await stageBackupOverSave();
  await Promise.allSettled([restoreBackup(device, backup, cancelAtStage('commit'))]);

  await restoreBackup(device, backup, ignoreProgress);

  expect((await snapshotVault(device)).fileCount).toBe(2);
});
