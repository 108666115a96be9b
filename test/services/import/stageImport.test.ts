import { MAX_BOOKMARK_FILE_BYTES } from '@/constants/limits';
import { exportSaves } from '@/services/export/exportSaves';
import { createTestDevice } from '@test/support/createTestDevice';
import { buildExportRequest } from '@test/support/exportText';
import { insertTestSave } from '@test/support/testRows';
import {
  buildZip,
  ignoreProgress,
  readFixture,
  setManifestValue,
  stageImportContent,
} from '@test/support/transferFiles';

const PACKAGE = readFixture('package-v1.zip');

test('the picked file is left untouched', async () => {
  const device = await createTestDevice();

  await stageImportContent(device, PACKAGE);

  expect(await device.fileSystem.readBytes(device.pickers.pickedFiles[0]!.uri)).toEqual(PACKAGE);
});

test('a duplicate is paired with the oldest save of its link', async () => {
  const device = await createTestDevice();
  const oldestSave = await insertTestSave(device, {
    url: 'https://example.com/borshch',
    createdAt: 1,
  });
  await insertTestSave(device, { url: 'https://example.com/borshch/', createdAt: 2 });

  const { duplicates } = await stageImportContent(device, PACKAGE);

  expect(duplicates).toMatchObject([{ existingSave: { id: oldestSave.id } }]);
});

test('the duplicate key is derived from the link, not read from the file', async () => {
  const device = await createTestDevice();
  const { normalizedUrl } = await insertTestSave(device);
  const content = setManifestValue(PACKAGE, 'saves.0.normalizedUrl', normalizedUrl);

  expect((await stageImportContent(device, content)).duplicates).toEqual([]);
});

test('repeated links of a bookmark file merge into one save with all of their Topics and notes', async () => {
  const csv = [
    'url,tags,note',
    'https://example.com/dal,Dinner,Soak overnight',
    'https://example.com/naan,,',
    'https://example.com/dal/?utm_source=mail,Vegan,Add lime',
  ].join('\n');

  expect(await stageImportContent(await createTestDevice(), csv)).toMatchObject({
    kind: 'bookmarks',
    repeatedLinkCount: 1,
    saves: [
      { topicNames: ['Dinner', 'Vegan'], note: 'Soak overnight\n\nAdd lime' },
      { url: 'https://example.com/naan' },
    ],
  });
});

test('every CSV and HTML part of another product’s zip is read', async () => {
  const content = buildZip({
    'manifest.json': '{"name":"Another product"}',
    'my export/part_000000.csv': 'title,url\nDal,https://example.com/dal',
    'my export/закладки.HTML': '<DL><DT><A HREF="https://example.com/naan">Naan</A></DL>',
    '__MACOSX/my export/._part_000000.csv': new Uint8Array([0, 5, 0xff]),
  });

  const { saves } = await stageImportContent(await createTestDevice(), content);

  expect(saves.map(save => save.personalTitle)).toEqual(['Dal', 'Naan']);
});

test('a zip without a manifest or bookmarks is an unsupported format', async () => {
  const content = buildZip({ 'xl/workbook.xml': '<workbook/>' });

  await expect(stageImportContent(await createTestDevice(), content)).rejects.toMatchObject({
    reason: 'unsupportedFormat',
  });
});

test('bookmark parts that together exceed the size limit are not extracted', async () => {
  const device = await createTestDevice();
  jest.spyOn(device.zipArchiver, 'listEntries').mockResolvedValue([
    { path: 'a.csv', uncompressedBytes: MAX_BOOKMARK_FILE_BYTES },
    { path: 'b.csv', uncompressedBytes: 1 },
  ]);
  const extractEntries = jest.spyOn(device.zipArchiver, 'extractEntries');

  await expect(stageImportContent(device, buildZip({ 'a.csv': '' }))).rejects.toMatchObject({
    reason: 'fileTooLarge',
  });
  expect(extractEntries).not.toHaveBeenCalled();
});

describe('a file over the size limit of bookmarks', () => {
  async function createDeviceWithOversizedFile() {
    const device = await createTestDevice();
    jest.spyOn(device.fileSystem, 'getFileSize').mockResolvedValueOnce(MAX_BOOKMARK_FILE_BYTES + 1);
    return device;
  }

  test('is refused before it is copied', async () => {
    const device = await createDeviceWithOversizedFile();
    const copyFile = jest.spyOn(device.fileSystem, 'copyFile');

    await expect(stageImportContent(device, 'https://example.com')).rejects.toMatchObject({
      reason: 'fileTooLarge',
    });
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('is read when it is a package', async () => {
    const device = await createDeviceWithOversizedFile();

    expect(await stageImportContent(device, PACKAGE)).toMatchObject({ kind: 'package' });
  });

  test('is copied when its provider allows no partial read', async () => {
    const device = await createDeviceWithOversizedFile();
    jest.spyOn(device.fileSystem, 'readBytes').mockRejectedValueOnce(new Error('Unsupported'));

    expect(await stageImportContent(device, PACKAGE)).toMatchObject({ kind: 'package' });
  });
});

test('a link that is repeated a thousand times keeps every note', async () => {
  const notes = Array.from({ length: 1_000 }, (_, index) => `Note ${index}`);
  const csv = ['url,note', ...notes.map(note => `https://example.com/dal,${note}`)].join('\n');

  const { saves } = await stageImportContent(await createTestDevice(), csv);

  expect(saves).toMatchObject([{ note: notes.join('\n\n') }]);
});

test('bookmarks of one video at several times become one save with a moment for each', async () => {
  const links = 'https://youtu.be/aB3dE_f-9Xk?t=250\nhttps://youtu.be/aB3dE_f-9Xk?t=95';

  const { saves } = await stageImportContent(await createTestDevice(), links);

  expect(saves).toMatchObject([
    { moments: [{ seconds: 95, label: 'Shared moment' }, { seconds: 250 }] },
  ]);
});

test('separate saves of one link stay separate in the app’s own export', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { url: 'https://example.com/dal', note: 'Mild' });
  await insertTestSave(device, { url: 'https://example.com/dal', note: 'Hot' });
  const { uri } = await exportSaves(device, buildExportRequest('csv'), ignoreProgress);

  const { saves } = await stageImportContent(device, await device.fileSystem.readBytes(uri));

  expect(saves).toMatchObject([{ note: 'Hot' }, { note: 'Mild' }]);
});
