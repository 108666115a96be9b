import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useBackHandler } from '@/hooks/app/useBackHandler';
import { createFilterStore } from '@/store/filterStore';
import { createSelectionStore } from '@/store/selectionStore';
import { DEFAULT_SAVE_FILTER, type FilterCriterion } from '@/types/saveFilter';

import { FilterAndSortSheet } from './FilterAndSortSheet';
import { PasteButton } from './PasteButton';
import { SaveList } from './SaveList';
import { SelectionHeader } from './SelectionHeader';
import { SelectionToolbar } from './SelectionToolbar';
import { useResetAfterCapture } from './useResetAfterCapture';
import { VaultFilterBar } from './VaultFilterBar';

interface SaveBrowserProps {
  /** Scrolls away above the filter bar. */
  header?: ReactElement;
  /** Limits the list to one Topic, which a pasted link then starts with. */
  topicId?: string | null;
}

/** The list of saves with its filters and multi-select, for the whole vault or for one Topic. */
export const SaveBrowser = ({ header, topicId = null }: SaveBrowserProps): ReactElement => {
  const [filterStore] = useState(() => createFilterStore({ ...DEFAULT_SAVE_FILTER, topicId }));
  const [selectionStore] = useState(createSelectionStore);
  const [sheetScope, setSheetScope] = useState<FilterCriterion | 'all' | null>(null);
  const isSelecting = useStore(selectionStore, state => state.isSelecting);
  const isArchive = useStore(filterStore, state => state.filter.archived === 'only');
  const isFocused = useIsFocused();
  const { endSelection, replaceSelection } = selectionStore.getState();

  useBackHandler(isSelecting && isFocused, endSelection);
  useResetAfterCapture(filterStore, selectionStore);
  // An action must never apply to a selected save that the new filter hides.
  useEffect(
    () => filterStore.subscribe(() => replaceSelection([])),
    [filterStore, replaceSelection]
  );

  const stickyBar = (
    <>
      {isSelecting && <SelectionHeader filterStore={filterStore} selectionStore={selectionStore} />}
      <VaultFilterBar filterStore={filterStore} onOpenSheet={setSheetScope} />
    </>
  );

  return (
    <View className="flex-1">
      <SaveList
        filterStore={filterStore}
        selectionStore={selectionStore}
        header={isSelecting ? undefined : header}
        stickyBar={stickyBar}
      />
      {isSelecting ? (
        <SelectionToolbar selectionStore={selectionStore} isArchive={isArchive} />
      ) : (
        <PasteButton topicId={topicId} />
      )}
      {sheetScope && (
        <FilterAndSortSheet
          filterStore={filterStore}
          scope={sheetScope}
          onClose={() => setSheetScope(null)}
        />
      )}
    </View>
  );
};
