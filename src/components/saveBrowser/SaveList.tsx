import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BOTTOM_BAR_HEIGHT } from '@/components/ui/BottomBar';
import { ErrorState } from '@/components/ui/ErrorState';
import { RecycledCell } from '@/components/ui/RecycledCell';
import { useAppState } from '@/hooks/app/useAppState';
import { useSavePages } from '@/hooks/saves/useSavePages';
import type { FilterStore } from '@/store/filterStore';
import type { SelectionStore } from '@/store/selectionStore';
import type { SaveSummary } from '@/types/save';

import { NoSavesState } from './NoSavesState';
import { SaveListItem } from './SaveListItem';
import { SaveListSkeleton } from './SaveListSkeleton';
import { useScrollAnchor } from './useScrollAnchor';

// The header and the sticky bar are list items, because FlashList can pin only an item.
const LEADING_ITEMS = ['header', 'stickyBar'] as const;
const STICKY_INDICES = [LEADING_ITEMS.indexOf('stickyBar')];

/** With FlashList's default, a new save is inserted above the viewport and stays hidden. */
const NO_SCROLL_ANCHORING = { disabled: true };

type ListItem = (typeof LEADING_ITEMS)[number] | SaveSummary;

interface SaveListProps {
  filterStore: FilterStore;
  selectionStore: SelectionStore;
  header?: ReactElement;
  stickyBar: ReactElement;
}

export const SaveList = ({
  filterStore,
  selectionStore,
  header,
  stickyBar,
}: SaveListProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const layout = useAppState(state => state.layout);
  const { filter, sortOrder } = useStore(filterStore);
  const savesQuery = useSavePages(filter, sortOrder);
  const items = useMemo(() => [...LEADING_ITEMS, ...(savesQuery.data ?? [])], [savesQuery.data]);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  // Selecting hides the header, which would otherwise move the pressed save.
  const keepSavesInPlace = useScrollAnchor(listRef, LEADING_ITEMS.length);

  useEffect(
    () =>
      filterStore.subscribe(() => listRef.current?.scrollToOffset({ offset: 0, animated: false })),
    [filterStore]
  );

  const renderItem = ({ item, index }: ListRenderItemInfo<ListItem>): ReactElement => {
    if (item === 'header') return <View className="px-4 pt-1">{header}</View>;
    if (item === 'stickyBar') return stickyBar;

    const isFirst = index === LEADING_ITEMS.length;
    return (
      <SaveListItem
        save={item}
        layout={layout}
        selectionStore={selectionStore}
        isFirst={isFirst}
        isLast={index === items.length - 1}
      />
    );
  };

  const footer = (
    <View className="px-4" style={{ paddingBottom: insets.bottom + BOTTOM_BAR_HEIGHT }}>
      {savesQuery.isPending && <SaveListSkeleton />}
      {savesQuery.isError && <ErrorState onRetry={savesQuery.refetch} />}
      {savesQuery.isSuccess && savesQuery.data.length === 0 && (
        <NoSavesState filterStore={filterStore} />
      )}
    </View>
  );

  return (
    <FlashList
      CellRendererComponent={RecycledCell}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => (typeof item === 'string' ? item : layout)}
      stickyHeaderIndices={STICKY_INDICES}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListFooterComponent={footer}
      onCommitLayoutEffect={keepSavesInPlace}
      // Cancelling a reload that a write started would leave the earlier pages stale.
      onEndReached={() => void savesQuery.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
    />
  );
};
