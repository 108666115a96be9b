import { parseBookmarks } from '@/services/bookmarks/parseBookmarks';

const RYE_URL = 'https://example.com/rye';
const DAL_URL = 'https://example.com/dal';

function parseLines(...lines: string[]) {
  return parseBookmarks(lines.join('\n'));
}

describe('products', () => {
  test('reads the tags and status of Pocket', () => {
    const { bookmarks } = parseLines(
      'title,url,time_added,cursor,tags,status',
      `Rye,${RYE_URL},1709629950,77,bread|weekend,archive`
    );

    expect(bookmarks).toMatchObject([
      { topicNames: ['bread', 'weekend'], archived: true, createdAt: 1_709_629_950_000 },
    ]);
  });

  test('reads the notes, path and favourite of Raindrop', () => {
    const { bookmarks } = parseLines(
      'id,title,note,excerpt,url,folder,tags,created,cover,highlights,favorite',
      `7,Rye,Bake hot,A dense loaf,${RYE_URL},Food / Bread,"bread, slow",,${RYE_URL}.jpg,Wait a day,true`
    );

    expect(bookmarks).toMatchObject([
      {
        url: RYE_URL,
        note: 'Bake hot\n\nA dense loaf\n\nWait a day',
        topicNames: ['Food', 'Bread', 'slow'],
        favourite: true,
        imageUrl: null,
      },
    ]);
  });

  test('reads the tags and location of Readwise Reader', () => {
    const { bookmarks } = parseLines(
      'URL,Document tags,Location',
      `${RYE_URL},"['bread', 'rye']",archive`
    );

    expect(bookmarks).toMatchObject([{ topicNames: ['bread', 'rye'], archived: true }]);
  });

  test('reads the JSON tags of Instapaper', () => {
    const { bookmarks } = parseLines('URL,Title,Tags', `${RYE_URL},Rye,"[""salt, fat"",""rye""]"`);

    expect(bookmarks).toMatchObject([{ topicNames: ['salt, fat', 'rye'] }]);
  });

  test.each([
    ['Unread', false, false],
    ['Unsorted', false, false],
    ['Archive', true, false],
    ['Trash', true, false],
    ['Starred', false, true],
  ])('reads the group %s as a state', (groupName, archived, favourite) => {
    const { bookmarks } = parseLines('URL,Folder', `${RYE_URL},${groupName}`);

    expect(bookmarks).toMatchObject([{ topicNames: [], archived, favourite }]);
  });
});

describe('layouts', () => {
  const header = 'Title,URL,Date\n';
  const rows = `Житній хліб,${RYE_URL},2024-03-25\nDal,${DAL_URL},2024-01-02\n`;
  const cleanText = header + rows;

  test.each([
    ['commas', cleanText],
    ['semicolons', cleanText.replaceAll(',', ';')],
    ['tabs', cleanText.replaceAll(',', '\t')],
    ['spaces after commas', cleanText.replaceAll(',', ', ')],
    ['a sep= line', `sep=;\n${cleanText.replaceAll(',', ';')}`],
    ['a byte order mark', `\ufeff${cleanText}`],
    ['CRLF', cleanText.replaceAll('\n', '\r\n')],
    ['empty rows', cleanText.replaceAll('\n', '\n\n,,\n')],
    ['a title above the header', `Notes, March\n\n${cleanText}`],
    ['a code fence', `\`\`\`csv\n${cleanText}\`\`\``],
    ['an upper-case header', `TITLE,URL,DATE_ADDED\n${rows}`],
    ['a Ukrainian header', `Назва,Посилання,Дата\n${rows}`],
    ['a header in an unknown language', `Titolo,Indirizzo,Giorno\n${rows}`],
    ['an unknown name for the URL', `Title,Recipe page,Date\n${rows}`],
    ['an unknown name for the title', `Dish,URL,Date\n${rows}`],
    ['no header', rows],
  ])('reads a file with %s', (_, text) => {
    expect(parseBookmarks(text)).toMatchObject({
      bookmarks: [
        { url: RYE_URL, personalTitle: 'Житній хліб', createdAt: new Date(2024, 2, 25).getTime() },
        { url: DAL_URL, personalTitle: 'Dal', createdAt: new Date(2024, 0, 2).getTime() },
      ],
      skippedRows: [],
    });
  });

  test('keeps the commas of links in a file of one column', () => {
    const { bookmarks } = parseLines('URL', 'https://example.com/@50,30,9z');

    expect(bookmarks).toMatchObject([{ url: 'https://example.com/@50,30,9z' }]);
  });

  test.each([
    ['a Website column of names', `Title,Website,Video\nRye,Bakery,${RYE_URL}`],
    ['a space before a quoted link', `Title, URL\n"Rye", "${RYE_URL}"`],
    ['no header and a space after each comma', `${RYE_URL}, Rye\n${DAL_URL}, Dal`],
  ])('finds the links of a file with %s', (_, text) => {
    expect(parseBookmarks(text).bookmarks[0]).toMatchObject({ url: RYE_URL, personalTitle: 'Rye' });
  });

  test('keeps several candidates for the title in the note', () => {
    const { bookmarks } = parseLines('Cook,Dish,URL', `Olha,Rye,${RYE_URL}`);

    expect(bookmarks).toMatchObject([{ personalTitle: null, note: 'Olha\n\nRye' }]);
  });
});

describe('faults', () => {
  test.each([
    ['an empty URL cell', 'Rye,', 'noLink'],
    ['a file URL', 'Rye,file:///rye.pdf', 'notWebLink'],
    ['two links in a cell', `Rye,${RYE_URL} ${DAL_URL}`, 'notWebLink'],
    ['a link over the limit', `Rye,${RYE_URL}${'e'.repeat(8_192)}`, 'linkTooLong'],
    ['an unquoted comma in its link', `Rye,${RYE_URL},dark`, 'extraCells'],
  ])('skips a row with %s', (_, row, reason) => {
    expect(parseLines('Title,URL', row, `Dal,${DAL_URL}`)).toMatchObject({
      bookmarks: [{ url: DAL_URL }],
      skippedRows: [{ rowNumber: 2, reason }],
    });
  });

  test.each([`Dal,${DAL_URL}`, `"Dal",${DAL_URL}`, `Pan 12",${DAL_URL}`])(
    'rejects an unclosed quote before the row %s',
    nextRow => {
      expect(() => parseLines('Title,URL', `"Rye,${RYE_URL}`, nextRow)).toThrow(
        'unclosedQuote in row 2'
      );
    }
  );

  test.each([
    ['two text columns and no header', ['', `Rye,Bake hot,${RYE_URL}`]],
    ['commas that can be part of the links', ['', `${RYE_URL},Rye`, `${DAL_URL},Dal`]],
    ['two unnamed link columns', ['Title,Photo,Page', `Rye,${RYE_URL}.jpg,${RYE_URL}`]],
  ])('rejects a file with %s', (_, lines) => {
    expect(() => parseLines(...lines)).toThrow('ambiguousColumn in row 2');
  });
});
