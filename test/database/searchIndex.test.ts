import fc from 'fast-check';

import { selectValues } from '@/database/rows';
import { addSavesToTopic, removeSaveFromTopic } from '@/database/saveTopicRepository';
import { reindexSaves } from '@/database/searchIndex';
import { deleteTopic, findOrCreateTopic, renameTopic } from '@/database/topicRepository';
import {
  addSavesToTryList,
  removeTryEntry,
  restoreTryEntry,
  setTryEntryResultNote,
} from '@/database/tryEntryRepository';
import { createTryList, deleteTryList } from '@/database/tryListRepository';
import { captureSaves } from '@/services/capture/captureSaves';
import { deleteSaves } from '@/services/saves/deleteSaves';
import { editSave } from '@/services/saves/editSave';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import {
  buildTestSave,
  insertTestSave,
  insertTestTopic,
  insertTestTryList,
} from '@test/support/testRows';

let device: TestDevice;

/** Each write takes a unique text, then the id of one existing row for each of its `tables`. */
const WRITES = {
  captureSave: { tables: [], run: text => captureSaves(device, [buildTestSave({ note: text })]) },
  editSave: {
    tables: ['save'],
    run: (text, saveId) => {
      const fields = { id: saveId, moments: [{ label: text }], checklistItems: [{ text }] };
      const { moments, checklistItems } = buildTestSave(fields);
      return editSave(device, {
        saveId,
        changes: { personalTitle: text, moments, checklistItems },
      });
    },
  },
  deleteSave: { tables: ['save'], run: (_, saveId) => deleteSaves(device, [saveId]) },
  createTopic: { tables: [], run: text => findOrCreateTopic(device.database, text, () => text) },
  renameTopic: { tables: ['topic'], run: (text, id) => renameTopic(device.database, id, text) },
  deleteTopic: { tables: ['topic'], run: (_, id) => deleteTopic(device.database, id) },
  addToTopic: {
    tables: ['topic', 'save'],
    run: (_, topicId, saveId) => addSavesToTopic(device.database, topicId, [saveId]),
  },
  removeFromTopic: {
    tables: ['topic', 'save'],
    run: (_, topicId, saveId) => removeSaveFromTopic(device.database, topicId, saveId),
  },
  createTryList: {
    tables: [],
    run: text => createTryList(device.database, { id: text, name: text, createdAt: 0 }),
  },
  deleteTryList: { tables: ['tryList'], run: (_, id) => deleteTryList(device.database, id) },
  addToTryList: {
    tables: ['tryList', 'save'],
    run: (text, listId, saveId) => addSavesToTryList(device.database, listId, [saveId], () => text),
  },
  setEntryResult: {
    tables: ['tryEntry'],
    run: (text, id) => setTryEntryResultNote(device.database, id, text),
  },
  removeEntry: { tables: ['tryEntry'], run: (_, id) => removeTryEntry(device.database, id) },
  undoRemoveEntry: {
    tables: ['tryEntry'],
    run: async (_, id) =>
      restoreTryEntry(device.database, await removeTryEntry(device.database, id)),
  },
};

const writeArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(WRITES)),
  word: fc.constantFrom('Crème', 'м’ясо', 'Node.js', 'Straße'),
  rowIndices: fc.tuple(fc.nat(9), fc.nat(9)),
});

async function insertInitialRows() {
  const topic = await insertTestTopic(device, 'Cooking');
  for (const resultNote of ['Burnt', 'Crisp', 'Dense']) {
    const save = await insertTestSave(device, { topicIds: [topic.id] });
    await insertTestTryList(device, {}, [{ saveId: save.id, resultNote }]);
  }
}

async function applyWrite({ name, word, rowIndices }, writeIndex: number) {
  const rowIds = [];
  for (const table of WRITES[name].tables) {
    const ids = await selectValues(
      device.database,
      `SELECT id AS value FROM ${table} ORDER BY rowid`
    );
    if (ids.length === 0) return;
    rowIds.push(ids[rowIndices[rowIds.length] % ids.length]);
  }
  await WRITES[name].run(`${word} ${writeIndex}`, ...rowIds);
}

function listIndexRows() {
  return device.database.selectAll('SELECT rowid, * FROM saveSearch ORDER BY rowid');
}

async function rebuildIndex() {
  const { database } = device;
  await database.run('DELETE FROM saveSearch');
  await reindexSaves(database, await selectValues(database, 'SELECT id AS value FROM save'));
}

test('after each write of any sequence, the index equals a rebuilt one', async () => {
  const writesArbitrary = fc.array(writeArbitrary, { minLength: 5, maxLength: 15 });

  const property = fc.asyncProperty(writesArbitrary, async writes => {
    device = await createTestDevice();
    await insertInitialRows();
    for (const [writeIndex, write] of writes.entries()) {
      await applyWrite(write, writeIndex);
      const indexRows = await listIndexRows();
      await rebuildIndex();
      expect(indexRows).toEqual(await listIndexRows());
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});
