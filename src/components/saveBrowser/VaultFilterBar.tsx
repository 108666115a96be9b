import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CriterionChip } from '@/components/filters/CriterionChip';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipGroup';
import type { FilterStore } from '@/store/filterStore';
import type { FilterCriterion } from '@/types/saveFilter';
import { hasActiveCriteria } from '@/utils/saves/hasActiveCriteria';

import { ArchivedChip, FavouritesChip } from './VaultFilterToggles';

const BAR_CRITERIA: FilterCriterion[] = ['source', 'purpose', 'type', 'status'];

interface VaultFilterBarProps {
  filterStore: FilterStore;
  onOpenSheet: (scope: FilterCriterion | 'all') => void;
}

export const VaultFilterBar = ({ filterStore, onOpenSheet }: VaultFilterBarProps): ReactElement => {
  const { t } = useTranslation();
  const { filter, sortOrder } = useStore(filterStore);
  const isCustomized =
    hasActiveCriteria(filter) || filter.archived === 'only' || sortOrder !== 'newest';

  return (
    <View className="bg-background px-4 py-3">
      <ChipScroller>
        <Chip
          isIconOnly
          icon="options-outline"
          label={t('filters.title')}
          isSelected={isCustomized}
          onPress={() => onOpenSheet('all')}
        />
        <FavouritesChip filterStore={filterStore} />
        {BAR_CRITERIA.map(criterion => (
          <CriterionChip
            key={criterion}
            filter={filter}
            criterion={criterion}
            onPress={() => onOpenSheet(criterion)}
          />
        ))}
        <ArchivedChip filterStore={filterStore} />
      </ChipScroller>
    </View>
  );
};
