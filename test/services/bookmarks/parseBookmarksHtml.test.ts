import { parseBookmarks } from '@/services/bookmarks/parseBookmarks';

const RYE_ENTRY = '<DT><A HREF="https://example.com/rye">Rye</A>';
const DAL_ENTRY = '<DT><A HREF="https://example.com/dal">Dal</A>';

function buildGroup(name: string, content: string, attributes = '') {
  return `<DT><H3 ${attributes}>${name}</H3>\n<DL><p>\n${content}\n</DL><p>`;
}

function parseEntries(...entries: string[]) {
  const lines = ['<!DOCTYPE NETSCAPE-Bookmark-file-1>', '<DL><p>', ...entries, '</DL><p>'];
  return parseBookmarks(lines.join('\n'));
}

test('reads the link, title, date, tags and description of an entry', () => {
  const { bookmarks } = parseEntries(
    '<DT><A HREF="https://example.com/?a=1&amp;b=2" ADD_DATE="1709629950" TAGS="rye,weekend">Salt &amp; rye</A>',
    '<DD>Proof overnight<br>Bake hot'
  );

  expect(bookmarks).toMatchObject([
    {
      url: 'https://example.com/?a=1&b=2',
      personalTitle: 'Salt & rye',
      createdAt: 1_709_629_950_000,
      topicNames: ['rye', 'weekend'],
      note: 'Proof overnight\nBake hot',
    },
  ]);
});

test('makes each enclosing group a Topic', () => {
  const { bookmarks } = parseEntries(
    buildGroup('Cooking', buildGroup('Bread', RYE_ENTRY) + DAL_ENTRY),
    DAL_ENTRY
  );

  expect(bookmarks.map(bookmark => bookmark.topicNames)).toEqual([
    ['Cooking', 'Bread'],
    ['Cooking'],
    [],
  ]);
});

test.each([
  ['Leiste', 'PERSONAL_TOOLBAR_FOLDER="true"'],
  ['Sonstige', 'UNFILED_BOOKMARKS_FOLDER="true"'],
  ['Leseliste', 'id="com.apple.ReadingList"'],
  ['Favoriten', 'FOLDED'],
])('makes no Topic of the browser group %s with %s', (name, attributes) => {
  const { bookmarks } = parseEntries(buildGroup(name, RYE_ENTRY, attributes));

  expect(bookmarks).toMatchObject([{ topicNames: [] }]);
});

test('keeps a browser group named Archive as a Topic', () => {
  const { bookmarks } = parseEntries(buildGroup('Archive', RYE_ENTRY));

  expect(bookmarks).toMatchObject([{ topicNames: ['Archive'], archived: false }]);
});

test('does not attach the description of a group to a bookmark', () => {
  const { bookmarks } = parseEntries(
    RYE_ENTRY,
    '<DT><H3>Soups</H3>',
    '<DD>For winter',
    `<DL><p>${DAL_ENTRY}</DL>`
  );

  expect(bookmarks).toMatchObject([{ note: '' }, { note: '', topicNames: ['Soups'] }]);
});

test('reports the line of an entry that is not a web link', () => {
  const { skippedRows } = parseEntries(RYE_ENTRY, '<DT><A HREF="javascript:print()">Print</A>');

  expect(skippedRows).toEqual([{ rowNumber: 4, reason: 'notWebLink' }]);
});

test('reads titles that span the chunks in which the file is parsed', () => {
  const { bookmarks } = parseEntries(
    `<DT><A HREF="https://example.com/rye">${'R&amp;B '.repeat(100)}</A>`.repeat(50)
  );

  const expectedTitle = 'R&B '.repeat(100).trim();
  expect(bookmarks.map(bookmark => bookmark.personalTitle)).toEqual(Array(50).fill(expectedTitle));
});

test('takes the archived state from the headings of a Pocket file', () => {
  const { bookmarks } = parseBookmarks(`<html><body>
    <h1>Unread</h1><ul><li><a href="https://example.com/rye" time_added="1709629950">Rye</a></li></ul>
    <h1>Read Archive</h1><ul><li><a href="https://example.com/dal" tags="">Dal</a></li></ul>`);

  expect(bookmarks).toMatchObject([
    { archived: false, createdAt: 1_709_629_950_000 },
    { archived: true, createdAt: null },
  ]);
});
