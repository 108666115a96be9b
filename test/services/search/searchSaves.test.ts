import { captureSaves } from '@/services/capture/captureSaves';
import { searchSaves } from '@/services/search/searchSaves';
import { DEFAULT_SAVE_FILTER } from '@/types/saveFilter';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import {
  buildTestSave,
  insertTestSave,
  insertTestTopic,
  insertTestTryList,
} from '@test/support/testRows';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function insertSave(fields) {
  return insertTestSave(device, { url: 'https://site.org/', originalTitle: 'Untitled', ...fields });
}

function searchVault(query, filter = {}, offset = 0) {
  return searchSaves(device, query, { ...DEFAULT_SAVE_FILTER, ...filter }, offset);
}

async function searchTitles(query, filter = {}) {
  const { results } = await searchVault(query, filter);
  return results.map(result => result.save.originalTitle);
}

function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

async function searchFieldMatches(query) {
  const { results } = await searchVault(query);
  return results
    .flatMap(result => result.fieldMatches)
    .map(match => `${match.name}: ${formatSegments(match.segments)}`);
}

describe('matching', () => {
  test.each([
    ['caramel', 'Let them caramelise', 'Let them [caramel]ise'],
    ['creme', 'Crème brûlée', '[Crème] brûlée'],
    ['CRÈME', 'creme fraiche', '[creme] fraiche'],
    ['cafe', 'Cafe\u0301 noir', '[Cafe\u0301] noir'],
    ['boeuf', 'Un bœuf tendre', 'Un [bœuf] tendre'],
    ['strasse', 'Große Straße hier', 'Große [Straße] hier'],
    ['kuchen', 'Süßer Apfelkuchen', 'Süßer Apfel[kuchen]'],
    ['pina', 'Piña colada', '[Piña] colada'],
    ["м'ясо", 'Свіже мʼясо', 'Свіже [мʼясо]'],
    ['мясо', 'М’ясо на грилі', '[М’ясо] на грилі'],
    ['oignon', 'Soupe à l’oignon', 'Soupe à l’[oignon]'],
    ['node.js', 'Streams in Node.js', 'Streams in [Node].[js]'],
    ['nodejs', 'Streams in Node.js', 'Streams in [Node.js]'],
    ['c++', 'Modern C++ only', 'Modern [C++] only'],
    ['f#', 'Play F♯m7', 'Play [F♯]m7'],
    ['stir-fry', 'Quick stir fry', 'Quick [stir] [fry]'],
    ['"sous vide', 'Sous vide eggs', '[Sous] [vide] eggs'],
    ['salt AND', 'Salt and pepper', '[Salt] [and] pepper'],
    ['p', 'Apple pie', 'Apple [p]ie'],
    ['🍕', 'Friday🍕night', 'Friday[🍕]night'],
    ['寿司', '美味しい寿司です', '美味しい[寿司]です'],
    ['cara ramel', 'Caramel', '[Caramel]'],
  ])('%s finds and highlights "%s"', async (query, note, expectedExcerpt) => {
    await insertSave({ note });

    expect(await searchFieldMatches(query)).toEqual([`note: ${expectedExcerpt}`]);
  });

  test.each([
    ['c++', 'Plain C code'],
    ['salt OR sugar', 'Salt'],
    ['pp', 'Apple'],
    ['мий', 'мии'],
    ['*', 'Anything *'],
  ])('%s does not find "%s"', async (query, note) => {
    await insertSave({ note });

    expect(await searchTitles(query)).toEqual([]);
  });

  test.each(['watch', 'eco'])('%s does not find a save by its YouTube address', async query => {
    await insertSave({ url: 'https://www.youtube.com/watch?v=aaaaaaaaaaa' });

    expect(await searchTitles(query)).toEqual([]);
  });
});

describe('fields', () => {
  test.each([
    ['originalTitle: [Miso] soup', { personalTitle: 'Mine', originalTitle: 'Miso soup' }],
    ['takeaway: Less [miso]', { takeaway: 'Less miso' }],
    ['checklist: Add [miso]', { checklistItems: [{ text: 'Boil' }, { text: 'Add miso' }] }],
    ['moment: The [miso] part', { moments: [{ label: 'The miso part' }] }],
    ['creator: [Miso] Kitchen', { creator: 'Miso Kitchen' }],
    ['link: [miso].org', { url: 'https://www.miso.org/' }],
    ['link: site.org › white [miso] › tips', { url: 'https://site.org/white-miso/48213/tips' }],
  ])('a result names its match as "%s"', async (expectedMatch, fields) => {
    await insertSave(fields);

    expect(await searchFieldMatches('miso')).toEqual([expectedMatch]);
  });

  test('terms can match in a Topic and in a Try List result', async () => {
    const topic = await insertTestTopic(device, 'Baking');
    const save = await insertSave({ topicIds: [topic.id] });
    await insertTestTryList(device, {}, [{ saveId: save.id, resultNote: 'Too dense' }]);

    expect(await searchFieldMatches('baking dense')).toEqual([
      'result: Too [dense]',
      'topic: [Baking]',
    ]);
  });

  test('a title match is highlighted in the title', async () => {
    await insertSave({ personalTitle: 'Salted caramel' });

    const { results } = await searchVault('caramel');

    expect(formatSegments(results[0].titleSegments)).toBe('Salted [caramel]');
  });

  test('the first three matching moments are listed even when the title matches', async () => {
    const moments = [40, 30, 20, 10].map(seconds => ({ label: 'Thumb', seconds }));
    await insertSave({ originalTitle: 'Thumb', moments });

    const { results } = await searchVault('thumb');

    expect(results[0].fieldMatches.map(match => match.moment.seconds)).toEqual([10, 20, 30]);
  });

  test('a long note is cut to the words around its match', async () => {
    await insertSave({ note: `${'before\n'.repeat(500)}caramel${' after'.repeat(500)}` });

    expect(await searchFieldMatches('caramel')).toEqual([
      `note: …${'before '.repeat(5)}[caramel]${' after'.repeat(24)} …`,
    ]);
  });
});

