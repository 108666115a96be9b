import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import type { FilterStore } from '@/store/filterStore';
import { hasActiveCriteria } from '@/utils/saves/hasActiveCriteria';

interface NoMatchesStateProps {
  filterStore: FilterStore;
  hiddenArchivedCount: number;
}

/** Says why nothing is listed, and offers the action that changes it. */
export const NoMatchesState = ({
  filterStore,
  hiddenArchivedCount,
}: NoMatchesStateProps): ReactElement => {
  const { t } = useTranslation();
  const { filter, updateFilter, resetFilter } = useStore(filterStore);
  const isFiltered = hasActiveCriteria(filter) || filter.topicId !== null;

  if (hiddenArchivedCount > 0) {
    return (
      <EmptyState
        icon="archive"
        title={t('search.onlyArchivedTitle')}
        message={t('search.onlyArchivedMessage')}
        action={{
          label: t('search.showArchived', { count: hiddenArchivedCount }),
          onPress: () => updateFilter({ archived: 'include' }),
        }}
      />
    );
  }

  return (
    <EmptyState
      icon="search"
      tone="muted"
      title={t('common.noMatches')}
      message={t(isFiltered ? 'search.noFilteredMatchesMessage' : 'common.noWordMatches')}
      action={isFiltered ? { label: t('filters.clear'), onPress: resetFilter } : undefined}
    />
  );
};
