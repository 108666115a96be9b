import type { ReactElement } from 'react';

import { EntityFallback } from '@/components/ui/EntityFallback';
import { useRemoveDeletedRoute } from '@/hooks/data/useRemoveDeletedRoute';
import { useSave } from '@/hooks/saves/useSave';
import type { SaveAggregate } from '@/types/save';

interface SaveLoaderProps {
  saveId: string;
  skeleton: ReactElement;
  children: (save: SaveAggregate) => ReactElement;
}

/** Renders the loading, error and deleted states of a screen that shows one save. */
export const SaveLoader = ({ saveId, skeleton, children }: SaveLoaderProps): ReactElement => {
  const saveQuery = useSave(saveId);
  useRemoveDeletedRoute(saveQuery.data === null);
  if (saveQuery.data) return children(saveQuery.data);

  return <EntityFallback query={saveQuery} skeleton={skeleton} namespace="saves" />;
};
