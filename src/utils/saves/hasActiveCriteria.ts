import type { SaveFilter } from '@/types/saveFilter';

/** Whether `filter` narrows the saves by anything other than their Topic and archived state. */
export function hasActiveCriteria(filter: SaveFilter): boolean {
  return (
    filter.sourceKinds.length > 0 ||
    filter.contentTypes.length > 0 ||
    filter.purposes.length > 0 ||
    filter.viewStatus !== null ||
    filter.favouritesOnly ||
    filter.withMomentsOnly
  );
}
