import { listTopics } from '@/database/topicRepository';
import { commitImport } from '@/services/import/commitImport';
import { createTestDevice } from '@test/support/createTestDevice';
import { snapshotVault } from '@test/support/snapshotVault';
import { insertTestSave, insertTestTopic, listStoredSaves } from '@test/support/testRows';
import {
  cancelAtStage,
  createPackageBytes,
  ignoreProgress,
  importContent,
  readFixture,
  setManifestValue,
  stageImportContent,
} from '@test/support/transferFiles';

const PACKAGE = readFixture('package-v1.zip');
const DAL_URL = 'https://example.com/dal';

async function createPackageOfOneLink(notes: string[]) {
  const sender = await createTestDevice();
  for (const note of notes) await insertTestSave(sender, { url: DAL_URL, note });
  return createPackageBytes(sender, await listStoredSaves(sender));
}

test('an import counts its added, archived and merged saves', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { url: 'https://example.com/borshch?utm_source=mail' });

  expect(await importContent(device, PACKAGE)).toEqual({
    addedCount: 2,
    archivedCount: 1,
    mergedCount: 1,
  });
});

test('Topics are matched by name, whatever their case', async () => {
  const device = await createTestDevice();
  const topic = await insertTestTopic(device, 'КУХНЯ');

  await importContent(device, setManifestValue(PACKAGE, 'saves.1.topicNames', ['Кухня', 'кухня']));

  expect(await listTopics(device.database)).toMatchObject([{ name: 'КУХНЯ' }, { name: 'Guitar' }]);
  expect((await listStoredSaves(device))[1]!.topicIds).toEqual([topic.id]);
});

test('imported text is in the search index', async () => {
  const device = await createTestDevice();

  await importContent(device, PACKAGE);

  const { tables } = await snapshotVault(device);
  expect(tables.saveSearch).toContainEqual(expect.objectContaining({ note: ' roast the beets' }));
});

test('a merge adds to the existing save and overwrites nothing', async () => {
  const device = await createTestDevice();
  const { id } = await insertTestSave(device, {
    url: 'https://youtu.be/aB3dE_f-9Xk',
    note: 'My note',
    purpose: 'Fun',
    checklistItems: [{ text: 'Thumb alone', done: false }],
    attachments: [{ name: 'own.jpg' }],
  });

  await importContent(device, PACKAGE);

  expect((await listStoredSaves(device)).find(save => save.id === id)).toMatchObject({
    note: 'My note\n\nKeep the thumb steady.',
    takeaway: 'Bass first, melody later.',
    purpose: 'Fun',
    checklistItems: [{ text: 'Thumb alone', done: false }, { text: 'Add the melody' }],
    attachments: [{ name: 'own.jpg' }, { name: 'hand.png' }, { name: 'chords.txt' }],
  });
});

test('merging the same package again changes no row and leaves no extra file', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { url: 'https://youtu.be/aB3dE_f-9Xk', personalTitle: 'Mine' });
  await importContent(device, PACKAGE);
  const expectedVault = await snapshotVault(device);

  await importContent(device, PACKAGE);

  expect(await snapshotVault(device)).toEqual(expectedVault);
});

test('keeping both adds a copy with its own rows and files', async () => {
  const device = await createTestDevice();
  const save = await insertTestSave(device, { moments: [{}], attachments: [{}] });

  await importContent(device, await createPackageBytes(device, [save]), 'keepBoth');

  const { tables, fileCount } = await snapshotVault(device);
  expect(await listStoredSaves(device)).toContainEqual(save);
  expect([tables.save!.length, tables.moment!.length, fileCount]).toEqual([2, 2, 2]);
});

test('separate saves of one link stay separate, also when imported again', async () => {
  const device = await createTestDevice();
  const content = await createPackageOfOneLink(['First', 'Second']);

  await importContent(device, content);
  await importContent(device, content);

  expect(await listStoredSaves(device)).toMatchObject([{ note: 'Second' }, { note: 'First' }]);
});

test('several saves can be merged into the same existing save', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { url: DAL_URL, note: 'Mine' });

  await importContent(device, await createPackageOfOneLink(['First', 'Second']));

  expect(await listStoredSaves(device)).toMatchObject([{ note: 'Mine\n\nSecond\n\nFirst' }]);
});

test('an import is refused when its attachments exceed the free space', async () => {
  const device = await createTestDevice();
  const stagedImport = await stageImportContent(device, PACKAGE);
  device.fileSystem.freeBytes = 10;

  const result = commitImport(device, { stagedImport, duplicatesToMerge: [] }, ignoreProgress);

  await expect(result).rejects.toMatchObject({ reason: 'insufficientSpace' });
});

test('an import of several batches stores every save', async () => {
  const device = await createTestDevice();
  const urls = Array.from({ length: 1_001 }, (_, index) => `https://example.com/${index}`);

  await importContent(device, urls.join('\n'));

  expect((await listStoredSaves(device)).map(save => save.url)).toEqual(urls);
});

describe.each(['attachments', 'saves', 'commit'] as const)(
  'an import cancelled before %s',
  stage => {
    async function cancelImport() {
      const device = await createTestDevice();
      const request = {
        stagedImport: await stageImportContent(device, PACKAGE),
        duplicatesToMerge: [],
      };
      await expect(commitImport(device, request, cancelAtStage(stage))).rejects.toThrow(
        'cancelled'
      );
      return { device, request };
    }

    test('leaves no row or file', async () => {
      const { device } = await cancelImport();

      expect(await snapshotVault(device)).toEqual(await snapshotVault(await createTestDevice()));
    });

    test('can be started again with its attachments', async () => {
      const { device, request } = await cancelImport();

      await commitImport(device, request, ignoreProgress);

      expect((await snapshotVault(device)).fileCount).toBe(2);
    });
  }
);
