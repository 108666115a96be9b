import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { insertRows } from '@/database/rows';
import { findOrCreateTopics } from '@/database/topicRepository';
import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import { CONTENT_TYPES, PURPOSES, SOURCE_KINDS, VIEW_STATUSES } from '@/types/save';
import { OUTCOMES, TRY_LIST_STATUSES } from '@/types/tryList';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { snapshotVault } from '@test/support/snapshotVault';
import { insertTestSave, insertTestTryList } from '@test/support/testRows';
import { createBackupBytes, restoreContent } from '@test/support/transferFiles';

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 15 }),
  fc.constantFrom('"\'; --', '\\u0041\r\n\t', 'null', '007', '[1]', ' Борщ 🍲 ')
);
const name = text.filter(value => value.trim() !== '');
const timestamp = fc.integer({ min: 0, max: 4e12 });
const buildList = <Item>(item: fc.Arbitrary<Item>) => fc.array(item, { maxLength: 3 });

const saveArbitrary = fc.record({
  fields: fc.record({
    url: fc.webUrl({ withQueryParameters: true, withFragments: true }),
    resolvedNormalizedUrl: fc.option(fc.webUrl()),
    sourceKind: fc.constantFrom(...SOURCE_KINDS),
    contentType: fc.constantFrom(...CONTENT_TYPES),
    originalTitle: fc.option(text),
    creator: fc.option(text),
    imageUrl: fc.option(fc.webUrl()),
    personalTitle: fc.option(text),
    note: text,
    takeaway: text,
    purpose: fc.option(fc.constantFrom(...PURPOSES)),
    favourite: fc.boolean(),
    viewStatus: fc.constantFrom(...VIEW_STATUSES),
    archived: fc.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
    moments: buildList(fc.record({ label: text, seconds: fc.nat(), fromLink: fc.boolean() })),
    checklistItems: buildList(fc.record({ text, done: fc.boolean() })),
    relatedLinks: buildList(fc.record({ url: fc.webUrl(), label: fc.option(text) })),
  }),
  topicNames: buildList(name),
  /** Null content stands for a missing file. */
  files: buildList(fc.record({ name: fc.uuid(), content: fc.option(fc.uint8Array()) })),
  openTimes: buildList(timestamp),
});

const vaultArbitrary = fc.record({
  saves: fc.array(saveArbitrary, { maxLength: 6 }),
  tryLists: buildList(
    fc.record({
      fields: fc.record({ name, status: fc.constantFrom(...TRY_LIST_STATUSES), resultNote: text }),
      entries: buildList(fc.record({ outcome: fc.constantFrom(...OUTCOMES), resultNote: text })),
    })
  ),
  recentSearches: fc.uniqueArray(fc.record({ text: name, usedAt: timestamp }), {
    selector: search => search.text,
  }),
});

async function insertGeneratedSave(
  device: TestDevice,
  { fields, topicNames, files, openTimes }: Generated<typeof saveArbitrary>
) {
  const { database, fileSystem } = device;
  const topics = await findOrCreateTopics(database, topicNames, randomUUID);
  const save = await insertTestSave(device, {
    ...fields,
    topicIds: [...new Set(topics.map(topic => topic.id))],
    attachments: files.map(file => ({ name: file.name, bytes: file.content?.length ?? 0 })),
  });
  for (const [index, { content }] of files.entries()) {
    const uri = getAttachmentUri(fileSystem, save.attachments[index]!.localPath);
    if (content) fileSystem.writeBytes(uri, content);
    else await fileSystem.deleteFile(uri);
  }
  const momentId = save.moments[0]?.id ?? null;
  const events = openTimes.map(openedAt => ({
    id: randomUUID(),
    saveId: save.id,
    momentId,
    openedAt,
  }));
  await insertRows(database, 'openEvent', events);
  return save.id;
}

async function createGeneratedDevice(vault: Generated<typeof vaultArbitrary>) {
  const device = await createTestDevice();
  const saveIds: string[] = [];
  for (const save of vault.saves) saveIds.push(await insertGeneratedSave(device, save));
  for (const { fields, entries } of vault.tryLists) {
    const entrySaveIds = saveIds.slice(0, entries.length);
    await insertTestTryList(
      device,
      fields,
      entrySaveIds.map((saveId, index) => ({ ...entries[index], saveId }))
    );
  }
  await insertRows(device.database, 'recentSearch', vault.recentSearches);
  return device;
}

test('restoring a backup over any vault gives equal tables, row order and file bytes', async () => {
  await fc.assert(
    fc.asyncProperty(vaultArbitrary, vaultArbitrary, async (sourceVault, replacedVault) => {
      const source = await createGeneratedDevice(sourceVault);
      const target = await createGeneratedDevice(replacedVault);

      await restoreContent(target, await createBackupBytes(source));

      expect(await snapshotVault(target)).toEqual(await snapshotVault(source));
    }),
    { seed: 1, numRuns: 40 }
  );
});