describe('ranking', () => {
  test('titles rank before other fields, and word starts before word middles', async () => {
    await insertSave({ originalTitle: 'Kuchen' });
    await insertSave({ originalTitle: 'Apfelkuchen' });
    await insertSave({ originalTitle: 'Takeaway', takeaway: 'Kuchen' });
    await insertSave({ originalTitle: 'Note start', note: 'Kuchen '.repeat(50) });
    await insertSave({ originalTitle: 'Note middle', note: 'Apfelkuchen' });

    expect(await searchTitles('kuchen')).toEqual([
      'Kuchen',
      'Apfelkuchen',
      'Takeaway',
      'Note start',
      'Note middle',
    ]);
  });

  test('a title with every term ranks before a title with one', async () => {
    await insertSave({ originalTitle: 'Miso ramen' });
    await insertSave({ originalTitle: 'Ramen', note: 'Miso' });
    await insertSave({ originalTitle: 'Dinner', note: 'Miso ramen' });

    expect(await searchTitles('miso ramen')).toEqual(['Miso ramen', 'Ramen', 'Dinner']);
  });

  test('pages list every match once, latest first within a rank', async () => {
    const buildSaves = (length, fields) => Array.from({ length }, () => buildTestSave(fields));
    // Enough matches that the first page comes from titles alone and later pages are scored.
    const titleMatches = buildSaves(25, { originalTitle: 'Miso' });
    const noteMatches = buildSaves(140, { note: 'Miso' });
    await captureSaves(device, [...titleMatches, ...noteMatches]);

    const pages = [await searchVault('miso')];
    while (pages.at(-1).nextOffset) {
      pages.push(await searchVault('miso', {}, pages.at(-1).nextOffset));
    }

    const resultIds = pages.flatMap(page => page.results.map(result => result.save.id));
    const expectedSaves = [...titleMatches.toReversed(), ...noteMatches.toReversed()];
    expect(resultIds).toEqual(expectedSaves.map(save => save.id));
  });
});

describe('filters', () => {
  test.each([
    [{ contentTypes: ['video'] }, { contentType: 'video' }],
    [{ purposes: ['Try'] }, { purpose: 'Try' }],
    [{ viewStatus: 'Viewed' }, { viewStatus: 'Viewed' }],
    [{ withMomentsOnly: true }, { moments: [{}] }],
    [{ archived: 'only' }, { archived: true }],
  ])('%j narrows the results', async (filter, fields) => {
    await insertSave({ originalTitle: 'Miso included', ...fields });
    await insertSave({ originalTitle: 'Miso excluded' });

    expect(await searchTitles('miso', filter)).toEqual(['Miso included']);
  });

  test.each([
    ['exclude', { matchCount: 1, hiddenArchivedCount: 1 }],
    ['include', { matchCount: 2, hiddenArchivedCount: 0 }],
  ])(
    'with archived: %s, the counts respect the other filters',
    async (archived, expectedCounts) => {
      await insertSave({ note: 'Miso', purpose: 'Try' });
      await insertSave({ note: 'Miso', purpose: 'Try', archived: true });
      await insertSave({ note: 'Miso', purpose: 'Fun', archived: true });

      expect(await searchVault('miso', { archived, purposes: ['Try'] })).toMatchObject(
        expectedCounts
      );
    }
  );
});

describe('a query that matches hundreds of titles', () => {
  beforeEach(() => {
    const saves = Array.from({ length: 303 }, (_, index) =>
      buildTestSave({ originalTitle: 'Miso soup', archived: index < 3 })
    );
    return captureSaves(device, saves);
  });

  test('is counted only up to the first match above 200', async () => {
    expect(await searchVault('miso')).toMatchObject({ matchCount: 201 });
  });

  test('reports the hidden archived matches on its last page', async () => {
    const lastPage = await searchVault('miso', {}, 290);

    expect(lastPage).toMatchObject({ nextOffset: null, hiddenArchivedCount: 3 });
  });
});
