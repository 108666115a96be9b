import { insertRows, selectRows } from '@/database/rows';
import { findSaveAggregate, writeSaveAggregates } from '@/database/saveAggregateRepository';
import { createTestDevice } from '@test/support/createTestDevice';
import { insertTestSave, insertTestTopic } from '@test/support/testRows';

test('a save is read back as it was written', async () => {
  const device = await createTestDevice();
  const topic = await insertTestTopic(device, 'Cooking');

  const save = await insertTestSave(device, {
    personalTitle: '007',
    note: `'); DROP TABLE save; -- "Борщ" 🍕\n["json"]`,
    favourite: true,
    moments: [{ fromLink: true }],
    checklistItems: [{ done: true }, {}],
    attachments: [{}],
    relatedLinks: [{}],
    topicIds: [topic.id],
  });

  expect(await findSaveAggregate(device.database, save.id)).toEqual(save);
});

test('writing a save again removes the rows that it no longer has', async () => {
  const device = await createTestDevice();
  const save = await insertTestSave(device, { moments: [{ seconds: 5 }, { seconds: 9 }] });

  await writeSaveAggregates(device.database, [{ ...save, moments: save.moments.slice(1) }]);

  expect(await findSaveAggregate(device.database, save.id)).toMatchObject({
    moments: [{ seconds: 9 }],
  });
});

test('writing a save again keeps the History reference to its moment', async () => {
  const device = await createTestDevice();
  const save = await insertTestSave(device, { moments: [{ id: 'solo' }] });
  const openEvent = { id: 'event', saveId: save.id, momentId: 'solo', openedAt: 1 };
  await insertRows(device.database, 'openEvent', [openEvent]);

  await writeSaveAggregates(device.database, [{ ...save, note: 'Changed' }]);

  expect(await selectRows(device.database, 'openEvent')).toEqual([openEvent]);
});
