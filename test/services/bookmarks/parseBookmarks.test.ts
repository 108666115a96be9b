import { parseBookmarks } from '@/services/bookmarks/parseBookmarks';

const RYE_URL = 'https://example.com/rye';
const DAL_URL = 'https://example.com/dal';

describe('a list of links', () => {
  test.each([
    [RYE_URL, null],
    ['example.com/rye', null],
    [`1. ${RYE_URL}`, null],
    [`Rye, dark – ${RYE_URL}`, 'Rye, dark'],
    [`- [Rye](${RYE_URL})`, 'Rye'],
    [`- [x] [Rye](${RYE_URL})`, 'Rye'],
  ])('reads the line %s', (line, personalTitle) => {
    expect(parseBookmarks(line).bookmarks).toMatchObject([{ url: RYE_URL, personalTitle }]);
  });

  test.each([
    ['after a pipe', `${RYE_URL} | Rye | Bakery\n${DAL_URL} | Dal`],
    ['on the line above', `Rye | Bakery\n${RYE_URL}\nDal\n${DAL_URL}`],
  ])('reads titles %s', (_, text) => {
    expect(parseBookmarks(text)).toMatchObject({
      bookmarks: [{ personalTitle: 'Rye | Bakery' }, { personalTitle: 'Dal' }],
      skippedRows: [],
    });
  });

  test.each([
    ['a heading above several links', `Dinner\n${RYE_URL}\n${DAL_URL}`],
    ['the text below the first link', `${RYE_URL}\nRye\n${DAL_URL}`],
    ['the text below each link', `Dinner\n\n${RYE_URL}\nRye\n${DAL_URL}\nDal`],
  ])('takes no title from %s', (_, text) => {
    expect(parseBookmarks(text).bookmarks).toMatchObject([
      { personalTitle: null },
      { personalTitle: null },
    ]);
  });

  test('keeps the commas of a link', () => {
    const { bookmarks } = parseBookmarks(`https://example.com/@50,30,9z\n${RYE_URL}`);

    expect(bookmarks).toMatchObject([{ url: 'https://example.com/@50,30,9z' }, { url: RYE_URL }]);
  });

  test('keeps a line of several links as the note of each', () => {
    const line = `Serve ${RYE_URL} with ${DAL_URL}`;

    expect(parseBookmarks(line).bookmarks).toMatchObject([
      { url: RYE_URL, note: line },
      { url: DAL_URL, note: line },
    ]);
  });

  test('reports a line without a link, but not an empty line', () => {
    const { skippedRows } = parseBookmarks(`${RYE_URL}\n\nBuy flour`);

    expect(skippedRows).toEqual([{ rowNumber: 3, reason: 'noLink' }]);
  });
});

test('includes duplicates', () => {
  expect(parseBookmarks(`${RYE_URL}\n${RYE_URL}`).bookmarks).toHaveLength(2);
});

test('drops a title that repeats the URL', () => {
  const { bookmarks } = parseBookmarks(`Title,URL\n${RYE_URL},${RYE_URL}`);

  expect(bookmarks).toMatchObject([{ personalTitle: null }]);
});

test('replaces the line breaks and control characters of a title', () => {
  const { bookmarks } = parseBookmarks(`Title,URL\n"Dark\n\n rye\u001bloaf",${RYE_URL}`);

  expect(bookmarks).toMatchObject([{ personalTitle: 'Dark rye loaf' }]);
});

test('keeps a title over 500 characters in the note', () => {
  const title = 'a'.repeat(501);

  const { bookmarks } = parseBookmarks(`Title,URL,Note\n${title},${RYE_URL},Bake hot`);

  expect(bookmarks).toMatchObject([
    { personalTitle: `${'a'.repeat(499)}…`, note: `Bake hot\n\n${title}` },
  ]);
});

test('keeps a listed title over 500 characters in the note', () => {
  const line = `${'a'.repeat(501)} ${RYE_URL}`;

  expect(parseBookmarks(line).bookmarks).toMatchObject([{ note: line }]);
});

test('keeps a Topic name over 40 characters in the note', () => {
  const name = 'b'.repeat(41);

  const { bookmarks } = parseBookmarks(`URL,Tags\n${RYE_URL},${name}`);

  expect(bookmarks).toMatchObject([{ topicNames: [`${'b'.repeat(39)}…`], note: name }]);
});

test.each([`[{"url": "${RYE_URL}"}]`, `{\\rtf1 ${RYE_URL}}`])('rejects the format of %s', text => {
  expect(() => parseBookmarks(text)).toThrow('unsupportedFormat');
});
