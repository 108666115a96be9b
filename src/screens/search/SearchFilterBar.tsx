import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CriterionChip } from '@/components/filters/CriterionChip';
import { CriterionSheet } from '@/components/filters/CriterionSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipGroup';
import type { FilterStore } from '@/store/filterStore';
import type { FilterCriterion } from '@/types/saveFilter';

import { TopicFilterChip } from './TopicFilterChip';

const SEARCH_CRITERIA: FilterCriterion[] = ['type', 'purpose', 'status'];

export const SearchFilterBar = ({ filterStore }: { filterStore: FilterStore }): ReactElement => {
  const { t } = useTranslation();
  const { filter, updateFilter } = useStore(filterStore);
  const [openCriterion, setOpenCriterion] = useState<FilterCriterion | null>(null);
  const includesArchived = filter.archived === 'include';

  return (
    <View className="px-4 pb-1 pt-3">
      <ChipScroller>
        <TopicFilterChip filterStore={filterStore} />
        {SEARCH_CRITERIA.map(criterion => (
          <CriterionChip
            key={criterion}
            filter={filter}
            criterion={criterion}
            onPress={() => setOpenCriterion(criterion)}
          />
        ))}
        <Chip
          label={t('search.hasMoments')}
          icon={filter.withMomentsOnly ? 'play-circle' : 'play-circle-outline'}
          isSelected={filter.withMomentsOnly}
          onPress={() => updateFilter({ withMomentsOnly: !filter.withMomentsOnly })}
        />
        <Chip
          label={t('filters.archived')}
          icon={includesArchived ? 'archive' : 'archive-outline'}
          isSelected={includesArchived}
          onPress={() => updateFilter({ archived: includesArchived ? 'exclude' : 'include' })}
        />
      </ChipScroller>
      {openCriterion && (
        <CriterionSheet
          filterStore={filterStore}
          criterion={openCriterion}
          closeLabel={t('common.done')}
          onClose={() => setOpenCriterion(null)}
        />
      )}
    </View>
  );
};
