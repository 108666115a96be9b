import { MAX_COUNTED_MATCHES, SEARCH_PAGE_SIZE } from '@/constants/limits';
import { getSaveSummaries } from '@/database/saveSummaryRepository';
import { listSearchDocuments } from '@/database/searchDocumentRepository';
import {
  countMatches,
  listMatchRowIds,
  listTitleMatchSaveIds,
  rankMatches,
  type SearchCriteria,
} from '@/database/searchMatchRepository';
import type { Services } from '@/services/Services';
import type { SaveFilter } from '@/types/saveFilter';
import type { SqlExecutor } from '@/types/sql';
import { buildSearchResult } from '@/utils/search/buildSearchResult';
import { buildTermPattern } from '@/utils/search/buildTermPattern';
import { parseSearchTerms } from '@/utils/search/parseSearchTerms';
import type { SearchResult } from '@/utils/search/searchTypes';

/** The counts cover every match, not only one page. */
interface MatchCounts {
  /** Above MAX_COUNTED_MATCHES this can be a lower bound. */
  matchCount: number;
  /** The saves that are left out only because they are archived. Reliable on the last page. */
  hiddenArchivedCount: number;
}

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

/** Returns the best matches in order: at least `minCount` of them, or all that exist. */
async function findBestMatches(
  transaction: SqlExecutor,
  criteria: SearchCriteria,
  minCount: number
): Promise<MatchCounts & { saveIds: string[] }> {
  let rowIds = await listMatchRowIds(transaction, criteria.terms, MAX_COUNTED_MATCHES + 1);

  // The first letters of a query match thousands of saves, which would be slow to score or count.
  if (rowIds.length > MAX_COUNTED_MATCHES) {
    const titleMatchIds = await listTitleMatchSaveIds(transaction, criteria, minCount);
    if (titleMatchIds.length === minCount) {
      const matchCount = await countMatches(transaction, criteria, MAX_COUNTED_MATCHES + 1);
      return { saveIds: titleMatchIds, matchCount, hiddenArchivedCount: 0 };
    }
    rowIds = await listMatchRowIds(transaction, criteria.terms);
  }

  const matches = await rankMatches(transaction, criteria, rowIds);
  return { ...matches, matchCount: matches.saveIds.length };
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

  const endOffset = offset + SEARCH_PAGE_SIZE;
  return database.runInTransaction(async transaction => {
    const { saveIds, ...counts } = await findBestMatches(
      transaction,
      { terms, filter },
      endOffset + 1
    );
    return {
      ...counts,
      results: await loadResults(transaction, saveIds.slice(offset, endOffset), terms),
      nextOffset: saveIds.length > endOffset ? endOffset : null,
    };
  });
}
