import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import type { FilterStore } from '@/store/filterStore';
import type { FilterCriterion } from '@/types/saveFilter';

import { CriterionOptions } from './CriterionOptions';

interface CriterionSheetProps {
  filterStore: FilterStore;
  criterion: FilterCriterion;
  closeLabel: string;
  onClose: () => void;
}

export const CriterionSheet = ({
  filterStore,
  criterion,
  closeLabel,
  onClose,
}: CriterionSheetProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ModalSheet onClose={onClose}>
      <View className="gap-3">
        <SheetHeader title={t(`filters.criterion.${criterion}`)} />
        <CriterionOptions filterStore={filterStore} criterion={criterion} />
        <ActionButton label={closeLabel} onPress={onClose} className="mt-3" />
      </View>
    </ModalSheet>
  );
};
