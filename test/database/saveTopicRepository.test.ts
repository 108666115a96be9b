import { addSavesToTopic, removeSaveFromTopic } from '@/database/saveTopicRepository';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { getIndexedText } from '@test/support/getIndexedText';
import { insertTestSave, insertTestTopic, listStoredSaves } from '@test/support/testRows';

let device: TestDevice;
let topicId: string;

beforeEach(async () => {
  device = await createTestDevice();
  topicId = (await insertTestTopic(device, 'Guitar')).id;
  await insertTestSave(device, { id: 'member', topicIds: [topicId] });
  await insertTestSave(device, { id: 'nonMember' });
});

test('addSavesToTopic skips members and unknown ids', async () => {
  const addedCount = await addSavesToTopic(device.database, topicId, [
    'member',
    'nonMember',
    'unknown',
  ]);

  expect(addedCount).toBe(1);
  expect(await listStoredSaves(device)).toMatchObject([
    { topicIds: [topicId] },
    { topicIds: [topicId] },
  ]);
});

test('addSavesToTopic indexes the name of the Topic', async () => {
  await addSavesToTopic(device.database, topicId, ['nonMember']);

  expect(await getIndexedText(device, 'nonMember', 'topics')).toBe('guitar');
});

test('removeSaveFromTopic removes the membership and its indexed name', async () => {
  await removeSaveFromTopic(device.database, topicId, 'member');

  expect(await listStoredSaves(device)).toMatchObject([{ topicIds: [] }, { topicIds: [] }]);
  expect(await getIndexedText(device, 'member', 'topics')).toBe('');
});
