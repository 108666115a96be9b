import { listSaveIds } from '@/database/saveSummaryRepository';
import { useVaultRead } from '@/hooks/data/useVaultRead';
import type { SelectionStore } from '@/store/selectionStore';
import type { SaveFilter } from '@/types/saveFilter';

/** Returns a function that selects every save that matches `filter`, loaded or not. */
export function useSelectAll(selectionStore: SelectionStore, filter: SaveFilter): () => void {
  const readVault = useVaultRead();

  return () =>
    readVault(
      ({ database }) => listSaveIds(database, filter),
      selectionStore.getState().replaceSelection
    );
}
