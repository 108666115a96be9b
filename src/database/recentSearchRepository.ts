import { MAX_RECENT_SEARCHES } from '@/constants/limits';
import type { RecentSearch } from '@/types/activity';
import type { SqlExecutor } from '@/types/sql';
import { foldText } from '@/utils/text/foldText';

import { insertRows, selectRows } from './rows';

/** Returns the searches, most recent first. */
export function listRecentSearches(executor: SqlExecutor): Promise<RecentSearch[]> {
  return selectRows(executor, 'recentSearch', 'ORDER BY usedAt DESC');
}

export function deleteRecentSearch(executor: SqlExecutor, text: string): Promise<void> {
  return executor.run('DELETE FROM recentSearch WHERE text = ?', [text]);
}

export function clearRecentSearches(executor: SqlExecutor): Promise<void> {
  return executor.run('DELETE FROM recentSearch');
}

/** Replaces a search that differs only in case or accents, and keeps MAX_RECENT_SEARCHES. */
export async function recordRecentSearch(
  transaction: SqlExecutor,
  search: RecentSearch
): Promise<void> {
  const storedSearches = await listRecentSearches(transaction);
  const otherSearches = storedSearches.filter(
    ({ text }) => foldText(text) !== foldText(search.text)
  );
  const searches = [search, ...otherSearches].slice(0, MAX_RECENT_SEARCHES);
  await clearRecentSearches(transaction);
  await insertRows(transaction, 'recentSearch', searches);
}
