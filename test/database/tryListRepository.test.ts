import {
  createTryList,
  deleteTryList,
  findTryListSummary,
  listTryListSummaries,
  updateTryList,
} from '@/database/tryListRepository';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { getIndexedText } from '@test/support/getIndexedText';
import { insertTestSave, insertTestTryList, listStoredSaves } from '@test/support/testRows';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

test('createTryList stores an empty, active list under the trimmed name', async () => {
  await createTryList(device.database, { id: 'list', name: ' Dinners ', createdAt: 5 });

  expect(await findTryListSummary(device.database, 'list')).toEqual({
    id: 'list',
    name: 'Dinners',
    status: 'Active',
    resultNote: '',
    createdAt: 5,
    outcomeCounts: { Planned: 0, Tried: 0, Worked: 0, DidntWork: 0, Skipped: 0 },
    coverSaves: [],
  });
});

test.each([' ', 'a'.repeat(61)])('createTryList rejects the name %j', async name => {
  await expect(
    createTryList(device.database, { id: 'list', name, createdAt: 5 })
  ).rejects.toThrow();
});

test.each([{ name: 'Lunches' }, { status: 'Paused' as const }, { resultNote: '' }])(
  'updateTryList applies %j and keeps the other fields',
  async changes => {
    const fields = { name: 'Dinners', status: 'Active' as const, resultNote: 'One pan' };
    const { id } = await insertTestTryList(device, fields);

    await updateTryList(device.database, id, changes);

    expect(await findTryListSummary(device.database, id)).toMatchObject({ ...fields, ...changes });
  }
);

test('listTryListSummaries sorts by status, then newest first', async () => {
  await insertTestTryList(device, { name: 'Older' });
  await insertTestTryList(device, { name: 'Newer' });
  await insertTestTryList(device, { name: 'Paused', status: 'Paused' });
  await insertTestTryList(device, { name: 'Completed', status: 'Completed' });

  const tryLists = await listTryListSummaries(device.database);

  expect(tryLists.map(tryList => tryList.name)).toEqual(['Newer', 'Older', 'Paused', 'Completed']);
});

test('a summary has the outcome counts and the first two saves of its own list', async () => {
  await insertTestSave(device, { id: 'a' });
  await insertTestSave(device, { id: 'b' });
  await insertTestSave(device, { id: 'c', imageUrl: 'https://example.com/c.jpg' });
  await insertTestTryList(device, {}, [{ saveId: 'a', outcome: 'Skipped' }]);
  const { id } = await insertTestTryList(device, {}, [
    { saveId: 'c', outcome: 'Worked' },
    { saveId: 'b', outcome: 'Worked' },
    { saveId: 'a' },
  ]);

  expect(await findTryListSummary(device.database, id)).toMatchObject({
    outcomeCounts: { Planned: 1, Worked: 2, Skipped: 0 },
    coverSaves: [{ imageUrl: 'https://example.com/c.jpg' }, { imageUrl: null }],
  });
});

test('deleteTryList keeps the saves, and removes only its own results from the index', async () => {
  const save = await insertTestSave(device);
  const { id } = await insertTestTryList(device, {}, [{ saveId: save.id, resultNote: 'Burnt' }]);
  await insertTestTryList(device, {}, [{ saveId: save.id, resultNote: 'Perfect' }]);

  await deleteTryList(device.database, id);

  expect(await findTryListSummary(device.database, id)).toBeNull();
  expect(await listStoredSaves(device)).toEqual([save]);
  expect(await getIndexedText(device, save.id, 'results')).toBe('perfect');
});
