import { createStore, type StoreApi } from 'zustand';

import type { SaveFilter, SortOrder } from '@/types/saveFilter';

interface FilterState {
  filter: SaveFilter;
  sortOrder: SortOrder;
  updateFilter: (changes: Partial<SaveFilter>) => void;
  setSortOrder: (sortOrder: SortOrder) => void;
  resetFilter: () => void;
}

export type FilterStore = StoreApi<FilterState>;

export function createFilterStore(initialFilter: SaveFilter): FilterStore {
  return createStore((set, get) => ({
    filter: initialFilter,
    sortOrder: 'newest',
    updateFilter: changes => set({ filter: { ...get().filter, ...changes } }),
    setSortOrder: sortOrder => set({ sortOrder }),
    resetFilter: () => set({ filter: initialFilter, sortOrder: 'newest' }),
  }));
}
