import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import type { FilterStore } from '@/store/filterStore';

export const FavouritesChip = ({ filterStore }: { filterStore: FilterStore }): ReactElement => {
  const { t } = useTranslation();
  const { filter, updateFilter } = useStore(filterStore);

  return (
    <Chip
      label={t('filters.favourites')}
      icon={filter.favouritesOnly ? 'star' : 'star-outline'}
      isSelected={filter.favouritesOnly}
      onPress={() => updateFilter({ favouritesOnly: !filter.favouritesOnly })}
    />
  );
};

export const ArchivedChip = ({ filterStore }: { filterStore: FilterStore }): ReactElement => {
  const { t } = useTranslation();
  const { filter, updateFilter } = useStore(filterStore);
  const isSelected = filter.archived === 'only';

  return (
    <Chip
      label={t('filters.archived')}
      icon={isSelected ? 'archive' : 'archive-outline'}
      isSelected={isSelected}
      onPress={() => updateFilter({ archived: isSelected ? 'exclude' : 'only' })}
    />
  );
};
