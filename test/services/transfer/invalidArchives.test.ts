import { unzipSync } from 'fflate';

import { MAX_ARCHIVE_ENTRIES, MAX_ATTACHMENT_BYTES, MAX_MANIFEST_BYTES } from '@/constants/limits';
import { createTestDevice } from '@test/support/createTestDevice';
import {
  buildZip,
  listStagedFiles,
  readFixture,
  readManifestText,
  setManifestValue,
  stageBackupContent,
  stageImportContent,
} from '@test/support/transferFiles';

const PACKAGE = readFixture('package-v1.zip');
const BACKUP = readFixture('backup-v1.zip');
const { tables } = JSON.parse(readManifestText(BACKUP));
const UNREADABLE = { reason: 'unreadable' };

describe.each([
  { kind: 'package', archive: PACKAGE, stageContent: stageImportContent },
  { kind: 'backup', archive: BACKUP, stageContent: stageBackupContent },
])('a $kind', ({ archive, stageContent }) => {
  const manifestText = readManifestText(archive);

  test.each([
    ['that is truncated', archive.slice(0, -40)],
    ['whose manifest is not JSON', buildZip({ 'manifest.json': manifestText.slice(0, -9) })],
    ['that lacks a listed file', buildZip({ 'manifest.json': manifestText })],
    ['with the entry ../vault.db', buildZip({ ...unzipSync(archive), '../vault.db': 'x' })],
    ['with an absolute entry path', buildZip({ ...unzipSync(archive), '/vault.db': 'x' })],
    ['with a file of another size', setManifestValue(archive, 'files.0.bytes', 1)],
    [
      'that lists its manifest as a file',
      setManifestValue(archive, 'files.0.path', 'manifest.json'),
    ],
  ])('%s is unreadable and leaves no staged file', async (_, content) => {
    const device = await createTestDevice();

    await expect(stageContent(device, content)).rejects.toMatchObject(UNREADABLE);
    expect(listStagedFiles(device)).toEqual([]);
  });

  test('of a newer version is reported as such, whatever its other fields are', async () => {
    const content = setManifestValue(setManifestValue(archive, 'version', 2), 'files', 'changed');

    await expect(stageContent(await createTestDevice(), content)).rejects.toMatchObject({
      reason: 'newerVersion',
    });
  });

  test.each([
    ['too many entries', MAX_ARCHIVE_ENTRIES + 1, 1, 'tooLarge'],
    ['an oversized manifest', 1, MAX_MANIFEST_BYTES + 1, 'tooLarge'],
    ['more content than the free space', 1_000, MAX_ATTACHMENT_BYTES, 'insufficientSpace'],
  ])(
    'that declares %s is refused before extraction',
    async (_, count, uncompressedBytes, reason) => {
      const device = await createTestDevice();
      const entries = Array(count).fill({ path: 'manifest.json', uncompressedBytes });
      jest.spyOn(device.zipArchiver, 'listEntries').mockResolvedValue(entries);
      const extractEntries = jest.spyOn(device.zipArchiver, 'extractEntries');

      await expect(stageContent(device, archive)).rejects.toMatchObject({ reason });
      expect(extractEntries).not.toHaveBeenCalled();
    }
  );

  test('with an entry that extracts to more than its declared size is unreadable', async () => {
    const device = await createTestDevice();
    const { listEntries } = device.zipArchiver;
    device.zipArchiver.listEntries = async uri =>
      (await listEntries(uri)).map(entry =>
        entry.path === 'manifest.json' ? { ...entry, uncompressedBytes: 1 } : entry
      );

    await expect(stageContent(device, archive)).rejects.toMatchObject(UNREADABLE);
  });

  test('that exceeds the free space is refused before it is copied', async () => {
    const device = await createTestDevice();
    device.fileSystem.freeBytes = archive.length - 1;
    const copyFile = jest.spyOn(device.fileSystem, 'copyFile');

    await expect(stageContent(device, archive)).rejects.toMatchObject({
      reason: 'insufficientSpace',
    });
    expect(copyFile).not.toHaveBeenCalled();
  });
});

test.each([
  ['saves', null],
  ['saves.0.url', 'javascript:alert(1)'],
  ['saves.0.url', 'https://['],
  ['saves.0.imageUrl', 'file:///documents/vault.db'],
  ['saves.0.purpose', 'Work'],
  ['saves.0.createdAt', 9e15],
  ['saves.0.topicNames', ['  ']],
  ['saves.0.topicNames', ['x'.repeat(41)]],
  ['saves.2.relatedLinks.0.url', 'intent://open'],
  ['saves.2.moments.0.seconds', -1],
  ['saves.2.checklistItems.0.text', '\uD83C'],
  ['saves.2.attachments.0.localPath', 'attachments/../../vault.db'],
  ['saves.2.attachments.0.localPath', 'attachments/unlisted.png'],
  ['saves.2.attachments.0.bytes', MAX_ATTACHMENT_BYTES + 1],
])('a package with %s = %j is unreadable', async (path, value) => {
  const content = setManifestValue(PACKAGE, path, value);

  await expect(stageImportContent(await createTestDevice(), content)).rejects.toMatchObject(
    UNREADABLE
  );
});

test.each([
  ['tryList', undefined],
  ['save.0.url', 'javascript:alert(1)'],
  ['save.0.imageUrl', 'file:///documents/vault.db'],
  ['save.2.id', tables.save[0].id],
  ['relatedLink.0.url', 'data:text/html,hello'],
  ['attachment.2', { ...tables.attachment[0], id: 'added', localPath: '../SQLite/vault.db' }],
  ['attachment.2', { ...tables.attachment[0], id: 'added' }],
  ['moment.0.saveId', 'unknown'],
  ['topic.1.name', 'GUITAR'],
  ['saveTopic.0.topicId', 'unknown'],
  ['saveTopic.1', tables.saveTopic[0]],
  ['tryEntry.0.tryListId', 'unknown'],
  ['tryEntry.1.saveId', tables.tryEntry[0].saveId],
  ['openEvent.0.momentId', 'unknown'],
  ['recentSearch.1', tables.recentSearch[0]],
])('a backup with tables.%s = %j is unreadable', async (path, value) => {
  const content = setManifestValue(BACKUP, `tables.${path}`, value);

  await expect(stageBackupContent(await createTestDevice(), content)).rejects.toMatchObject(
    UNREADABLE
  );
});

test.each([
  ['an empty file', '', 'unreadable'],
  ['a text file', 'https://example.com', 'unreadable'],
  ['another product’s zip', buildZip({ 'manifest.json': '{"version":3}' }), 'unreadable'],
  ['a package', PACKAGE, 'unexpectedPackage'],
])('Restore refuses %s', async (_, content, reason) => {
  await expect(stageBackupContent(await createTestDevice(), content)).rejects.toMatchObject({
    reason,
  });
});
