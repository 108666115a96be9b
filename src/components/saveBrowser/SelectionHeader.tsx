import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { useSaveCount } from '@/hooks/saves/useSaveCount';
import { useSelectAll } from '@/hooks/selection/useSelectAll';
import type { FilterStore } from '@/store/filterStore';
import type { SelectionStore } from '@/store/selectionStore';

interface SelectionHeaderProps {
  filterStore: FilterStore;
  selectionStore: SelectionStore;
}

export const SelectionHeader = ({
  filterStore,
  selectionStore,
}: SelectionHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const { filter } = useStore(filterStore);
  const { selectedSaveIds, replaceSelection, endSelection } = useStore(selectionStore);
  const selectAll = useSelectAll(selectionStore, filter);
  const matchCount = useSaveCount(filter).data;
  const count = selectedSaveIds.size;

  return (
    <View className="flex-row items-center bg-background px-2 pt-2">
      <View className="min-w-11 flex-1">
        <IconButton icon="close" size={24} label={t('selection.end')} onPress={endSelection} />
      </View>
      <Typography
        variant="heading"
        role="heading"
        accessibilityLiveRegion="polite"
        numberOfLines={1}
        className="shrink"
      >
        {t('selection.count', { count })}
      </Typography>
      <View className="min-w-32 flex-1 items-end">
        {count > 0 && count === matchCount ? (
          <TextButton label={t('selection.selectNone')} onPress={() => replaceSelection([])} />
        ) : (
          <TextButton label={t('selection.selectAll')} onPress={selectAll} />
        )}
      </View>
    </View>
  );
};
