import { openDatabase } from '@/database/openDatabase';
import { findOrCreateTopic, listTopics } from '@/database/topicRepository';
import { createTestDevice } from '@test/support/createTestDevice';
import { insertTestTopic } from '@test/support/testRows';

function runFailingTransaction({ database, generateId }) {
  return database.runInTransaction(async transaction => {
    await findOrCreateTopic(transaction, 'Guitar', generateId);
    throw new Error('Expected failure');
  });
}

test('a failed transaction is rolled back and rejects with its own error', async () => {
  const device = await createTestDevice();

  await expect(runFailingTransaction(device)).rejects.toThrow('Expected failure');

  expect(await listTopics(device.database)).toEqual([]);
});

test('a statement that overlaps a failing transaction is not rolled back with it', async () => {
  const device = await createTestDevice();

  await Promise.allSettled([runFailingTransaction(device), insertTestTopic(device, 'Cooking')]);

  expect(await listTopics(device.database)).toMatchObject([{ name: 'Cooking' }]);
});

test('opening a migrated database keeps its rows', async () => {
  const device = await createTestDevice();
  await insertTestTopic(device, 'Guitar');

  const database = await openDatabase(device.sqlDriver);

  expect(await listTopics(database)).toMatchObject([{ name: 'Guitar' }]);
});

test('a database from a newer release is refused', async () => {
  const device = await createTestDevice();
  await device.database.run('PRAGMA user_version = 99');

  await expect(openDatabase(device.sqlDriver)).rejects.toThrow('Schema version 99');
});

test('every foreign key is the first column of an index', async () => {
  const { database } = await createTestDevice();

  const unindexedKeys = await database.selectAll(`
    SELECT tables.name, foreignKey."from"
    FROM pragma_table_list AS tables, pragma_foreign_key_list(tables.name) AS foreignKey
    WHERE NOT EXISTS (
      SELECT 1 FROM pragma_index_list(tables.name) AS list, pragma_index_info(list.name) AS info
      WHERE info.seqno = 0 AND info.name = foreignKey."from")`);

  expect(unindexedKeys).toEqual([]);
});
