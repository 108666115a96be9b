import { listRecentSearches, recordRecentSearch } from '@/database/recentSearchRepository';
import { createTestDevice } from '@test/support/createTestDevice';

async function recordAndListSearches(texts: string[]) {
  const { database, clock } = await createTestDevice();
  for (const text of texts) await recordRecentSearch(database, { text, usedAt: clock.getTime() });
  const searches = await listRecentSearches(database);
  return searches.map(search => search.text);
}

test('only the last 10 searches are kept, most recent first', async () => {
  expect(await recordAndListSearches([...'abcdefghijkl'])).toEqual([...'lkjihgfedc']);
});

test('a search replaces an earlier one that differs only in case or accents', async () => {
  expect(await recordAndListSearches(['creme', 'miso', 'Crème'])).toEqual(['Crème', 'miso']);
});
