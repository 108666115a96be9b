import {
  addSavesToTryList,
  listTryEntries,
  listTryListMemberships,
  removeTryEntry,
  restoreTryEntry,
  setTryEntryOutcome,
  setTryEntryResultNote,
} from '@/database/tryEntryRepository';
import { updateTryList } from '@/database/tryListRepository';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { getIndexedText } from '@test/support/getIndexedText';
import { insertTestSave, insertTestTryList, listStoredSaves } from '@test/support/testRows';

const ONIONS_ENTRY = { saveId: 'onions', outcome: 'Tried' as const, resultNote: 'Too sweet' };

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await insertTestSave(device, { id: 'onions', note: 'Lid on', takeaway: 'No sugar' });
  await insertTestSave(device, { id: 'bread', takeaway: 'Wet hands' });
  await insertTestSave(device, { id: 'ramen' });
  await insertTestTryList(device, { id: 'list', name: 'Dinners' }, [
    { id: 'entry', ...ONIONS_ENTRY },
  ]);
});

const listEntries = () => listTryEntries(device.database, 'list');
const addSaves = (saveIds: string[]) =>
  addSavesToTryList(device.database, 'list', saveIds, device.generateId);

test('addSavesToTryList appends Planned entries in the given order', async () => {
  await addSaves(['ramen', 'bread']);

  expect(await listEntries()).toMatchObject([
    ONIONS_ENTRY,
    { saveId: 'ramen', outcome: 'Planned', position: 1 },
    { saveId: 'bread', outcome: 'Planned', position: 2 },
  ]);
});

test('addSavesToTryList skips members, repeated ids and unknown ids', async () => {
  const addedCount = await addSaves(['onions', 'ramen', 'ramen', 'unknown']);

  expect(addedCount).toBe(1);
  expect(await listEntries()).toMatchObject([ONIONS_ENTRY, { saveId: 'ramen' }]);
});

test('the excerpt of an entry is the note of its save, else the takeaway', async () => {
  await addSaves(['bread', 'ramen']);

  expect((await listEntries()).map(entry => entry.excerpt)).toEqual(['Lid on', 'Wet hands', '']);
});

test('setTryEntryOutcome changes the outcome in that list only', async () => {
  await insertTestTryList(device, { name: 'Basics' }, [{ saveId: 'onions' }]);

  await setTryEntryOutcome(device.database, 'entry', 'Worked');

  expect(await listTryListMemberships(device.database, 'onions')).toMatchObject([
    { tryListName: 'Basics', outcome: 'Planned' },
    { tryListName: 'Dinners', outcome: 'Worked' },
  ]);
});

test('setTryEntryOutcome leaves the viewing status unchanged', async () => {
  await setTryEntryOutcome(device.database, 'entry', 'Worked');

  expect((await listStoredSaves(device)).at(-1)).toMatchObject({
    id: 'onions',
    viewStatus: 'Unviewed',
  });
});

test.each(['Paused', 'Completed'] as const)(
  'setTryEntryOutcome rejects in a %s list',
  async status => {
    await updateTryList(device.database, 'list', { status });

    await expect(setTryEntryOutcome(device.database, 'entry', 'Worked')).rejects.toThrow(
      `read-only in status ${status}`
    );
    expect(await listEntries()).toMatchObject([ONIONS_ENTRY]);
  }
);

test('setTryEntryResultNote replaces the indexed result', async () => {
  await setTryEntryResultNote(device.database, 'entry', 'Just right');

  expect(await getIndexedText(device, 'onions', 'results')).toBe('just right');
});

test('setTryEntryResultNote rejects for an unknown entry', async () => {
  await expect(setTryEntryResultNote(device.database, 'unknown', 'Text')).rejects.toThrow(
    'No tryEntry row has id "unknown"'
  );
});

test('removeTryEntry removes the entry and its indexed result', async () => {
  await removeTryEntry(device.database, 'entry');

  expect(await listEntries()).toEqual([]);
  expect(await getIndexedText(device, 'onions', 'results')).toBe('');
});

test('restoreTryEntry restores the position, outcome and indexed result', async () => {
  await addSaves(['ramen']);
  const removedEntry = await removeTryEntry(device.database, 'entry');

  await restoreTryEntry(device.database, removedEntry);

  expect(await listEntries()).toMatchObject([ONIONS_ENTRY, { saveId: 'ramen' }]);
  expect(await getIndexedText(device, 'onions', 'results')).toBe('too sweet');
});

test('restoreTryEntry adds no second entry for a save that was added again', async () => {
  const removedEntry = await removeTryEntry(device.database, 'entry');
  await addSaves(['onions']);

  await restoreTryEntry(device.database, removedEntry);

  expect(await listEntries()).toMatchObject([ONIONS_ENTRY]);
});
