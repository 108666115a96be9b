import { parseBookmarks } from '@/services/bookmarks/parseBookmarks';
import { exportSaves } from '@/services/export/exportSaves';
import { createTestDevice } from '@test/support/createTestDevice';
import { buildExportRequest } from '@test/support/exportText';
import { insertTestSave } from '@test/support/testRows';
import { cancelAtStage, ignoreProgress, listStagedFiles } from '@test/support/transferFiles';

test.each([
  ['markdown', 'Knackmark saves 2027-03-15.md', 'text/markdown'],
  ['csv', 'Knackmark saves 2027-03-15.csv', 'text/csv'],
  ['html', 'Knackmark saves 2027-03-15.html', 'text/html'],
] as const)('names the %s file %s', async (format, name, mime) => {
  const device = await createTestDevice();
  await insertTestSave(device);

  const file = await exportSaves(device, buildExportRequest(format), ignoreProgress);

  expect(file).toMatchObject({ name, mime });
});

test('exports only the selected saves, newest first', async () => {
  const device = await createTestDevice();
  const oldSave = await insertTestSave(device);
  await insertTestSave(device);
  const newSave = await insertTestSave(device);
  const request = { ...buildExportRequest('csv'), saveIds: [oldSave.id, newSave.id] };

  const { uri } = await exportSaves(device, request, ignoreProgress);

  const { bookmarks } = parseBookmarks(await device.fileSystem.readText(uri));
  expect(bookmarks.map(bookmark => bookmark.url)).toEqual([newSave.url, oldSave.url]);
});

test.each(['saves', 'archive'] as const)(
  'writes no file when cancelled in stage %s',
  async stage => {
    const device = await createTestDevice();
    await insertTestSave(device);

    const result = exportSaves(device, buildExportRequest('csv'), cancelAtStage(stage));

    await expect(result).rejects.toThrow('cancelled');
    expect(listStagedFiles(device)).toEqual([]);
  }
);
