import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FavouriteButton } from '@/components/saves/FavouriteButton';
import { SaveCard } from '@/components/saves/SaveCard';
import { SaveRow } from '@/components/saves/SaveRow';
import type { SaveItemProps } from '@/components/saves/SaveTouchable';
import { GroupedCell } from '@/components/ui/GroupedCell';
import { useServices } from '@/context/ServicesContext';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import type { SelectionStore } from '@/store/selectionStore';
import type { Layout } from '@/types/appState';
import type { SaveSummary } from '@/types/save';

interface SaveListItemProps {
  save: SaveSummary;
  layout: Layout;
  selectionStore: SelectionStore;
  isFirst: boolean;
  isLast: boolean;
}

const SaveListItemContent = ({
  save,
  layout,
  selectionStore,
  isFirst,
  isLast,
}: SaveListItemProps): ReactElement => {
  const navigation = useStackNavigation();
  const { systemUi } = useServices();
  const isSelected = useStore(selectionStore, state =>
    state.isSelecting ? state.selectedSaveIds.has(save.id) : undefined
  );

  const toggleSelection = (): void => {
    systemUi.playHaptic('selection');
    selectionStore.getState().toggleSave(save.id);
  };
  const openDetail = (): void => navigation.navigate('SaveDetail', { saveId: save.id });

  const itemProps: SaveItemProps = {
    save,
    isSelected,
    trailing: isSelected === undefined && <FavouriteButton save={save} />,
    onPress: isSelected === undefined ? openDetail : toggleSelection,
    onLongPress: toggleSelection,
  };

  if (layout === 'cards') {
    return (
      <View className="px-4 pb-3">
        <SaveCard {...itemProps} />
      </View>
    );
  }

  return (
    <View className="px-4">
      <GroupedCell isFirst={isFirst} isLast={isLast}>
        <SaveRow {...itemProps} />
      </GroupedCell>
    </View>
  );
};

/** Memoized, so that a change to one save re-renders one item. */
export const SaveListItem = memo(SaveListItemContent);
