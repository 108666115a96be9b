import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ScreenHeader } from './ScreenHeader';

interface EntityFallbackProps {
  /** A query whose result lacks the entity, so that success means it was deleted. */
  query: UseQueryResult;
  skeleton: ReactElement;
  /** The translation namespace that has the `missingTitle` and `missingMessage` keys. */
  namespace: 'saves' | 'topics' | 'tryLists';
}

/** The loading, error and deleted states of a screen that shows one entity. */
export const EntityFallback = ({
  query,
  skeleton,
  namespace,
}: EntityFallbackProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader />
      {query.isPending && skeleton}
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          icon="trash"
          tone="muted"
          title={t(`${namespace}.missingTitle`)}
          message={t(`${namespace}.missingMessage`)}
        />
      )}
    </>
  );
};
