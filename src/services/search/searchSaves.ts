import { getSaveSummaries } from '@/database/saveSummaryRepository';
import { listSearchDocuments } from '@/database/searchDocumentRepository';
import {
  countMatches,
  listRankedSaveIds,
  listTitleMatchSaveIds,
  type MatchCounts,
  type SearchCriteria,
} from '@/database/searchMatchRepository';
import type { Services } from '@/services/Services';
import type { SaveFilter } from '@/types/saveFilter';
import type { SqlExecutor } from '@/types/sql';
import { buildSearchResult } from '@/utils/search/buildSearchResult';
import { buildTermPattern } from '@/utils/search/buildTermPattern';
import { parseSearchTerms } from '@/utils/search/parseSearchTerms';
import type { SearchResult } from '@/utils/search/searchTypes';

/** At least two screens of results. Each keystroke loads and highlights this many. */
export const SEARCH_PAGE_SIZE = 20;

/** With this many matches for each requested result, titles alone usually supply the results. */
const BROAD_QUERY_RATIO = 8;

/** The counts cover every match, not only the page's `results`. */
export interface SearchPage extends MatchCounts {
  results: SearchResult[];
  /** Null on the last page. */
  nextOffset: number | null;
}

const EMPTY_PAGE: SearchPage = {
  results: [],
  matchCount: 0,
  hiddenArchivedCount: 0,
  nextOffset: null,
};

async function listBestSaveIds(
  transaction: SqlExecutor,
  criteria: SearchCriteria,
  matchCount: number,
  limit: number
): Promise<string[]> {
  if (matchCount >= limit * BROAD_QUERY_RATIO) {
    const saveIds = await listTitleMatchSaveIds(transaction, criteria, limit);
    if (saveIds.length === limit) return saveIds;
  }
  return listRankedSaveIds(transaction, criteria, limit);
}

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

/** Returns the page of results for `query` that starts at `offset`. */
export async function searchSaves(
  { database }: Pick<Services, 'database'>,
  query: string,
  filter: SaveFilter,
  offset = 0
): Promise<SearchPage> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return EMPTY_PAGE;

  const criteria = { terms, filter };
  return database.runInTransaction(async transaction => {
    const counts = await countMatches(transaction, criteria);
    if (counts.matchCount === 0) return { ...EMPTY_PAGE, ...counts };

    const endOffset = Math.min(offset + SEARCH_PAGE_SIZE, counts.matchCount);
    const saveIds = await listBestSaveIds(transaction, criteria, counts.matchCount, endOffset);
    return {
      ...counts,
      results: await loadResults(transaction, saveIds.slice(offset), terms),
      nextOffset: endOffset < counts.matchCount ? endOffset : null,
    };
  });
}
