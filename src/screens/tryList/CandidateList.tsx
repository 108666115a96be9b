import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SaveThumbnail } from '@/components/saves/SaveThumbnail';
import { ScreenList } from '@/components/tryLists/ScreenList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { GroupedCell } from '@/components/ui/GroupedCell';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { useSavePages } from '@/hooks/saves/useSavePages';
import { useSaveSearch } from '@/hooks/search/useSaveSearch';
import type { SaveSummary } from '@/types/save';
import { DEFAULT_SAVE_FILTER } from '@/types/saveFilter';
import { getDisplayCreator } from '@/utils/links/getDisplayCreator';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';

interface CandidateListProps {
  query: string;
  /** The saves that the Try List holds already. Their rows are ticked and disabled. */
  memberSaveIds: ReadonlySet<string>;
  selectedSaveIds: readonly string[];
  onToggle: (saveId: string) => void;
}

/** Pages through the saves that match `query`, or through every save when it is blank. */
export const CandidateList = ({
  query,
  memberSaveIds,
  selectedSaveIds,
  onToggle,
}: CandidateListProps): ReactElement => {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<SaveSummary>>(null);
  const keyboardHeight = useKeyboardState(state => state.height);
  const pagesQuery = useSavePages(DEFAULT_SAVE_FILTER, 'newest');
  const searchQuery = useSaveSearch(query, DEFAULT_SAVE_FILTER);
  const isSearching = query.trim() !== '';
  const activeQuery = isSearching ? searchQuery : pagesQuery;
  const matchingSaves = searchQuery.data?.results.map(result => result.save);
  const saves = (isSearching ? matchingSaves : pagesQuery.data) ?? [];

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const renderItem = ({ item, index }: { item: SaveSummary; index: number }): ReactElement => {
    const isMember = memberSaveIds.has(item.id);
    const isChecked = isMember || selectedSaveIds.includes(item.id);
    return (
      <GroupedCell isFirst={index === 0} isLast={index === saves.length - 1}>
        <ListRow
          role="checkbox"
          aria-checked={isChecked}
          disabled={isMember}
          title={getDisplayTitle(item)}
          subtitle={isMember ? t('tryLists.alreadyInList') : getDisplayCreator(item)}
          maxLineCount={2}
          leading={<SaveThumbnail save={item} size={48} />}
          trailing={<SelectionMark isSelected={isChecked} />}
          onPress={() => onToggle(item.id)}
        />
      </GroupedCell>
    );
  };

  const renderFooter = (): ReactElement | null => {
    if (activeQuery.isPending) return <ListSkeleton />;
    if (activeQuery.isError) return <ErrorState onRetry={activeQuery.refetch} />;
    if (saves.length > 0) return null;
    return isSearching ? (
      <EmptyState
        icon="search"
        tone="muted"
        title={t('common.noMatches')}
        message={t('common.noWordMatches')}
      />
    ) : (
      <EmptyState
        icon="bookmark"
        title={t('saves.noSaves')}
        message={t('tryLists.emptyVaultMessage')}
      />
    );
  };

  return (
    <ScreenList
      ref={listRef}
      data={saves}
      renderItem={renderItem}
      ListFooterComponent={<View style={{ paddingBottom: keyboardHeight }}>{renderFooter()}</View>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={() => void activeQuery.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
    />
  );
};
