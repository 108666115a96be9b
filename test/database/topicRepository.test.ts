import {
  deleteTopic,
  findOrCreateTopic,
  listTopics,
  listTopicSummaries,
  renameTopic,
  reorderTopics,
} from '@/database/topicRepository';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { getIndexedText } from '@test/support/getIndexedText';
import { insertTestSave, insertTestTopic, listStoredSaves } from '@test/support/testRows';

let device: TestDevice;
let guitarId: string;
let theoryId: string;

beforeEach(async () => {
  device = await createTestDevice();
  guitarId = (await insertTestTopic(device, 'Гітара')).id;
  theoryId = (await insertTestTopic(device, 'Theory')).id;
});

const listTopicNames = async () => (await listTopics(device.database)).map(topic => topic.name);

test('findOrCreateTopic returns the Topic whose name differs only in case', async () => {
  const topic = await findOrCreateTopic(device.database, 'гітара', device.generateId);

  expect(topic).toEqual({ id: guitarId, name: 'Гітара', position: 0 });
});

test('reorderTopics stores the order, and a new Topic follows it', async () => {
  await reorderTopics(device.database, [theoryId, guitarId]);
  await findOrCreateTopic(device.database, 'Baking', device.generateId);

  expect(await listTopicNames()).toEqual(['Theory', 'Гітара', 'Baking']);
});

test('renameTopic accepts a change of case only', async () => {
  await renameTopic(device.database, guitarId, ' ГІТАРА ');

  expect(await listTopicNames()).toEqual(['ГІТАРА', 'Theory']);
});

test.each(['гітара', '  ', 'a'.repeat(41)])('renameTopic rejects the name %j', async name => {
  await expect(renameTopic(device.database, theoryId, name)).rejects.toBeDefined();

  expect(await listTopicNames()).toEqual(['Гітара', 'Theory']);
});

test('renameTopic frees the previous name', async () => {
  await renameTopic(device.database, theoryId, 'Harmony');
  await findOrCreateTopic(device.database, 'theory', device.generateId);

  expect(await listTopicNames()).toEqual(['Гітара', 'Harmony', 'theory']);
});

test('renameTopic reindexes its saves, archived ones included', async () => {
  const save = await insertTestSave(device, { topicIds: [theoryId], archived: true });

  await renameTopic(device.database, theoryId, 'Harmony');

  expect(await getIndexedText(device, save.id, 'topics')).toBe('harmony');
});

test('deleteTopic removes only that membership, from the save and from the index', async () => {
  const save = await insertTestSave(device, { topicIds: [guitarId, theoryId] });

  await deleteTopic(device.database, guitarId);

  expect(await listStoredSaves(device)).toEqual([{ ...save, topicIds: [theoryId] }]);
  expect(await getIndexedText(device, save.id, 'topics')).toBe('theory');
});

test('listTopicSummaries takes the count and the cover from unarchived saves', async () => {
  const imageUrl = 'https://example.com/guitar.jpg';
  await insertTestSave(device, { id: 'a', topicIds: [guitarId] });
  await insertTestSave(device, { id: 'b', topicIds: [guitarId], imageUrl });
  await insertTestSave(device, { topicIds: [theoryId], imageUrl, archived: true });

  expect(await listTopicSummaries(device.database)).toMatchObject([
    { name: 'Гітара', saveCount: 2, coverImageUrl: imageUrl },
    { name: 'Theory', saveCount: 0, coverImageUrl: null },
  ]);
});
