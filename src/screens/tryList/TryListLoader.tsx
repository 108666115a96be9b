import type { ReactElement } from 'react';

import { EntityFallback } from '@/components/ui/EntityFallback';
import { useRemoveDeletedRoute } from '@/hooks/data/useRemoveDeletedRoute';
import { useTryListContent } from '@/hooks/tryLists/tryListQueries';
import type { TryListContent } from '@/types/tryList';

interface TryListLoaderProps {
  tryListId: string;
  skeleton: ReactElement;
  children: (content: TryListContent) => ReactElement;
}

/** Renders the loading, error and deleted states of a screen that shows one Try List. */
export const TryListLoader = ({
  tryListId,
  skeleton,
  children,
}: TryListLoaderProps): ReactElement => {
  const contentQuery = useTryListContent(tryListId);
  useRemoveDeletedRoute(contentQuery.data === null);
  if (contentQuery.data) return children(contentQuery.data);

  return <EntityFallback query={contentQuery} skeleton={skeleton} namespace="tryLists" />;
};
