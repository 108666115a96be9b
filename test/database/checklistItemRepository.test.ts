import { updateChecklistItem } from '@/database/checklistItemRepository';
import { createTestDevice } from '@test/support/createTestDevice';
import { insertTestSave, listStoredSaves } from '@test/support/testRows';

test.each([true, false])('updateChecklistItem sets done to %s on one item', async done => {
  const device = await createTestDevice();
  await insertTestSave(device, { checklistItems: [{ id: 'first', done: !done }, { done: !done }] });

  await updateChecklistItem(device.database, { id: 'first', done }, 1_234);

  expect(await listStoredSaves(device)).toMatchObject([
    { updatedAt: 1_234, checklistItems: [{ done }, { done: !done }] },
  ]);
});
