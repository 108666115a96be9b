import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CriterionOptions } from '@/components/filters/CriterionOptions';
import { CriterionSheet } from '@/components/filters/CriterionSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { useSaveCount } from '@/hooks/saves/useSaveCount';
import type { FilterStore } from '@/store/filterStore';
import { FILTER_CRITERIA, type FilterCriterion, SORT_ORDERS } from '@/types/saveFilter';

import { ArchivedChip, FavouritesChip } from './VaultFilterToggles';

interface FilterAndSortSheetProps {
  filterStore: FilterStore;
  scope: FilterCriterion | 'all';
  onClose: () => void;
}

export const FilterAndSortSheet = ({
  filterStore,
  scope,
  onClose,
}: FilterAndSortSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { filter, sortOrder, setSortOrder, resetFilter } = useStore(filterStore);
  const count = useSaveCount(filter).data;
  const closeLabel = count === undefined ? t('common.done') : t('filters.showSaves', { count });

  if (scope !== 'all') {
    return (
      <CriterionSheet
        filterStore={filterStore}
        criterion={scope}
        closeLabel={closeLabel}
        onClose={onClose}
      />
    );
  }

  return (
    <ModalSheet onClose={onClose}>
      <SheetHeader
        title={t('filters.title')}
        action={{ label: t('filters.reset'), onPress: resetFilter }}
      />
      {FILTER_CRITERIA.map(criterion => (
        <Section key={criterion} title={t(`filters.criterion.${criterion}`)}>
          <CriterionOptions filterStore={filterStore} criterion={criterion} />
        </Section>
      ))}
      <Section title={t('filters.show')}>
        <ChipGroup>
          <FavouritesChip filterStore={filterStore} />
          <ArchivedChip filterStore={filterStore} />
        </ChipGroup>
      </Section>
      <Section title={t('filters.sort')}>
        <SegmentedControl
          values={SORT_ORDERS}
          selectedValue={sortOrder}
          getLabel={order => t(`filters.sortOrder.${order}`)}
          onChange={setSortOrder}
        />
      </Section>
      <ActionButton label={closeLabel} onPress={onClose} className="mt-5" />
    </ModalSheet>
  );
};
