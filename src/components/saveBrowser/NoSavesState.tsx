import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { useSaveCount } from '@/hooks/saves/useSaveCount';
import type { FilterStore } from '@/store/filterStore';
import { hasActiveCriteria } from '@/utils/saves/hasActiveCriteria';

/** Says why the list is empty, and offers the action that changes it. */
export const NoSavesState = ({
  filterStore,
}: {
  filterStore: FilterStore;
}): ReactElement | null => {
  const { t } = useTranslation();
  const { filter, updateFilter, resetFilter } = useStore(filterStore);
  const archivedCountQuery = useSaveCount({ ...filter, archived: 'only' });
  const clearAction = { label: t('filters.clear'), onPress: resetFilter };

  if (hasActiveCriteria(filter)) {
    return (
      <EmptyState
        icon="options"
        title={t('common.noMatches')}
        message={t('filters.noMatchesMessage')}
        action={clearAction}
      />
    );
  }
  if (filter.archived === 'only') {
    return (
      <EmptyState
        icon="archive"
        title={t('vault.emptyArchiveTitle')}
        message={t('vault.emptyArchiveMessage')}
        action={clearAction}
      />
    );
  }
  if (archivedCountQuery.isPending) return null;
  if (archivedCountQuery.data) {
    return (
      <EmptyState
        icon="archive"
        title={t('vault.allArchivedTitle')}
        message={t('vault.allArchivedMessage')}
        action={{
          label: t('vault.showArchived'),
          onPress: () => updateFilter({ archived: 'only' }),
        }}
      />
    );
  }

  return (
    <EmptyState
      icon="albums"
      tone="violet"
      title={t('vault.emptyTopicTitle')}
      message={t('vault.emptyTopicMessage')}
    />
  );
};
