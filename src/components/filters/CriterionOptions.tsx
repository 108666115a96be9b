import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PurposeChips } from '@/components/saves/PurposeChips';
import { SourceMark } from '@/components/saves/SourceMark';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { FilterStore } from '@/store/filterStore';
import { CONTENT_TYPES, SOURCE_KINDS, VIEW_STATUSES } from '@/types/save';
import type { FilterCriterion } from '@/types/saveFilter';
import { toggleItem } from '@/utils/collections/toggleItem';

interface CriterionOptionsProps {
  filterStore: FilterStore;
  criterion: FilterCriterion;
}

/** The values of one criterion, as chips that toggle them in `filterStore`. */
export const CriterionOptions = ({
  filterStore,
  criterion,
}: CriterionOptionsProps): ReactElement => {
  const { t } = useTranslation();
  const { filter, updateFilter } = useStore(filterStore);

  switch (criterion) {
    case 'source':
      return (
        <ChipGroup>
          {SOURCE_KINDS.map(kind => (
            <Chip
              key={kind}
              label={t(`saves.sourceKind.${kind}`)}
              leading={<SourceMark sourceKind={kind} />}
              isSelected={filter.sourceKinds.includes(kind)}
              onPress={() => updateFilter({ sourceKinds: toggleItem(filter.sourceKinds, kind) })}
            />
          ))}
        </ChipGroup>
      );
    case 'type':
      return (
        <ChipGroup>
          {CONTENT_TYPES.map(type => (
            <Chip
              key={type}
              label={t(`saves.contentType.${type}`)}
              isSelected={filter.contentTypes.includes(type)}
              onPress={() => updateFilter({ contentTypes: toggleItem(filter.contentTypes, type) })}
            />
          ))}
        </ChipGroup>
      );
    case 'purpose':
      return (
        <PurposeChips
          isSelected={purpose => filter.purposes.includes(purpose)}
          onToggle={purpose => updateFilter({ purposes: toggleItem(filter.purposes, purpose) })}
        />
      );
    case 'status':
      return (
        <ChipGroup>
          {VIEW_STATUSES.map(status => (
            <Chip
              key={status}
              label={t(`saves.viewStatus.${status}`)}
              isSelected={filter.viewStatus === status}
              onPress={() =>
                updateFilter({ viewStatus: filter.viewStatus === status ? null : status })
              }
            />
          ))}
        </ChipGroup>
      );
  }
};
