import { MAX_BOOKMARK_COUNT, MAX_BOOKMARK_FILE_BYTES } from '@/constants/limits';
import { createI18n } from '@/i18n/createI18n';
import { getBookmarkErrorMessage } from '@/services/bookmarks/getBookmarkErrorMessage';
import { readBookmarkFiles } from '@/services/bookmarks/readBookmarkFiles';
import { createTestDevice } from '@test/support/createTestDevice';
import { cancelAtStage, ignoreProgress } from '@test/support/transferFiles';

const BORSHCH_CSV = 'Title,URL\nБорщ,https://example.com/borshch\n';

async function readParts(parts: (string | Buffer)[], reportProgress = ignoreProgress) {
  const device = await createTestDevice();
  const uris = parts.map((part, index) => {
    const uri = `${device.fileSystem.cacheDirectory}/part_${index}`;
    device.fileSystem.writeBytes(uri, new Uint8Array(Buffer.from(part)));
    return uri;
  });
  return readBookmarkFiles(device, uris, 'Shared moment', reportProgress);
}

test('builds a classified save that has a personal title and no preview', async () => {
  const { saves } = await readParts(['Title,URL\nTravis picking,https://youtu.be/q3Xw9LmT0aE']);

  expect(saves).toMatchObject([
    { sourceKind: 'youtube', personalTitle: 'Travis picking', originalTitle: null, imageUrl: null },
  ]);
});

test('reads each part with its own header', async () => {
  const { saves } = await readParts([BORSHCH_CSV, 'url;title\nhttps://example.com/dal;Dal']);

  expect(saves.map(save => save.personalTitle)).toEqual(['Борщ', 'Dal']);
});

test.each([
  ['spring 2024', 'spring 2024', 1],
  ['2024-03-05', '', 0],
  ['0', '', 0],
])(
  'the date "%s" gives the note "%s" and %i unreadable dates',
  async (date, note, unreadableDateCount) => {
    expect(await readParts([`URL,Date\nhttps://example.com,${date}`])).toMatchObject({
      saves: [{ note }],
      unreadableDateCount,
    });
  }
);

test('gives undated bookmarks descending times', async () => {
  const { saves } = await readParts(['https://example.com/rye\nhttps://example.com/dal']);

  expect(saves[0]!.createdAt).toBeGreaterThan(saves[1]!.createdAt);
});

test.each([
  ['UTF-8', Buffer.from(`\ufeff${BORSHCH_CSV}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${BORSHCH_CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${BORSHCH_CSV}`, 'utf16le').swap16()],
])('decodes %s with a byte order mark', async (_, bytes) => {
  const { saves } = await readParts([bytes]);

  expect(saves).toMatchObject([{ personalTitle: 'Борщ' }]);
});

test.each([
  ['Latin-1', Buffer.from('Crème https://example.com', 'latin1')],
  ['UTF-16 without a byte order mark', Buffer.from(BORSHCH_CSV, 'utf16le')],
])('rejects %s', async (_, bytes) => {
  await expect(readParts([bytes])).rejects.toMatchObject({ reason: 'unreadableEncoding' });
});

test('rejects parts whose total size is over the limit, without reading them', async () => {
  const device = await createTestDevice();
  jest.spyOn(device.fileSystem, 'getFileSize').mockResolvedValue(MAX_BOOKMARK_FILE_BYTES / 2 + 1);
  const readBytes = jest.spyOn(device.fileSystem, 'readBytes');

  const result = readBookmarkFiles(
    device,
    ['file:///a.csv', 'file:///b.csv'],
    'Shared moment',
    ignoreProgress
  );

  await expect(result).rejects.toMatchObject({ reason: 'fileTooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([
  ['HTML', '<DL>', '<DT><A HREF="https://example.com">A</A>\n'],
  ['CSV', 'URL\n', 'https://example.com\n'],
  ['a list', '', 'https://example.com\n'],
])('rejects %s with more links than the limit', async (_, header, row) => {
  const text = header + row.repeat(MAX_BOOKMARK_COUNT + 1);

  await expect(readParts([text])).rejects.toMatchObject({ reason: 'tooManyLinks' });
});

test.each(['', 'Title,URL\n', 'Buy flour'])('rejects %j, which has no links', async text => {
  await expect(readParts([text])).rejects.toMatchObject({ reason: 'noLinks' });
});

test('reports progress between batches', async () => {
  const reportProgress = jest.fn(ignoreProgress);

  await readParts(['https://example.com\n'.repeat(250)], reportProgress);

  expect(reportProgress).toHaveBeenLastCalledWith({
    stage: 'saves',
    completedCount: 200,
    totalCount: 250,
  });
});

test('stops when it is cancelled', async () => {
  await expect(readParts([BORSHCH_CSV], cancelAtStage('reading'))).rejects.toThrow('cancelled');
});

test('an ambiguous date gets a message with its row, its value and the fix', async () => {
  const error = await readParts(['URL,Date\n\nhttps://example.com,01/02/2024']).catch(
    cause => cause
  );

  expect(getBookmarkErrorMessage(createI18n('en').t, error)).toBe(
    'The date “01/02/2024” in row 3 could start with the day or the month. Write the dates as year-month-day, like 2024-12-31, then import again.'
  );
});
