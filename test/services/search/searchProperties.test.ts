import fc from 'fast-check';

import { editSave } from '@/services/saves/editSave';
import { searchSaves } from '@/services/search/searchSaves';
import { DEFAULT_SAVE_FILTER } from '@/types/saveFilter';
import { parseSearchTerms } from '@/utils/search/parseSearchTerms';
import { createTestDevice } from '@test/support/createTestDevice';
import { insertTestSave } from '@test/support/testRows';

const SYNTAX_FRAGMENTS = [
  ...'"\'*^:(){}[]+-.\\%_?$|# \0\ud800',
  'AND',
  'OR',
  'NOT',
  'NEAR',
  'title',
];
const LETTERS = [...'aeßœİéмʼ’йї\u0301寿が🍕½ﬁΣ'];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SYNTAX_FRAGMENTS),
    fc.constantFrom(...LETTERS),
    fc.string({ unit: 'grapheme', maxLength: 2 })
  ),
});

test('no query throws', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { note: [...SYNTAX_FRAGMENTS, ...LETTERS].join(' ') });

  const property = fc.asyncProperty(textArbitrary, async query => {
    await expect(searchSaves(device, query, DEFAULT_SAVE_FILTER)).resolves.toHaveProperty(
      'results'
    );
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test('any title with a word is found and highlighted by its own text', async () => {
  const device = await createTestDevice();
  const { id: saveId } = await insertTestSave(device);

  const property = fc.asyncProperty(textArbitrary, async personalTitle => {
    fc.pre(parseSearchTerms(personalTitle).length > 0 && !personalTitle.includes('\0'));
    await editSave(device, { saveId, changes: { personalTitle } });

    const { results } = await searchSaves(device, personalTitle, DEFAULT_SAVE_FILTER);

    expect(results[0].titleSegments).toContainEqual(expect.objectContaining({ isMatch: true }));
  });

  await fc.assert(property, { seed: 1, numRuns: 150 });
});
