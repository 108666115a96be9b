import type { UseQueryResult } from '@tanstack/react-query';

import { countVaultContent } from '@/database/backupRepository';
import { countSaveContent } from '@/database/countSaveContent';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { ContentCounts } from '@/types/transfer';

/** Counts the content of the saves with `saveIds`, or without them of the whole vault. */
export function useContentCounts(saveIds?: readonly string[]): UseQueryResult<ContentCounts> {
  return useVaultQuery(['contentCounts', saveIds], ({ database }) =>
    saveIds ? countSaveContent(database, saveIds) : countVaultContent(database)
  );
}
