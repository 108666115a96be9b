import fc from 'fast-check';

import { readBookmarkFiles } from '@/services/bookmarks/readBookmarkFiles';
import { exportSaves } from '@/services/export/exportSaves';
import { PURPOSES, VIEW_STATUSES } from '@/types/save';
import { buildTopicKey } from '@/utils/text/buildTopicKey';
import { createTestDevice, TEST_START_TIME, type TestDevice } from '@test/support/createTestDevice';
import { buildExportRequest, exportText } from '@test/support/exportText';
import { snapshotVault } from '@test/support/snapshotVault';
import { insertTestSave, insertTestTopic } from '@test/support/testRows';
import { ignoreProgress, importContent } from '@test/support/transferFiles';

const LINE_FRAGMENTS = [...',;|/"\'=+-@[]\\ \t', 'Борщ', '🍞', '</A>', '&amp;', 'Archive', 'a.com'];

function createTextArbitrary(fragments: string[]) {
  return fc
    .string({ unit: fc.constantFrom(...fragments), maxLength: 5 })
    .map(text => text.trim())
    .filter(text => text !== '');
}

const lineArbitrary = createTextArbitrary(LINE_FRAGMENTS);
const noteArbitrary = createTextArbitrary([...LINE_FRAGMENTS, '\n', '\n\n', 'https://example.org']);
const topicNamesArbitrary = fc.uniqueArray(lineArbitrary, {
  selector: buildTopicKey,
  maxLength: 3,
});
const fieldsArbitrary = fc.record({
  url: fc.constantFrom('https://example.com/@50,30;9z', 'https://example.com/?a=1&copy=2#b'),
  personalTitle: fc.option(lineArbitrary),
  originalTitle: fc.constantFrom(null, '="Source" <title>'),
  creator: fc.option(lineArbitrary),
  imageUrl: fc.constantFrom(null, 'https://example.com/cover.jpg'),
  note: noteArbitrary,
  takeaway: noteArbitrary,
  purpose: fc.constantFrom(null, ...PURPOSES),
  viewStatus: fc.constantFrom(...VIEW_STATUSES),
  favourite: fc.boolean(),
  archived: fc.boolean(),
  createdAt: fc.integer({ min: 1, max: TEST_START_TIME }),
});

describe.each([
  ['csv', 'en'],
  ['csv', 'uk'],
  ['html', 'en'],
] as const)('%s in %s', (format, language) => {
  const request = buildExportRequest(format, language);

  async function readExportedFile(device: TestDevice) {
    const { uri } = await exportSaves(device, request, ignoreProgress);
    return readBookmarkFiles(device, [uri], 'Shared moment', ignoreProgress);
  }

  test('is read back with the same fields and Topics', async () => {
    const property = fc.asyncProperty(
      fieldsArbitrary,
      topicNamesArbitrary,
      async (fields, topicNames) => {
        const device = await createTestDevice();
        const topicIds = [];
        for (const name of topicNames) topicIds.push((await insertTestTopic(device, name)).id);
        await insertTestSave(device, { ...fields, topicIds });

        expect(await readExportedFile(device)).toMatchObject({
          saves: [{ ...fields, topicNames }],
          skippedRows: [],
          isAppExport: true,
        });
      }
    );

    await fc.assert(property, { seed: 6, numRuns: 50 });
  });

  test('changes nothing when it is merged into the same vault', async () => {
    const device = await createTestDevice();
    const topic = await insertTestTopic(device, 'Salt, fat | acid/heat');
    await insertTestSave(device);
    await insertTestSave(device, { note: 'Mix\r\nBake\rCool', takeaway: 'Wait\r\na day' });
    await insertTestSave(device, { originalTitle: 'Source title', archived: true });
    await insertTestSave(device, { url: 'https://youtu.be/q3Xw9LmT0aE?t=95', moments: [{}] });
    await insertTestSave(device, {
      personalTitle: '=Rye  loaf',
      note: '- mix\n- bake',
      topicIds: [topic.id],
    });
    const expectedSnapshot = await snapshotVault(device);

    await importContent(device, await exportText(device, format, language));

    expect(await snapshotVault(device)).toEqual(expectedSnapshot);
  });
});
