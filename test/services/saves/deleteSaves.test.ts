import { insertRows } from '@/database/rows';
import { deleteSaves } from '@/services/saves/deleteSaves';
import { createTestDevice } from '@test/support/createTestDevice';
import { insertTestSave, insertTestTryList } from '@test/support/testRows';

async function deleteSaveWithContext() {
  const device = await createTestDevice();
  const { id: saveId } = await insertTestSave(device, { moments: [{}], attachments: [{}] });
  await insertTestTryList(device, {}, [{ saveId }]);
  await insertRows(device.database, 'openEvent', [
    { id: 'event', saveId, momentId: null, openedAt: 1 },
  ]);
  await deleteSaves(device, [saveId]);
  return device;
}

test.each(['save', 'moment', 'attachment', 'tryEntry', 'openEvent', 'saveSearch'])(
  'deleteSaves leaves no row in %s',
  async table => {
    const { database } = await deleteSaveWithContext();

    expect(await database.selectAll(`SELECT * FROM ${table}`)).toEqual([]);
  }
);

test('deleteSaves leaves no file', async () => {
  const { fileSystem } = await deleteSaveWithContext();

  expect([...fileSystem.files.keys()]).toEqual([]);
});
