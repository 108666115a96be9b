import { getSaveSummaries } from '@/database/saveSummaryRepository';
import { listSearchDocuments } from '@/database/searchDocumentRepository';
import {
  countMatches,
  listMatches,
  type MatchCounts,
  type SearchMatch,
} from '@/database/searchMatchRepository';
import type { Services } from '@/services/Services';
import type { SaveFilter } from '@/types/saveFilter';
import type { SqlExecutor } from '@/types/sql';
import { buildSearchResult } from '@/utils/search/buildSearchResult';
import { buildTermPattern } from '@/utils/search/buildTermPattern';
import { parseSearchTerms } from '@/utils/search/parseSearchTerms';
import type { SearchResult } from '@/utils/search/searchTypes';

export const SEARCH_PAGE_SIZE = 30;

/** The counts cover every match, not only the page's `results`. */
export interface SearchPage extends MatchCounts {
  results: SearchResult[];
  /** Null on the last page. */
  nextCursor: SearchMatch | null;
}

const EMPTY_PAGE: SearchPage = {
  results: [],
  matchCount: 0,
  hiddenArchivedCount: 0,
  nextCursor: null,
};

async function loadResults(
  transaction: SqlExecutor,
  saveIds: readonly string[],
  terms: readonly string[]
): Promise<SearchResult[]> {
  const summaries = await getSaveSummaries(transaction, saveIds);
  const documents = await listSearchDocuments(transaction, saveIds);
  const fieldsBySaveId = new Map(documents.map(({ saveId, fields }) => [saveId, fields]));
  const patterns = terms.map(buildTermPattern);

  return saveIds.flatMap(saveId => {
    const save = summaries.get(saveId);
    const fields = fieldsBySaveId.get(saveId);
    return save && fields ? [buildSearchResult(save, fields, patterns)] : [];
  });
}

/** Returns the page of results for `query` that follows `cursor`; the first when it is null. */
export async function searchSaves(
  { database }: Pick<Services, 'database'>,
  query: string,
  filter: SaveFilter,
  cursor: SearchMatch | null = null
): Promise<SearchPage> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return EMPTY_PAGE;

  return database.runInTransaction(async transaction => {
    const counts = await countMatches(transaction, terms, filter);
    // With few matches, this limit skips the ranks that must be empty.
    const limit = Math.min(SEARCH_PAGE_SIZE, counts.matchCount);
    const matches = await listMatches(transaction, terms, filter, { cursor, limit });
    const saveIds = matches.map(match => match.id);
    return {
      ...counts,
      results: await loadResults(transaction, saveIds, terms),
      nextCursor: matches[SEARCH_PAGE_SIZE - 1] ?? null,
    };
  });
}
