import { listHistoryEntries } from '@/database/openEventRepository';
import { countRows } from '@/database/rows';
import { recordOpenEvent } from '@/services/opening/recordOpenEvent';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { insertTestSave, listStoredSaves } from '@test/support/testRows';

async function openNewSave(device: TestDevice, saveId: string, openCount = 1) {
  await insertTestSave(device, { id: saveId });
  for (let index = 0; index < openCount; index++) {
    await recordOpenEvent(device, { saveId, momentId: null });
  }
}

async function listOpenedSaveIds(device: TestDevice) {
  return (await listHistoryEntries(device.database)).map(entry => entry.save.id);
}

test('an opening sets only its own save to Viewed', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { id: 'other' });

  await openNewSave(device, 'opened');

  expect(await listStoredSaves(device)).toMatchObject([
    { id: 'opened', viewStatus: 'Viewed' },
    { id: 'other', viewStatus: 'Unviewed' },
  ]);
});

test('every opening is listed, newest first', async () => {
  const device = await createTestDevice();

  await openNewSave(device, 'first');
  await openNewSave(device, 'second', 2);

  expect(await listOpenedSaveIds(device)).toEqual(['second', 'second', 'first']);
});

test('the 51st opening deletes the oldest event', async () => {
  const device = await createTestDevice();
  await openNewSave(device, 'oldest');

  await openNewSave(device, 'recent', 50);

  expect(await countRows(device.database, 'openEvent')).toBe(50);
  expect(await listOpenedSaveIds(device)).not.toContain('oldest');
});

test('an opening is kept in a full History after the clock was set back', async () => {
  const device = await createTestDevice();
  await openNewSave(device, 'earlier', 50);
  device.clock.offsetDays = -1;

  await openNewSave(device, 'latest');

  expect(await listOpenedSaveIds(device)).toContain('latest');
});

test('an opening stays listed after its moment is deleted', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { id: 'video', moments: [{ id: 'chorus' }] });
  await recordOpenEvent(device, { saveId: 'video', momentId: 'chorus' });

  await insertTestSave(device, { id: 'video', moments: [] });

  expect(await listHistoryEntries(device.database)).toMatchObject([
    { save: { id: 'video' }, moment: null },
  ]);
});
