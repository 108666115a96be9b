import { writeSaveAggregates } from '@/database/saveAggregateRepository';
import { listSavePage } from '@/database/saveSummaryRepository';
import { DEFAULT_SAVE_FILTER, SORT_ORDERS } from '@/types/saveFilter';
import { createTestDevice } from '@test/support/createTestDevice';
import { buildTestSave, insertTestSave } from '@test/support/testRows';

test.each(SORT_ORDERS)(
  'paging %s first lists each save once when their times are equal',
  async sortOrder => {
    const { database } = await createTestDevice();
    const saves = Array.from({ length: 70 }, () => buildTestSave({ createdAt: 1_000 }));
    await writeSaveAggregates(database, saves);

    const firstPage = await listSavePage(database, DEFAULT_SAVE_FILTER, sortOrder, null);
    const secondPage = await listSavePage(database, DEFAULT_SAVE_FILTER, sortOrder, firstPage[49]!);

    const listedIds = [...firstPage, ...secondPage].map(save => save.id);
    expect(listedIds.sort()).toEqual(saves.map(save => save.id).sort());
  }
);

test('a summary counts moments and steps', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { moments: [{}, {}], checklistItems: [{ done: true }, {}, {}] });

  const page = await listSavePage(device.database, DEFAULT_SAVE_FILTER, 'newest', null);

  expect(page).toMatchObject([
    { momentCount: 2, checklistItemCount: 3, doneChecklistItemCount: 1 },
  ]);
});

test.each([
  [{ takeaway: 'Rest the dough', note: 'From a baker' }, 'Rest the dough'],
  [{ note: 'From a baker' }, 'From a baker'],
])('the excerpt of %j is %j', async (fields, expectedExcerpt) => {
  const device = await createTestDevice();
  await insertTestSave(device, fields);

  const page = await listSavePage(device.database, DEFAULT_SAVE_FILTER, 'newest', null);

  expect(page).toMatchObject([{ excerpt: expectedExcerpt }]);
});
